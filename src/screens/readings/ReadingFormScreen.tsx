import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FieldRow } from '../../components/common/form/FieldFrame';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { GravityInputCard } from '../../components/readings/GravityInputCard';
import { useReadingForm } from '../../hooks/useReadingForm';
import {
  useReadingFormSource,
  useReadingMutations,
  type ReadingFormSource,
} from '../../hooks/useReadings';
import { useSetting } from '../../hooks/useSetting';
import type { ReadingPrefill } from '../../navigation/routes/journalRoutes';
import type { ScreenProps } from '../../navigation/types';

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, readingId, prefill } = route.params;
  const title = t(readingId ? 'readings.editTitle' : 'readings.addTitle');
  return (
    <QueryScreen title={title} query={useReadingFormSource(batchId, readingId)}>
      {source => <ReadingForm title={title} source={source} prefill={prefill} />}
    </QueryScreen>
  );
}

interface ReadingFormProps {
  title: string;
  source: ReadingFormSource;
  prefill?: ReadingPrefill;
}

function ReadingForm({ title, source, prefill }: ReadingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tempUnit = useSetting('tempUnit');
  const form = useReadingForm(source, prefill);
  const { deleteEntry } = useReadingMutations();
  const { control } = form;
  const { history, reading } = source;

  return (
    <FormScreen
      title={title}
      saveLabel={t('readings.save')}
      submission={form.submission}
      onDelete={reading ? () => deleteEntry(reading) : undefined}
    >
      <GravityInputCard form={form} autoFocus={!reading} />
      <DateTimeFields control={control} name="takenAt" />
      <FieldRow weights={[1.3, 0.8, 1]}>
        <NumberField
          control={control}
          name="temperature"
          label={t('readings.temperature')}
          unit={t(`common.units.${tempUnit}`)}
          isSigned
        />
        <NumberField control={control} name="ph" label={t('readings.ph')} termId="ph" />
        <NumberField
          control={control}
          name="taGL"
          label={t('readings.ta')}
          unit={t('common.units.gPerL')}
          termId="ta"
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={t('common.fields.note')}
        placeholder={t('readings.notePlaceholder')}
        multiline
      />
      {!reading && (
        <Button
          variant="link"
          isCompact
          label={t('readings.labTest.switch')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('LabTestForm', { batchId: history.batch.id }))
          }
        />
      )}
    </FormScreen>
  );
}
