import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const COLLAPSED_LINE_COUNT = 2;
/** Longer notes exceed the collapsed lines on every phone. */
const MAX_SHORT_LENGTH = 150;

/** Shows short notes in full. Long notes are collapsed until they are pressed. */
export function BatchNotes({ notes }: { notes: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_SHORT_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT + 1;

  const text = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      style={styles.text}
    >
      {notes}
    </AppText>
  );
  if (!isLong) return text;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {text}
      <AppText variant="label" color="accent" style={[styles.text, styles.toggle]}>
        {t(isExpanded ? 'batches.detail.collapseNotes' : 'batches.detail.expandNotes')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
  toggle: { paddingTop: spacing.xs },
});
