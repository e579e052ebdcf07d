import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ChecklistStepRowProps {
  title: string;
  text: string;
  isTicked: boolean;
  onToggle(): void;
}

export function ChecklistStepRow({
  title,
  text,
  isTicked,
  onToggle,
}: ChecklistStepRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onToggle()}
      style={styles.row}
    >
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isTicked ? colors.accent : colors.textSecondary}
      />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isTicked ? 'textSecondary' : 'text'}
          style={isTicked && styles.ticked}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  ticked: { textDecorationLine: 'line-through' },
});
