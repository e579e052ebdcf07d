import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '../Chip';
import { SegmentedControl, type Option } from '../SegmentedControl';
import { FieldFrame, type ControlledFieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  options: readonly (Option<string> & { dotColor?: string })[];
  /** Segments suit up to three short options. */
  variant?: 'segments' | 'chips';
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'segments',
  ...description
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...description} error={fieldState.error?.message}>
      {variant === 'segments' ? (
        <SegmentedControl
          label={description.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <View role="radiogroup" aria-label={description.label}>
          <ChipRow>
            {options.map(({ value, ...chipProps }) => (
              <Chip
                key={value}
                {...chipProps}
                isSelected={value === field.value}
                onPress={() => field.onChange(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </FieldFrame>
  );
}
