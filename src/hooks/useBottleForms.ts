import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { findBottlingRisks } from '../domain/bottles/bottlingRisks';
import { calculateUnbottledVolumeL } from '../domain/bottles/unbottledVolume';
import { calculateBottleCount } from '../domain/calculators/bottleCount';
import type { BatchHistory } from '../domain/history/batchHistory';
import { BOTTLE_COUNT_RANGE, BOTTLE_SIZE_ML_RANGE } from '../domain/ranges';
import type { BottleLot } from '../domain/records/bottleLot';
import { describeBottlingRisk } from '../i18n/bottlingRiskText';
import type { FieldSchemas } from '../i18n/fieldSchemas';
import { useBottleLotMutations } from './useBottleLots';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useRecordForm, type RecordForm } from './useRecordForm';

const DEFAULT_BOTTLE_SIZE_ML = 750;
const COUNT_LEFT_RANGE = { ...BOTTLE_COUNT_RANGE, min: 0 };

type BottlingField = 'bottledAt' | 'sizeMl' | 'countStart';
type LotForm<Field extends keyof BottleLot> = RecordForm<
  Record<Field, string>,
  Pick<BottleLot, Field>
>;

export interface BottlingPrefill {
  sizeMl: number;
  count: number;
}

interface BottlingForm extends LotForm<BottlingField> {
  /** Null when the batch has no volume. */
  unbottledVolumeL: number | null;
  /** Null when the volume or a valid bottle size is missing. */
  suggestedCount: number | null;
  riskMessages: string[];
}

function createBottlingSchema(fields: FieldSchemas) {
  return z.object({
    bottledAt: fields.pastDate,
    sizeMl: fields.createNumber({ range: BOTTLE_SIZE_ML_RANGE, isInteger: true }),
    countStart: fields.createNumber({ range: BOTTLE_COUNT_RANGE, isInteger: true }),
  });
}

/** The form that creates a lot. `lots` are the batch's existing lots. */
export function useBottlingForm(
  history: BatchHistory,
  lots: BottleLot[],
  prefill?: BottlingPrefill,
): BottlingForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { confirm } = useDialogs();
  const formatter = useFormatter();
  const { saveEntry } = useBottleLotMutations();
  const schema = createBottlingSchema(useFieldSchemas());
  const batchId = history.batch.id;
  const unbottledVolumeL = calculateUnbottledVolumeL(history, lots);

  function suggestCount(sizeText: string): number | null {
    const bottleSizeMl = schema.shape.sizeMl.safeParse(sizeText).data;
    if (unbottledVolumeL === null || bottleSizeMl === undefined) return null;
    return calculateBottleCount({ volumeL: unbottledVolumeL, bottleSizeMl }).bottleCount;
  }

  function describeRisks(bottledAt: string): string[] {
    return findBottlingRisks(history, bottledAt).map(risk => describeBottlingRisk(risk, formatter));
  }

  async function confirmRisks(bottledAt: string): Promise<boolean> {
    const messages = describeRisks(bottledAt);
    if (messages.length === 0) return true;
    return confirm({
      title: t('bottles.risks.title'),
      message: [t('bottles.risks.explanation'), ...messages].join('\n\n'),
      confirmLabel: t('bottles.risks.confirm'),
      cancelLabel: t('bottles.risks.cancel'),
      isDestructive: true,
    });
  }

  const form: LotForm<BottlingField> = useRecordForm({
    schema,
    defaultValues: {
      bottledAt: clock.getNow().toISOString(),
      sizeMl: String(prefill?.sizeMl ?? DEFAULT_BOTTLE_SIZE_ML),
      countStart: formatCount(prefill?.count ?? suggestCount(String(DEFAULT_BOTTLE_SIZE_ML))),
    },
    onSave: async details => {
      if (!(await confirmRisks(details.bottledAt))) return 'keepOpen';
      const bottleCount = details.countStart;
      await saveEntry({ ...details, id: createUuid(), batchId, countLeft: bottleCount });
      return () =>
        navigation.dispatch(StackActions.replace('BottlingSummary', { batchId, bottleCount }));
    },
  });

  const [bottledAt, sizeText] = useWatch({ control: form.control, name: ['bottledAt', 'sizeMl'] });
  const suggestedCount = suggestCount(sizeText);
  useSuggestedCount(form, formatCount(suggestedCount));
  return { ...form, unbottledVolumeL, suggestedCount, riskMessages: describeRisks(bottledAt) };
}

function formatCount(count: number | null): string {
  return count ? String(count) : '';
}

/** Keeps `countStart` equal to `suggestedText` until the user enters another count. */
function useSuggestedCount(
  { clearErrors, getValues, setValue }: LotForm<BottlingField>,
  suggestedText: string,
): void {
  const previousText = useRef(suggestedText);
  useEffect(() => {
    if (getValues('countStart') === previousText.current) {
      setValue('countStart', suggestedText);
      clearErrors('countStart');
    }
    previousText.current = suggestedText;
  }, [suggestedText, clearErrors, getValues, setValue]);
}

/** The form that adjusts an existing lot. */
export function useAdjustLotForm(lot: BottleLot): LotForm<BottlingField | 'countLeft'> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { saveEntry } = useBottleLotMutations();

  return useRecordForm({
    schema: createBottlingSchema(fields)
      .extend({ countLeft: fields.createNumber({ range: COUNT_LEFT_RANGE, isInteger: true }) })
      .refine(({ countLeft, countStart }) => countLeft <= countStart, {
        path: ['countLeft'],
        error: t('bottles.form.countLeftTooHigh'),
      }),
    defaultValues: {
      bottledAt: lot.bottledAt,
      sizeMl: String(lot.sizeMl),
      countStart: String(lot.countStart),
      countLeft: String(lot.countLeft),
    },
    onSave: async details => {
      await saveEntry({ ...lot, ...details });
      showToast({ message: t('bottles.form.adjusted') });
    },
  });
}
