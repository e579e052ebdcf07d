import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { GlossaryList } from '../../components/learn/GlossaryList';
import { SearchResults } from '../../components/learn/SearchResults';
import { TermSheetProvider } from '../../components/learn/TermSheetProvider';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useLearnContent } from '../../hooks/useLearnContent';

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const contentQuery = useLearnContent();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const showsAllTerms = contentQuery.isSuccess && query === '';

  const header = (
    <>
      <ScreenHeader title={t('learn.glossary.title')} />
      <View style={styles.search}>
        <SearchField
          label={t('learn.glossary.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={!showsAllTerms}>
      <QueryView query={contentQuery}>
        {content => (
          <TermSheetProvider content={content}>
            {showsAllTerms ? (
              <GlossaryList terms={content.terms} />
            ) : (
              <SearchResults guides={[]} terms={content.terms} query={query} />
            )}
          </TermSheetProvider>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
