import type { BatchHistory } from '../history/batchHistory';
import type { LabTest } from '../records/labTest';
import type { Instrument, Reading } from '../records/reading';
import type { TemperatureUnit } from '../units';

export const MAX_CSV_MEGABYTES = 20;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type CsvReading = Omit<Reading, 'id' | 'batchId'>;
export type CsvLabTest = Omit<LabTest, 'id' | 'batchId'>;

export interface CsvRecords {
  /** Oldest first. */
  readings: CsvReading[];
  /** Oldest first. */
  labTests: CsvLabTest[];
}

export interface CsvAnswers {
  dateOrder?: DateOrder;
  /** Applies to temperatures for which the file states no unit. */
  tempUnit?: TemperatureUnit;
  /** Applies to Brix values for which the file states no instrument. */
  brixInstrument?: Instrument;
}

export interface CsvOptions extends CsvAnswers {
  /** Rows dated after this instant are skipped. */
  now?: Date;
  /** The receiving batch's start. With `now`, it decides the year of a date such as `14-Sep`. */
  startDate?: string;
  /** The receiving batch, whose entries affect the refractometer correction. */
  history?: Pick<BatchHistory, 'readings' | 'additions'>;
}

/** A computation that yields its completed fraction, so that a caller can pause between steps. */
export type Steps<Result> = Generator<number, Result>;

/** Something that the file does not state. A null `answer` blocks the import. */
export type CsvQuestion =
  | {
      kind: 'dateOrder';
      answer: DateOrder | null;
      exampleText: string;
      /** The local date that `exampleText` denotes under each order, or null if there is none. */
      exampleDates: Record<DateOrder, string | null>;
    }
  | { kind: 'tempUnit'; answer: TemperatureUnit | null; min: number; max: number }
  | { kind: 'brixInstrument'; answer: Instrument | null };

export type SkipReason =
  | 'extraCells'
  | 'repeatedRow'
  | 'noMeasurement'
  | 'invalidDate'
  | 'unknownYear'
  | 'futureDate'
  | 'invalidGravity'
  | 'gravityOutOfRange'
  | 'uncorrectable';

export type OptionalField = 'time' | 'temp' | 'ph' | 'ta' | 'taUnit' | 'freeSo2';

export interface RowIssue<Reason> {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  reason: Reason;
  /** The text of the offending cell. Empty when the issue concerns the whole row. */
  text: string;
}

export interface CsvIssues {
  skippedRows: RowIssue<SkipReason>[];
  /** Invalid optional values. The rest of their rows is imported. */
  ignoredValues: RowIssue<OptionalField>[];
}

export type CsvFailure = { reason: 'noHeader' } | { reason: 'invalidQuotes'; rowNumber: number };

export interface ParsedCsv extends CsvRecords, CsvIssues {
  questions: CsvQuestion[];
  /** The headers of the columns that are not imported. */
  unusedHeaders: string[];
  /** When set, every array is empty. */
  failure: CsvFailure | null;
}

export function countRecords(records: CsvRecords): number {
  return records.readings.length + records.labTests.length;
}

export function hasOpenQuestion({ questions }: Pick<ParsedCsv, 'questions'>): boolean {
  return questions.some(question => question.answer === null);
}
