import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, LARGE_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

interface EntryRowProps {
  title: string;
  description?: string;
  /** The key figure, in bold at the right. */
  figure?: string;
  figureCaption?: string;
  /** A decoration, which gives its width to the text when the text is large. */
  leading?: ReactNode;
  /** Shown in a row that has no figure. Defaults to a chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A ruled journal row, as the tabs of Batch Detail use. */
export function EntryRow({
  figure,
  figureCaption,
  leading,
  trailing,
  ...rowProps
}: EntryRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.rule}>
      <ListRow
        {...rowProps}
        leading={fontScale < LARGE_FONT_SCALE ? leading : null}
        trailing={
          figure === undefined ? (
            trailing
          ) : (
            <View style={styles.figure}>
              <AppText variant="section" isTabular>
                {figure}
              </AppText>
              {figureCaption ? (
                <AppText variant="caption" color="textSecondary" isTabular>
                  {figureCaption}
                </AppText>
              ) : null}
            </View>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1, borderBottomColor: colors.border },
  figure: { maxWidth: '50%', alignItems: 'flex-end', paddingLeft: spacing.xs },
});
