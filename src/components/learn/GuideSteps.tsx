import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { GuideText } from './GuideText';
import { NumberBadge } from './NumberBadge';

export function GuideSteps({ steps }: { steps: { title: string; text: string }[] }): ReactElement {
  return (
    <View>
      {steps.map(({ title, text }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} style={styles.step}>
            <View style={styles.rail}>
              <NumberBadge number={index + 1} />
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, hasNextStep && styles.spaced]}>
              <AppText variant="strong">{title}</AppText>
              <GuideText markup={text} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.primaryOutline,
  },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
