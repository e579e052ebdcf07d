import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskDetails } from '../../domain/tasks/taskList';
import type { TaskFormValues } from '../../hooks/useTaskForm';
import { Chip, ChipRow } from '../common/Chip';
import { FieldFrame } from '../common/form/FieldFrame';
import { NumberField } from '../common/form/NumberField';

/** Field values: day counts as text, and empty text for no repeat. */
const PRESET_INTERVALS = ['', '1', '3', '7', '30'];

export function RepeatField({
  control,
}: {
  control: Control<TaskFormValues, unknown, TaskDetails>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'repeatIntervalDays' });
  const [isCustom, setIsCustom] = useState(!PRESET_INTERVALS.includes(field.value));

  return (
    <>
      <FieldFrame label={t('tasks.form.repeat')}>
        <View role="radiogroup" aria-label={t('tasks.form.repeat')}>
          <ChipRow>
            {PRESET_INTERVALS.map(interval => (
              <Chip
                key={interval}
                label={
                  interval === ''
                    ? t('tasks.repeat.never')
                    : t('tasks.repeat.interval', { count: Number(interval) })
                }
                isSelected={!isCustom && field.value === interval}
                onPress={() => {
                  setIsCustom(false);
                  field.onChange(interval);
                }}
              />
            ))}
            <Chip
              label={t('tasks.repeat.custom')}
              isSelected={isCustom}
              onPress={() => setIsCustom(true)}
            />
          </ChipRow>
        </View>
      </FieldFrame>
      {isCustom && (
        <NumberField
          control={control}
          name="repeatIntervalDays"
          label={t('tasks.form.repeatInterval')}
          unit={t('tasks.form.days')}
          isInteger
        />
      )}
    </>
  );
}
