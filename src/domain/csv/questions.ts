import { convertToLocalDate } from '../dates';
import { TEMPERATURE_C_RANGE } from '../ranges';
import { convertFromCelsius, type TemperatureUnit } from '../units';
import { resolveCellDate } from './cellDates';
import type { CsvAnswers, CsvOptions, CsvQuestion, DateOrder } from './csvTypes';
import type { DataRow } from './rowReader';

/** Wine is frozen below 32 °F and its yeast is dead above 50 °C. Values between suit both units. */
const AMBIGUOUS_TEMPERATURE_RANGE = { min: 32, max: 50 };
const MAX_TEMPERATURE_F = convertFromCelsius(TEMPERATURE_C_RANGE.max, 'F');

type Question<Kind> = Extract<CsvQuestion, { kind: Kind }>;

interface DateOrderInference {
  /** Null when the dates prove neither order or both. */
  provenOrder: DateOrder | null;
  /** Null when an order is proven, or when no date depends on the order. */
  question: Question<'dateOrder'> | null;
}

export function inferDateOrder(rows: DataRow[], options: CsvOptions): DateOrderInference {
  const dateRows = rows.filter(({ date }) => date.needsOrder && date.month !== date.day);
  const provesDayFirst = dateRows.some(({ date }) => date.month > 12 && date.day <= 12);
  const provesMonthFirst = dateRows.some(({ date }) => date.day > 12 && date.month <= 12);
  if (provesDayFirst !== provesMonthFirst) {
    return { provenOrder: provesDayFirst ? 'dayFirst' : 'monthFirst', question: null };
  }

  const exampleRow =
    dateRows.find(({ date }) => date.month <= 12 && date.day <= 12) ??
    dateRows.find(({ date }) => date.month <= 12 || date.day <= 12);
  if (!exampleRow) return { provenOrder: null, question: null };

  const getExampleDate = (order: DateOrder): string | null => {
    const date = resolveCellDate({ ...exampleRow.date, time: null }, order, options);
    return date && convertToLocalDate(date);
  };
  return {
    provenOrder: null,
    question: {
      kind: 'dateOrder',
      answer: options.dateOrder ?? null,
      exampleText: exampleRow.dateText,
      exampleDates: {
        dayFirst: getExampleDate('dayFirst'),
        monthFirst: getExampleDate('monthFirst'),
      },
    },
  };
}

/** Returns null when every temperature has a unit. The answer is preset where one unit fits. */
export function createTempUnitQuestion(
  rows: DataRow[],
  answers: CsvAnswers,
): Question<'tempUnit'> | null {
  let min = Infinity;
  let max = -Infinity;
  for (const { temperature } of rows) {
    if (!temperature || temperature.unit !== null) continue;
    if (temperature.value < TEMPERATURE_C_RANGE.min || temperature.value > MAX_TEMPERATURE_F)
      continue;
    min = Math.min(min, temperature.value);
    max = Math.max(max, temperature.value);
  }
  if (min > max) return null;
  return { kind: 'tempUnit', answer: answers.tempUnit ?? inferTempUnit(min, max), min, max };
}

function inferTempUnit(min: number, max: number): TemperatureUnit | null {
  const suggestsCelsius = min < AMBIGUOUS_TEMPERATURE_RANGE.min;
  const suggestsFahrenheit = max > AMBIGUOUS_TEMPERATURE_RANGE.max;
  if (suggestsCelsius === suggestsFahrenheit) return null;
  return suggestsCelsius ? 'C' : 'F';
}

/**
 * Returns null unless a Brix value without an instrument is lower than an earlier reading. `rows` are
 * oldest first. The answer is preset by a negative value, which a refractometer never shows.
 */
export function createInstrumentQuestion(
  rows: DataRow[],
  earlierSg: number | undefined,
  answers: CsvAnswers,
): Question<'brixInstrument'> | null {
  let highestSg = earlierSg ?? -Infinity;
  let hasFallen = false;
  let hasNegativeBrix = false;
  for (const { gravity } of rows) {
    if (!gravity) continue;
    highestSg = Math.max(highestSg, gravity.sg);
    if (!gravity.isFromBrix || gravity.instrument !== null) continue;
    hasFallen ||= gravity.sg < highestSg;
    hasNegativeBrix ||= gravity.sg < 1;
  }
  if (!hasFallen) return null;
  return {
    kind: 'brixInstrument',
    answer: answers.brixInstrument ?? (hasNegativeBrix ? 'hydrometer' : null),
  };
}
