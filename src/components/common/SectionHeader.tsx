import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  count?: number;
  trailing?: ReactNode;
}

export function SectionHeader({ title, count, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText color="textSecondary" isTabular>
            {count}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  text: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
});
