import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../AppText';
import { SignButton } from './SignButton';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps<Values, Output>,
  'multiline' | 'inputMode' | 'trailing'
> {
  unit?: string;
  isInteger?: boolean;
  /** Adds a control that makes the value negative. */
  isSigned?: boolean;
}

/** Holds the number as typed text. A schema from `useFieldSchemas` parses it. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  isInteger = false,
  isSigned = false,
  placeholder = '–',
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <TextField
      {...fieldProps}
      placeholder={placeholder}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      trailing={
        <>
          {unit ? <AppText color="textSecondary">{unit}</AppText> : null}
          {isSigned && (
            <View style={styles.sign}>
              <SignButton
                fieldLabel={fieldProps.label}
                text={field.value}
                onChange={field.onChange}
              />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  sign: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
