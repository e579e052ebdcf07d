import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  /** Replaces the chevron; null removes it. It must contain no control when the row is pressable. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  leading = null,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
