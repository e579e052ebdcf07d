import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import { clampToRange, type Range } from '../../domain/ranges';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FieldMessage, type ControlledFieldProps } from '../common/form/FieldFrame';
import { FormInput } from '../common/form/FormInput';
import { IconButton } from '../common/IconButton';

interface CountStepperProps<Values extends FieldValues, Output> extends Omit<
  ControlledFieldProps<Values, Output>,
  'termId'
> {
  /** Limits the minus and plus buttons. The form's schema validates typed text. */
  range: Range;
}

/** A large whole-number field between a minus and a plus button. */
export function CountStepper<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  range,
}: CountStepperProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const count = Number.parseInt(field.value, 10) || 0;
  const addToCount = (step: number): void =>
    field.onChange(String(clampToRange(count + step, range)));

  return (
    <Card variant="hero" style={[styles.card, fieldState.invalid && styles.invalid]}>
      <AppText variant="label" color="textSoft">
        {label}
      </AppText>
      <View style={styles.row}>
        <IconButton
          variant="outlined"
          icon="remove"
          label={t('bottles.form.decrease', { label })}
          isDisabled={count <= range.min}
          onPress={() => addToCount(-1)}
        />
        <FormInput
          focusRef={field.ref}
          aria-label={label}
          inputMode="numeric"
          placeholder="0"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
        <IconButton
          variant="outlined"
          icon="add"
          label={t('bottles.form.increase', { label })}
          isDisabled={count >= range.max}
          onPress={() => addToCount(1)}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  invalid: { borderColor: colors.danger },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { ...typography.display, flex: 1, textAlign: 'center' },
});
