import dayjs from 'dayjs';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import {
  ABV_TEXT_MAX_LENGTH,
  createDefaultDesign,
  FREE_TEXT_MAX_LENGTH,
  resolveDesign,
  splitVintage,
  STYLE_TEXT_MAX_LENGTH,
  VINTAGE_RANGE,
  type LabelDesign,
  type LabelStyle,
} from '../domain/labels/design';
import { FONT_IDS } from '../domain/labels/fonts';
import { TEMPLATE_IDS } from '../domain/labels/templates';
import { BATCH_NAME_MAX_LENGTH } from '../domain/ranges';
import { saveLabel, type LabelSource } from '../services/labels';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useJournalMutation } from './useJournalMutation';
import { useRecordForm, type RecordForm } from './useRecordForm';

type LabelFormValues = Omit<LabelDesign, 'vintage'> & { vintage: string };

export type LabelFormControl = Control<LabelFormValues, unknown, LabelDesign>;

interface LabelForm extends RecordForm<LabelFormValues, LabelDesign> {
  /** The current values, saved or not. */
  design: LabelDesign;
  setStyle(changes: Partial<LabelStyle>): void;
}

/** Set `isGuardArmed` before typing can start, so that no keystroke renders the navigator. */
export function useLabelForm(
  { batch, abv, settings }: LabelSource,
  isGuardArmed: boolean,
): LabelForm {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { formatPercent } = useFormatter();
  const save = useJournalMutation(saveLabel, ({ batchId }) => batchId);

  const initialDesign = settings
    ? resolveDesign(settings)
    : createDefaultDesign(batch.style, {
        ...splitVintage(batch.name, dayjs(batch.startDate).year()),
        styleText: t(`labels.styles.${batch.style}`),
        abvText: abv === null ? '' : t('labels.abvValue', { percent: formatPercent(abv) }),
      });

  const createText = (max: number): z.ZodString =>
    z.string().trim().max(max, t('common.validation.maxLength', { max }));
  const schema = z.object({
    template: z.enum(TEMPLATE_IDS),
    title: createText(BATCH_NAME_MAX_LENGTH),
    vintage: fields.createOptionalNumber({ range: VINTAGE_RANGE, isInteger: true }),
    styleText: createText(STYLE_TEXT_MAX_LENGTH),
    abvText: createText(ABV_TEXT_MAX_LENGTH),
    freeText: createText(FREE_TEXT_MAX_LENGTH),
    bgColor: z.string(),
    textColor: z.string(),
    font: z.enum(FONT_IDS),
    textScale: z.number(),
    imageFile: z.string().nullable(),
  });

  const form: RecordForm<LabelFormValues, LabelDesign> = useRecordForm<
    LabelFormValues,
    LabelDesign
  >({
    schema,
    isGuardArmed,
    defaultValues: { ...initialDesign, vintage: initialDesign.vintage?.toString() ?? '' },
    onSave: async (design, isChanged) => {
      const savedValues = { ...form.getValues() };
      const changedFields = schema.keyof().options.filter(isChanged);
      await save({ batchId: batch.id, design, changedFields });
      form.reset(savedValues, { keepValues: true });
      haptics.playLightImpact();
      showToast({ message: t('labels.saved') });
      return 'keepOpen';
    },
  });

  const values = useWatch({
    control: form.control,
    compute: (current: LabelFormValues) => current,
  });
  return {
    ...form,
    design: { ...values, vintage: schema.shape.vintage.safeParse(values.vintage).data ?? null },
    setStyle: changes => {
      for (const field of ['template', 'font', 'bgColor', 'textColor'] as const) {
        const value = changes[field];
        if (value !== undefined) form.setValue(field, value, { shouldDirty: true });
      }
    },
  };
}
