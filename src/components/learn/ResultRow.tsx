import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import { splitAtMatches } from '../../domain/learn/contentSearch';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface ResultRowProps {
  title: string;
  excerpt: string;
  /** Its matches are shown in bold. */
  query?: string;
  leading?: ReactNode;
  onPress(): void;
}

export function ResultRow({
  title,
  excerpt,
  query = '',
  leading,
  onPress,
}: ResultRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{highlightMatches(title, query)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {highlightMatches(excerpt, query)}
        </AppText>
      </View>
    </Touchable>
  );
}

function highlightMatches(text: string, query: string): ReactNode {
  if (query === '') return text;
  return splitAtMatches(text, query).map((run, index) =>
    run.isMatch ? (
      <Text key={index} style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  match: { fontFamily: fonts.bold, color: colors.accent },
});
