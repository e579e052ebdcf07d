import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { sizes, spacing, typography } from '../../../constants/theme';
import { fieldBoxStyles, FieldFrame, type ControlledFieldProps } from './FieldFrame';
import { FormInput } from './FormInput';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Pick<
      TextInputProps,
      'placeholder' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'inputMode' | 'maxLength'
    > {
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  termId,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} termId={termId} error={fieldState.error?.message}>
      <View
        style={[
          fieldBoxStyles.box,
          isFocused && fieldBoxStyles.focused,
          fieldState.invalid && fieldBoxStyles.invalid,
        ]}
      >
        <FormInput
          {...inputProps}
          focusRef={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, flex: 1, minHeight: sizes.input - 2 },
  multiline: {
    minHeight: 92,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
