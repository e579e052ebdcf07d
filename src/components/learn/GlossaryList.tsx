import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import type { GlossaryTerm } from '../../domain/learn/content';
import { useBottomInset } from '../../hooks/useBottomInsets';
import { groupByKey } from '../../utils/collections';
import { RowGroup } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { TermRow } from './TermRow';

/** Groups `terms`, which are in alphabetical order, under their initial letters. */
export function GlossaryList({ terms }: { terms: GlossaryTerm[] }): ReactElement {
  const paddingBottom = useBottomInset();
  const groups = useMemo(
    () => [...groupByKey(terms, term => term.title.charAt(0).toUpperCase())],
    [terms],
  );
  return (
    <FlashList
      data={groups}
      keyExtractor={([letter]) => letter}
      renderItem={({ item: [letter, groupTerms] }) => (
        <View style={styles.group}>
          <SectionHeader title={letter} />
          <RowGroup>
            {groupTerms.map(term => (
              <TermRow key={term.id} term={term} />
            ))}
          </RowGroup>
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.md },
});
