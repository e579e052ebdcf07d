import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { convertToLocalDate, replaceLocalDate } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import { BottomSheet } from '../BottomSheet';
import type { ControlledFieldProps } from './FieldFrame';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  /** Whether the form value is a local date, or an ISO datetime whose time of day is kept. */
  valueType: 'localDate' | 'dateTime';
  allowsFuture?: boolean;
  /** False when a time field beside this one shows the error. */
  showsError?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  valueType,
  allowsFuture = false,
  showsError = true,
  ...description
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { formatRelativeDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(localDate: string): void {
    field.onChange(
      valueType === 'localDate' ? localDate : replaceLocalDate(field.value, localDate),
    );
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...description}
        icon="calendar-outline"
        valueText={formatRelativeDate(field.value)}
        error={showsError ? fieldState.error?.message : undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={description.label}
        isVisible={isOpen}
        onRequestClose={() => setIsOpen(false)}
      >
        <MonthCalendar
          selectedDate={convertToLocalDate(field.value)}
          allowsFuture={allowsFuture}
          onSelect={selectDate}
        />
      </BottomSheet>
    </>
  );
}
