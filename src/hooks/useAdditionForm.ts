import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { getAmountDigitCount, getAmountRange } from '../domain/additions/amounts';
import {
  getDefaultUnit,
  inferCategory,
  resolveCategory,
  type CategorizedIngredient,
} from '../domain/additions/ingredients';
import { SPIRIT_ABV_RANGE } from '../domain/ranges';
import {
  ADDITION_CATEGORIES,
  additionSchema,
  type Addition,
  type AdditionCategory,
  type AdditionUnit,
} from '../domain/records/addition';
import { useAdditionMutations } from './useAdditions';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useRecordForm, type RecordForm } from './useRecordForm';

type AdditionDetails = Omit<Addition, 'id' | 'batchId'>;

type AdditionFormValues = Record<
  'ingredient' | 'amount' | 'abvPercent' | 'addedAt' | 'note',
  string
> & { category: AdditionCategory; unit: AdditionUnit };

export interface AdditionFormSource {
  batchId: string;
  /** The addition to edit. */
  addition?: Addition;
  /** The initial values of a new addition. */
  prefill?: Partial<AdditionDetails>;
}

export interface AdditionForm extends RecordForm<AdditionFormValues, AdditionDetails> {
  /** Sets an ingredient together with its category, for a suggestion or a correction. */
  assignCategory(assignment: CategorizedIngredient): void;
}

export function useAdditionForm({ batchId, addition, prefill }: AdditionFormSource): AdditionForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const { units, formatNumber } = useFormatter();
  const { saveEntry } = useAdditionMutations();
  const source: Partial<AdditionDetails> = addition ?? prefill ?? {};
  const ingredient = source.ingredient ?? '';
  const category = source.category ?? (addition ? 'other' : inferCategory(ingredient));
  const lastAssignment = useRef<CategorizedIngredient>({ ingredient, category });
  // Undefined when the source supplies the unit.
  const lastDefaultUnit = useRef(
    source.unit ? undefined : getDefaultUnit(category, units.weightUnit),
  );

  const form = useRecordForm<AdditionFormValues, AdditionDetails>({
    schema: useAdditionSchema(source.amount),
    defaultValues: {
      ingredient,
      category,
      amount: source.amount ? formatNumber(source.amount, getAmountDigitCount(source.amount)) : '',
      unit: source.unit ?? getDefaultUnit(category, units.weightUnit),
      abvPercent: source.abvPercent ? formatNumber(source.abvPercent, 2) : '',
      addedAt: source.addedAt ?? clock.getNow().toISOString(),
      note: source.note ?? '',
    },
    onSave: async (details, isChanged) => {
      const pickValue = <Name extends keyof AdditionDetails>(name: Name): AdditionDetails[Name] => {
        const sourceValue = source[name];
        return sourceValue === undefined || isChanged(name) ? details[name] : sourceValue;
      };
      await saveEntry({
        ...details,
        id: addition?.id ?? createUuid(),
        batchId,
        ingredient: pickValue('ingredient'),
        category: addition ? pickValue('category') : details.category,
        amount: pickValue('amount'),
        abvPercent: isChanged('category') ? details.abvPercent : pickValue('abvPercent'),
        note: pickValue('note'),
      });
      showToast({ message: t('additions.saved') });
    },
  });

  function applyCategory(nextCategory: AdditionCategory): void {
    form.setValue('category', nextCategory, { shouldDirty: true });
    const { amount, unit } = form.getValues();
    // A different unit would change the meaning of a typed amount, or override the user's choice.
    if (amount !== '' || unit !== lastDefaultUnit.current) return;
    lastDefaultUnit.current = getDefaultUnit(nextCategory, units.weightUnit);
    form.setValue('unit', lastDefaultUnit.current, { shouldDirty: true });
  }

  useController({
    control: form.control,
    name: 'ingredient',
    rules: {
      onChange: () =>
        applyCategory(resolveCategory(form.getValues('ingredient'), lastAssignment.current)),
    },
  });

  function assignCategory(assignment: CategorizedIngredient): void {
    lastAssignment.current = assignment;
    form.setValue('ingredient', assignment.ingredient, {
      shouldDirty: true,
      shouldValidate: form.getFieldState('ingredient').invalid,
    });
    applyCategory(assignment.category);
  }

  return { ...form, assignCategory };
}

function useAdditionSchema(
  initialAmount: number | undefined,
): z.ZodType<AdditionDetails, AdditionFormValues> {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const commonSchema = z.object({
    ingredient: z.string().trim().min(1, t('additions.form.ingredientRequired')),
    amount: fields.createNumber({ range: getAmountRange(initialAmount) }),
    unit: additionSchema.shape.unit,
    addedAt: fields.pastDateTime,
    note: fields.optionalText,
  });
  return z.discriminatedUnion('category', [
    commonSchema.extend({
      category: z.literal('spirit'),
      abvPercent: fields.createNumber({ range: SPIRIT_ABV_RANGE, unit: t('common.units.percent') }),
    }),
    commonSchema.extend({
      category: z.enum(ADDITION_CATEGORIES).exclude(['spirit']),
      abvPercent: z.string().transform(() => null),
    }),
  ]);
}
