import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../constants/theme';
import { useOpenTerm } from '../../context/TermSheetContext';
import { bindUnitsToNumbers, parseTermLinks } from '../../domain/learn/guideText';
import { AppText } from '../common/AppText';

/** Body text in which each `[label](termId)` opens a definition. */
export function GuideText({ markup }: { markup: string }): ReactElement {
  const openTerm = useOpenTerm();
  return (
    <AppText color="textSoft" style={styles.text}>
      {parseTermLinks(bindUnitsToNumbers(markup)).map(({ text, termId }, index) =>
        termId === null ? (
          text
        ) : (
          <Text key={index} role="link" onPress={() => openTerm(termId)} style={styles.link}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, lineHeight: 24 },
  link: { color: colors.accent, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
