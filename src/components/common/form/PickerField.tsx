import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { fieldBoxStyles, FieldFrame, type FieldDescription } from './FieldFrame';

interface PickerFieldProps extends FieldDescription {
  valueText: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={t('common.fields.labelWithValue', {
          label: frameProps.label,
          value: valueText,
        })}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldBoxStyles.box, frameProps.error !== undefined && fieldBoxStyles.invalid]}
      >
        <AppText variant="input" style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={icon} size={18} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
