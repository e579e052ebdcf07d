import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '../../constants/theme';
import { hasDescriptor, toggleDescriptor } from '../../domain/tasting/descriptors';
import { Chip, ChipRow } from '../common/Chip';
import { fieldBoxStyles, FieldFrame, type ControlledFieldProps } from '../common/form/FieldFrame';
import { FormInput } from '../common/form/FormInput';

interface DescriptorFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  placeholder: string;
  descriptors: string[];
  /** Selecting one descriptor removes the others. */
  isExclusive?: boolean;
}

/** Free text, with chips that add descriptors to it and remove them. Children precede the chips. */
export function DescriptorField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
  descriptors,
  isExclusive = false,
  children,
}: PropsWithChildren<DescriptorFieldProps<Values, Output>>): ReactElement {
  const { field } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const alternatives = isExclusive ? descriptors : [];

  return (
    <FieldFrame label={label}>
      {children}
      <ChipRow>
        {descriptors.map(descriptor => (
          <Chip
            key={descriptor}
            role="checkbox"
            label={descriptor}
            isSelected={hasDescriptor(field.value, descriptor)}
            onPress={() => field.onChange(toggleDescriptor(field.value, descriptor, alternatives))}
          />
        ))}
      </ChipRow>
      <View style={[fieldBoxStyles.box, isFocused && fieldBoxStyles.focused]}>
        <FormInput
          multiline
          focusRef={field.ref}
          aria-label={label}
          placeholder={placeholder}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
