import {
  convertToMetricVolume,
  convertToWeighable,
  countDoseDigits,
  type Quantity,
} from '../../../domain/calculators/quantities';
import { clampToRange, SG_RANGE } from '../../../domain/ranges';
import type { Addition, AdditionUnit } from '../../../domain/records/addition';
import { convertFromGrams } from '../../../domain/units';
import type { CalculatorContext } from '../../../hooks/calculatorFieldFactory';
import type { BottlingPrefill } from '../../../hooks/useBottleForms';
import type { englishStrings } from '../../../i18n/en';
import { joinCaption } from '../../../i18n/formatter';
import type { ReadingPrefill } from '../../../navigation/routes/journalRoutes';
import type { Statistic } from '../../common/StatRow';

type AdditionPrefill = Pick<Addition, 'ingredient' | 'amount' | 'unit' | 'category'> &
  Partial<Pick<Addition, 'abvPercent'>>;

/** What "Use in batch" opens. `volumeL` is the volume that the amount was calculated for. */
export type BatchEntry =
  | { type: 'reading'; prefill: ReadingPrefill }
  | { type: 'addition'; prefill: AdditionPrefill; volumeL: number }
  | { type: 'bottling'; prefill: BottlingPrefill };

/** A false or absent item is left out, so that a condition can stand in the list. */
export type OptionalItems<Item> = (Item | false | null | undefined)[];

export function listPresentItems<Item>(items: OptionalItems<Item> = []): Item[] {
  return items.flatMap(item => (item ? [item] : []));
}

interface Remarks {
  /** Shown directly under the result. */
  warnings?: OptionalItems<string>;
  /** Shown under the inputs. */
  notes?: OptionalItems<string>;
}

interface Answer extends Remarks {
  status: 'answer';
  label: string;
  value: string;
  caption: string;
  statistics?: OptionalItems<Statistic>;
  entry: BatchEntry;
}

/** Has no entry, so it cannot be sent to a batch. */
export interface Refusal extends Remarks {
  status: 'refusal';
  tone: 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

export type Outcome = Answer | Refusal;

type RefusalReason = keyof typeof englishStrings.calculators.refusals;

/** `success` means that nothing needs adding, and `danger` that a safety limit applies. */
const REFUSAL_TONES: Record<RefusalReason, Refusal['tone']> = {
  aboveMaxBrix: 'warning',
  aboveOriginalBrix: 'warning',
  finalNotLower: 'warning',
  implausibleSg: 'warning',
  mustAltered: 'warning',
  targetNotAboveWater: 'warning',
  targetNotBetween: 'warning',
  targetNotHigher: 'warning',
  targetNotLower: 'warning',
  yanRequired: 'warning',
  nutrientComplete: 'success',
  sorbateAtTarget: 'success',
  sulfiteAtTarget: 'success',
  taAtTarget: 'success',
  yanAtTarget: 'success',
  pastCrush: 'danger',
  phTooLow: 'danger',
  sorbateAfterMalolactic: 'danger',
  sorbateWithMalolactic: 'danger',
  sulfiteBeforeMalolacticEnd: 'danger',
  taChangeTooLarge: 'danger',
  targetTaTooHigh: 'danger',
  targetTaTooLow: 'danger',
  tooLateForDap: 'danger',
  totalSo2Exceeded: 'danger',
};

export function createRefusal(
  { t }: CalculatorContext,
  reason: RefusalReason,
  values: Record<string, string> = {},
): Refusal {
  return {
    status: 'refusal',
    tone: REFUSAL_TONES[reason],
    title: t(`calculators.refusals.${reason}.title`),
    message: t(`calculators.refusals.${reason}.message`, { replace: values }),
  };
}

export function formatQuantity(
  { t, formatter }: CalculatorContext,
  { amount, unit }: Quantity<AdditionUnit>,
): string {
  return `${formatter.formatFixed(amount, countDoseDigits(amount))} ${t(`common.units.${unit}`)}`;
}

export function formatMass(context: CalculatorContext, massG: number): string {
  return formatQuantity(context, convertToWeighable(massG, context.formatter.units.weightUnit));
}

export function formatMgL({ t, formatter }: CalculatorContext, valueMgL: number): string {
  return `${formatter.formatNumber(valueMgL, 0)} ${t('common.units.mgPerL')}`;
}

export function formatGL(
  { t, formatter }: CalculatorContext,
  valueGL: number,
  digitCount: number,
): string {
  return `${formatter.formatFixed(valueGL, digitCount)} ${t('common.units.gPerL')}`;
}

export function createReadingEntry(sg: number, details?: ReadingPrefill): BatchEntry {
  return { type: 'reading', prefill: { sg: clampToRange(sg, SG_RANGE), ...details } };
}

type Dose = Omit<AdditionPrefill, 'amount' | 'unit'> & { volumeL: number };

/** Describes an ingredient to weigh, with the addition that logs it. */
export function describeMassDose(
  context: CalculatorContext,
  { massG, volumeL, ...details }: Dose & { massG: number },
): Answer {
  const { weightUnit } = context.formatter.units;
  const quantity = convertToWeighable(massG, weightUnit);
  const ounces =
    weightUnit === 'oz' &&
    quantity.unit === 'g' &&
    formatQuantity(context, { amount: convertFromGrams(massG, 'oz'), unit: 'oz' });
  return {
    status: 'answer',
    label: context.t('calculators.result.add'),
    value: formatQuantity(context, quantity),
    caption: joinCaption(details.ingredient, ounces),
    entry: { type: 'addition', prefill: { ...details, ...quantity }, volumeL },
  };
}

/** Describes a liquid to measure. Additions have no gallon unit, so the entry is metric. */
export function describeLiquidDose(
  context: CalculatorContext,
  { addedL, volumeL, ...details }: Dose & { addedL: number },
): Answer {
  const quantity = convertToMetricVolume(addedL);
  const metricText = formatQuantity(context, quantity);
  const showsGallons = context.formatter.units.volumeUnit !== 'L' && quantity.unit === 'L';
  return {
    status: 'answer',
    label: context.t('calculators.result.add'),
    value: showsGallons ? context.formatter.formatVolume(addedL) : metricText,
    caption: joinCaption(details.ingredient, showsGallons && metricText),
    entry: { type: 'addition', prefill: { ...details, ...quantity }, volumeL },
  };
}
