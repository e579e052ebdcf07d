import { splitIntoChunks } from '../../utils/collections';
import { findOriginalReading } from '../history/refractometer';
import { resolveCellDate } from './cellDates';
import { listUnusedHeaders } from './columns';
import { findTable, readRowChunks, type CsvTable } from './csvTable';
import type { CsvFailure, CsvIssues, CsvOptions, DateOrder, ParsedCsv, Steps } from './csvTypes';
import { createInstrumentQuestion, createTempUnitQuestion, inferDateOrder } from './questions';
import { createRecordBuilder } from './recordBuilder';
import { createRowReader, type DataRow } from './rowReader';

const ROWS_PER_STEP = 2000;
/** The share of the parsing time that reading the cells takes. */
const READING_PROGRESS_SHARE = 0.7;

interface TimedRow {
  row: DataRow;
  instant: Date;
}

/**
 * Parses a spreadsheet of readings and lab tests. While the date order is an open question, the
 * result has no records; while the temperature unit is, those temperatures are null.
 */
export function parseReadingsCsv(text: string, options: CsvOptions = {}): ParsedCsv {
  const steps = parseReadingsCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** As `parseReadingsCsv`, but yields its progress so that the caller can keep the UI responsive. */
export function* parseReadingsCsvInSteps(text: string, options: CsvOptions): Steps<ParsedCsv> {
  const table = findTable(text);
  if (!table) return createEmptyResult({ reason: 'noHeader' });

  const result = createEmptyResult(null);
  result.unusedHeaders = listUnusedHeaders(table.headerCells, table.columns);
  const rows = yield* readDataRows(table, result);
  if (!Array.isArray(rows)) return createEmptyResult(rows);

  const { provenOrder, question: dateQuestion } = inferDateOrder(rows, options);
  const tempQuestion = createTempUnitQuestion(rows, options);
  result.questions = [dateQuestion, tempQuestion].filter(question => question !== null);
  if (dateQuestion?.answer === null) return result;

  // With neither a proof nor a question, both orders give the same dates.
  const dateOrder = provenOrder ?? dateQuestion?.answer ?? 'dayFirst';
  const timedRows = sortOldestFirst(yield* resolveDates(rows, dateOrder, options, result));

  const startedAt = timedRows[0]?.instant.toISOString() ?? '';
  const { readings: storedReadings = [], additions = [] } = options.history ?? {};
  const storedOriginal = findOriginalReading(
    storedReadings.filter(reading => reading.takenAt <= startedAt),
  );
  const sortedRows = timedRows.map(({ row }) => row);
  const instrumentQuestion = createInstrumentQuestion(sortedRows, storedOriginal?.sg, options);
  if (instrumentQuestion) result.questions.push(instrumentQuestion);

  const appendRecords = createRecordBuilder(
    {
      tempUnit: tempQuestion?.answer ?? null,
      brixInstrument: instrumentQuestion?.answer ?? null,
      storedOriginal,
      additions,
    },
    result,
  );
  const chunks = splitIntoChunks(timedRows, ROWS_PER_STEP);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    chunk.forEach(({ row, instant }) => appendRecords(row, instant.toISOString()));
    yield (
      READING_PROGRESS_SHARE + ((1 - READING_PROGRESS_SHARE) * (chunkIndex + 1)) / chunks.length
    );
  }
  return result;
}

function createEmptyResult(failure: CsvFailure | null): ParsedCsv {
  return {
    readings: [],
    labTests: [],
    skippedRows: [],
    ignoredValues: [],
    questions: [],
    unusedHeaders: [],
    failure,
  };
}

function* readDataRows(table: CsvTable, issues: CsvIssues): Steps<DataRow[] | CsvFailure> {
  const readRow = createRowReader(table, issues);
  const dataRows: DataRow[] = [];
  for (const { rows, firstRowIndex, invalidRowIndex, progress } of readRowChunks(table)) {
    if (invalidRowIndex !== null) {
      return { reason: 'invalidQuotes', rowNumber: firstRowIndex + invalidRowIndex + 1 };
    }
    rows.forEach((cells, index) => {
      const rowIndex = firstRowIndex + index;
      const row =
        rowIndex >= table.firstDataRowIndex && readRow({ cells, rowNumber: rowIndex + 1 });
      if (row) dataRows.push(row);
    });
    yield progress * READING_PROGRESS_SHARE;
  }
  return dataRows;
}

function* resolveDates(
  rows: DataRow[],
  dateOrder: DateOrder,
  options: CsvOptions,
  issues: CsvIssues,
): Steps<TimedRow[]> {
  const nowMs = options.now?.getTime() ?? Infinity;
  const timedRows: TimedRow[] = [];
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STEP)) {
    chunk.forEach(row => {
      const instant = resolveCellDate(row.date, dateOrder, options);
      if (instant && instant.getTime() <= nowMs) {
        timedRows.push({ row, instant });
      } else {
        const unresolvedReason = row.date.year === null ? 'unknownYear' : 'invalidDate';
        const reason = instant ? 'futureDate' : unresolvedReason;
        issues.skippedRows.push({ rowNumber: row.rowNumber, reason, text: row.dateText });
      }
    });
    yield READING_PROGRESS_SHARE;
  }
  return timedRows;
}

/** Sorts in place. Rows with equal times keep the file's order, reversed if it is newest first. */
function sortOldestFirst(rows: TimedRow[]): TimedRow[] {
  const compareRows = (first: TimedRow, second: TimedRow): number =>
    first.instant.getTime() - second.instant.getTime();
  const firstRow = rows[0];
  const lastRow = rows.at(-1);
  if (firstRow && lastRow && compareRows(firstRow, lastRow) > 0) rows.reverse();

  // Most logs are already ordered, and the check is linear.
  const isSorted = rows.every((row, index) => compareRows(rows[index - 1] ?? row, row) <= 0);
  return isSorted ? rows : rows.sort(compareRows);
}
