import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FieldRow } from '../../components/common/form/FieldFrame';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { TextField } from '../../components/common/form/TextField';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { FREE_SO2_MGL_RANGE, PH_RANGE, TA_GL_RANGE } from '../../domain/ranges';
import { hasLabMeasurement, type LabTest } from '../../domain/records/labTest';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatter } from '../../hooks/useFormatter';
import { useLabTest, useLabTestMutations } from '../../hooks/useLabTests';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/types';

export function LabTestFormScreen({ route }: ScreenProps<'LabTestForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, labTestId } = route.params;
  const labTestQuery = useLabTest(batchId, labTestId);

  if (!labTestId) return <LabTestForm batchId={batchId} />;
  return (
    <QueryScreen title={t('readings.labTest.editTitle')} query={labTestQuery}>
      {labTest => <LabTestForm batchId={batchId} labTest={labTest} />}
    </QueryScreen>
  );
}

function LabTestForm({ batchId, labTest }: { batchId: string; labTest?: LabTest }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { formatOptionalNumber } = useFormatter();
  const { saveEntry, deleteEntry } = useLabTestMutations();

  const { control, submission } = useRecordForm({
    schema: z
      .object({
        ph: fields.createOptionalNumber({ range: PH_RANGE }),
        taGL: fields.createOptionalNumber({ range: TA_GL_RANGE, unit: t('common.units.gPerL') }),
        freeSo2MgL: fields.createOptionalNumber({
          range: FREE_SO2_MGL_RANGE,
          unit: t('common.units.mgPerL'),
        }),
        testedAt: fields.pastDateTime,
        note: fields.optionalText,
      })
      .refine(hasLabMeasurement, { path: ['ph'], message: t('readings.labTest.required') }),
    defaultValues: {
      ph: formatOptionalNumber(labTest?.ph, 2),
      taGL: formatOptionalNumber(labTest?.taGL, 2),
      freeSo2MgL: formatOptionalNumber(labTest?.freeSo2MgL, 1),
      testedAt: labTest?.testedAt ?? clock.getNow().toISOString(),
      note: labTest?.note ?? '',
    },
    onSave: async (output, isChanged) => {
      const getValue = (name: 'ph' | 'taGL' | 'freeSo2MgL'): number | null =>
        labTest && !isChanged(name) ? labTest[name] : output[name];
      await saveEntry({
        ...output,
        id: labTest?.id ?? createUuid(),
        batchId,
        ph: getValue('ph'),
        taGL: getValue('taGL'),
        freeSo2MgL: getValue('freeSo2MgL'),
      });
      showToast({ message: t('readings.labTest.saved') });
    },
  });

  return (
    <FormScreen
      title={t(labTest ? 'readings.labTest.editTitle' : 'readings.labTest.addTitle')}
      saveLabel={t('readings.labTest.save')}
      submission={submission}
      onDelete={labTest && (() => deleteEntry(labTest))}
    >
      <Notice tone="accent" message={t('readings.labTest.intro')} />
      <FieldRow>
        <NumberField
          control={control}
          name="ph"
          label={t('readings.ph')}
          termId="ph"
          autoFocus={!labTest}
        />
        <NumberField
          control={control}
          name="taGL"
          label={t('readings.ta')}
          unit={t('common.units.gPerL')}
          termId="ta"
        />
      </FieldRow>
      <NumberField
        control={control}
        name="freeSo2MgL"
        label={t('readings.freeSo2')}
        unit={t('common.units.mgPerL')}
        termId="free-so2"
      />
      <DateTimeFields control={control} name="testedAt" />
      <TextField
        control={control}
        name="note"
        label={t('common.fields.note')}
        placeholder={t('readings.labTest.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
