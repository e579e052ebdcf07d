import { useEffect, useMemo, useRef } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BatchFacts } from '../domain/calculators/batchFacts';
import type { CalculatorInputs, InputName, Inputs } from '../domain/calculators/inputs';
import type {
  CalculatorContext,
  CalculatorField,
  CalculatorFields,
} from './calculatorFieldFactory';
import { createCalculatorFields } from './calculatorFields';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';

/** The typed text of each field, by InputName. */
type FieldTexts = Record<string, string>;

export interface CalculatorForm extends Pick<
  UseFormReturn<FieldTexts>,
  'control' | 'setValue' | 'subscribe'
> {
  context: CalculatorContext;
  fields: CalculatorFields;
  texts: FieldTexts;
  /** Returns null unless every field in `names` is valid. */
  parseInputs<Name extends InputName>(names: Name[]): Inputs<Name> | null;
}

/** Holds a calculator's inputs. It reads no database: `facts` supplies the batch's values. */
export function useCalculatorForm(facts: BatchFacts | null): CalculatorForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schemas = useFieldSchemas();
  const context = useMemo(() => ({ t, formatter, facts }), [t, formatter, facts]);
  const fields = useMemo(() => createCalculatorFields(context, schemas), [context, schemas]);

  const { control, setValue, subscribe, watch } = useForm<FieldTexts>({
    mode: 'onChange',
    defaultValues: Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, getInitialText(field)]),
    ),
    resolver: values => ({ values: {}, errors: findErrors(fields, values) }),
  });
  const texts = watch();

  // A field follows the batch when another batch is selected or when its own value there changes.
  const batchId = facts?.batch.id;
  const filledState = useRef({ batchId, batchTexts: getBatchTexts(fields) });
  useEffect(() => {
    const previous = filledState.current;
    filledState.current = { batchId, batchTexts: getBatchTexts(fields) };
    for (const [name, field] of Object.entries(fields)) {
      const isFromNewBatch = batchId !== previous.batchId && field.batchText !== undefined;
      if (isFromNewBatch || field.batchText !== previous.batchTexts.get(name)) {
        setValue(name, getInitialText(field), { shouldValidate: true });
      }
    }
  }, [batchId, fields, setValue]);

  function parseInputs<Name extends InputName>(names: Name[]): Inputs<Name> | null {
    const inputs: Partial<CalculatorInputs> = {};
    for (const name of names) inputs[name] = fields[name].schema.safeParse(texts[name]).data;
    return hasInputs(inputs, names) ? inputs : null;
  }

  return { context, fields, texts, control, setValue, subscribe, parseInputs };
}

function getInitialText({ batchText, defaultText }: CalculatorField<unknown>): string {
  return batchText ?? defaultText ?? '';
}

function getBatchTexts(fields: CalculatorFields): Map<string, string | undefined> {
  return new Map(Object.entries(fields).map(([name, field]) => [name, field.batchText]));
}

function hasInputs<Name extends InputName>(
  inputs: Partial<CalculatorInputs>,
  names: Name[],
): inputs is Partial<CalculatorInputs> & Inputs<Name> {
  return names.every(name => inputs[name] !== undefined);
}

/** An empty field has no error: it is incomplete, not wrong. */
function findErrors(fields: CalculatorFields, texts: FieldTexts): FieldErrors<FieldTexts> {
  const errors: FieldErrors<FieldTexts> = {};
  for (const [name, { schema }] of Object.entries(fields)) {
    const issue = texts[name] ? schema.safeParse(texts[name]).error?.issues[0] : undefined;
    if (issue) errors[name] = { type: issue.code, message: issue.message };
  }
  return errors;
}
