import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress(): void;
}

const MIN_WIDTH = 132;
const ICON_WIDTH = 32;
/** On a narrower screen, two cards fit side by side only without their icons. */
const ICON_MIN_SCREEN_WIDTH = 380;

/** One of the Cellar's side-by-side shortcuts. */
export function ShortcutCard({ icon, title, caption, onPress }: ShortcutCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width >= ICON_MIN_SCREEN_WIDTH;
  return (
    <Card
      onPress={onPress}
      style={[
        styles.card,
        { flexBasis: (hasIcon ? MIN_WIDTH + ICON_WIDTH : MIN_WIDTH) * fontScale },
      ]}
    >
      {hasIcon && <IconTile name={icon} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
