import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { BatchHistory } from '../domain/history/batchHistory';
import type { StoredGravity } from '../domain/history/gravityEntry';
import { isInRange, PH_RANGE, SG_RANGE, TA_GL_RANGE, TEMPERATURE_C_RANGE } from '../domain/ranges';
import { INSTRUMENTS, type Reading } from '../domain/records/reading';
import { convertFromCelsius, convertToCelsius, GRAVITY_UNITS } from '../domain/units';
import type { ReadingPrefill } from '../navigation/routes/journalRoutes';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useGravityEntry, type GravityEntryRules, type GravityFields } from './useGravityEntry';
import { useReadingMutations, type ReadingFormSource } from './useReadings';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { useSetting, useUpdateSettings } from './useSetting';

export type ReadingFormValues = GravityFields &
  Record<'temperature' | 'ph' | 'taGL' | 'note', string>;
export type ReadingFormOutput = Omit<Reading, 'id' | 'batchId'>;

export interface ReadingForm extends RecordForm<ReadingFormValues, ReadingFormOutput> {
  gravityRules: GravityEntryRules;
  /** The batch's history without the reading being edited. */
  otherHistory: BatchHistory;
}

export function useReadingForm(
  { history, reading }: ReadingFormSource,
  prefill: ReadingPrefill = {},
): ReadingForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { units, formatNumber, formatOptionalNumber } = useFormatter();
  const rememberedInstrument = useSetting('brixInstrument');
  const updateSettings = useUpdateSettings();
  const { saveEntry } = useReadingMutations();

  const otherHistory = useMemo(
    () => ({ ...history, readings: history.readings.filter(({ id }) => id !== reading?.id) }),
    [history, reading],
  );
  const initialGravity = getInitialGravity(reading, prefill);
  const gravityRules = useGravityEntry(otherHistory, initialGravity);
  const initialTempC = reading?.tempC ?? prefill.tempC ?? null;

  function getGravityDefaults(): Omit<GravityFields, 'takenAt'> {
    const refractometerBrix = reading?.measuredBrix ?? prefill.refractometerBrix;
    if (refractometerBrix !== undefined) {
      return {
        gravity: formatNumber(refractometerBrix, 2),
        gravityUnit: 'brix',
        instrument: 'refractometer',
      };
    }
    const { gravityUnit } = units;
    if (!initialGravity) return { gravity: '', gravityUnit, instrument: rememberedInstrument };
    return {
      gravity: gravityRules.formatField(initialGravity, gravityUnit),
      gravityUnit,
      instrument: 'hydrometer',
    };
  }

  const form = useRecordForm<ReadingFormValues, ReadingFormOutput>({
    schema: z
      .object({
        gravity: z.string(),
        gravityUnit: z.enum(GRAVITY_UNITS),
        instrument: z.enum(INSTRUMENTS).nullable(),
        takenAt: fields.pastDateTime,
        temperature: fields.createOptionalNumber({
          range: {
            min: convertFromCelsius(TEMPERATURE_C_RANGE.min, units.tempUnit),
            max: convertFromCelsius(TEMPERATURE_C_RANGE.max, units.tempUnit),
          },
          unit: t(`common.units.${units.tempUnit}`),
        }),
        ph: fields.createOptionalNumber({ range: PH_RANGE }),
        taGL: fields.createOptionalNumber({ range: TA_GL_RANGE }),
        note: fields.optionalText,
      })
      .superRefine(
        (values, context) => {
          const evaluation = gravityRules.evaluateFields(values);
          if (evaluation.status === 'invalid') {
            context.addIssue({
              code: 'custom',
              path: [evaluation.field],
              message: evaluation.message,
            });
          }
        },
        // Runs even when another field is invalid, so that all errors appear together.
        { when: () => true },
      )
      .transform(({ temperature, takenAt, ph, taGL, note, ...gravityFields }) => {
        const evaluation = gravityRules.evaluateFields({ ...gravityFields, takenAt });
        if (evaluation.status === 'invalid') return z.NEVER;
        const tempC = temperature === null ? null : convertToCelsius(temperature, units.tempUnit);
        return { ...evaluation.gravity, takenAt, tempC, ph, taGL, note };
      }),
    defaultValues: {
      ...getGravityDefaults(),
      takenAt: reading?.takenAt ?? clock.getNow().toISOString(),
      temperature: formatOptionalNumber(
        initialTempC === null ? null : convertFromCelsius(initialTempC, units.tempUnit),
        1,
      ),
      ph: formatOptionalNumber(reading?.ph, 2),
      taGL: formatOptionalNumber(reading?.taGL, 2),
      note: reading?.note ?? '',
    },
    onSave: async (output, isChanged) => {
      await saveEntry({
        ...output,
        id: reading?.id ?? createUuid(),
        batchId: history.batch.id,
        tempC: isChanged('temperature') ? output.tempC : initialTempC,
        ph: reading && !isChanged('ph') ? reading.ph : output.ph,
        taGL: reading && !isChanged('taGL') ? reading.taGL : output.taGL,
      });
      if (!reading && output.instrument) updateSettings({ brixInstrument: output.instrument });
      showToast({ message: t('readings.saved') });
    },
  });
  return { ...form, gravityRules, otherHistory };
}

function getInitialGravity(
  reading: Reading | null,
  { sg, refractometerBrix }: ReadingPrefill,
): StoredGravity | null {
  if (reading)
    return { sg: reading.sg, instrument: reading.instrument, measuredBrix: reading.measuredBrix };
  if (sg === undefined || refractometerBrix !== undefined || !isInRange(sg, SG_RANGE)) return null;
  return { sg, instrument: null, measuredBrix: null };
}
