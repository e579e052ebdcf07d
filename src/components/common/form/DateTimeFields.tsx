import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import { getTimeOfDay, replaceTimeOfDay, type TimeOfDay } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DateField } from './DateField';
import { FieldRow, type ControlledFieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

type FieldBinding<Values extends FieldValues, Output> = Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
>;

/** A date field and a time field that edit one ISO datetime. */
export function DateTimeFields<Values extends FieldValues, Output>({
  allowsFuture,
  ...binding
}: FieldBinding<Values, Output> & { allowsFuture?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <DateField
        {...binding}
        label={t('common.fields.date')}
        valueType="dateTime"
        allowsFuture={allowsFuture}
        showsError={false}
      />
      <TimeField {...binding} />
    </FieldRow>
  );
}

function TimeField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const { formatTime } = useFormatter();
  const { field, fieldState } = useController(binding);
  const [isOpen, setIsOpen] = useState(false);
  const timeOfDay = getTimeOfDay(field.value);

  function selectTime(selectedTime: TimeOfDay | null): void {
    if (selectedTime) field.onChange(replaceTimeOfDay(field.value, selectedTime));
  }

  function openPicker(): void {
    if (timePicker.presentation === 'dialog') void timePicker.pickTime(timeOfDay).then(selectTime);
    else setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={t('common.fields.time')}
        icon="time-outline"
        valueText={formatTime(field.value)}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {timePicker.presentation === 'embedded' && (
        <BottomSheet
          title={t('common.fields.time')}
          isVisible={isOpen}
          onRequestClose={() => setIsOpen(false)}
          footer={<Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />}
        >
          <timePicker.TimeWheel value={timeOfDay} onChange={selectTime} />
        </BottomSheet>
      )}
    </>
  );
}
