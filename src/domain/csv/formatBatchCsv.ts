import Papa from 'papaparse';
import type { DecimalSeparator } from '../numbers';
import type { Batch } from '../records/batch';
import type { OperationKind } from '../records/cellarOperation';
import type { JournalRecords } from '../records/journalRecords';
import { escapeFormula } from './cellValues';

export type BatchEntries = Omit<JournalRecords, 'batches' | 'labelSettings'>;

/** The headers and type names are part of the file format, so they are not translated. */
const HEADERS = {
  date: 'Date',
  type: 'Type',
  sg: 'SG',
  tempC: 'Temperature (°C)',
  ph: 'pH',
  taGL: 'TA (g/L)',
  freeSo2MgL: 'Free SO2 (mg/L)',
  instrument: 'Instrument',
  measuredBrix: 'Refractometer Brix',
  item: 'Item',
  amount: 'Amount',
  unit: 'Unit',
  note: 'Note',
};
const OPERATION_NAMES: Record<OperationKind, string> = {
  pressing: 'Pressing',
  racking: 'Racking',
  topping: 'Topping',
  mlfStart: 'Malolactic start',
  mlfEnd: 'Malolactic end',
};
const VOLUME_UNIT_NAMES = { L: 'L', gal: 'US gal', imperialGal: 'UK gal' };
/** Excel reads UTF-8 only after a byte-order mark. */
const BYTE_ORDER_MARK = '\ufeff';

type Cell = string | number | null | undefined;
type ExportRow = { date: string; type: string } & { [column: string]: Cell };

/** Formats the batch, then its entries oldest first. A decimal comma selects `;` as the delimiter. */
export function formatBatchCsv(
  batch: Batch,
  entries: BatchEntries,
  decimalSeparator: DecimalSeparator,
): string {
  const entryRows = listEntryRows(entries)
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .map((row): ExportRow => ({ ...row, date: formatLocalDateTime(row.date) }));

  const columns = Object.keys(HEADERS);
  const data = [createBatchRow(batch), ...entryRows].map(row =>
    columns.map(column => formatCell(row[column], decimalSeparator)),
  );
  const table = Papa.unparse(
    { fields: Object.values(HEADERS), data },
    { delimiter: decimalSeparator === ',' ? ';' : ',' },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

function createBatchRow(batch: Batch): ExportRow {
  return {
    date: batch.startDate,
    type: 'Batch',
    item: batch.name,
    ...createAmountCells(batch.volume || null, VOLUME_UNIT_NAMES[batch.volumeUnit]),
    note: joinDetails({
      Style: batch.style,
      Base: batch.base,
      Yeast: batch.yeast,
      Notes: batch.notes,
    }),
  };
}

function listEntryRows(entries: BatchEntries): ExportRow[] {
  return [
    ...entries.readings.map(reading => ({ ...reading, date: reading.takenAt, type: 'Reading' })),
    ...entries.labTests.map(labTest => ({ ...labTest, date: labTest.testedAt, type: 'Lab test' })),
    ...entries.additions.map(({ addedAt, ingredient, abvPercent, amount, unit, note }) => ({
      date: addedAt,
      type: 'Addition',
      item: abvPercent === null ? ingredient : `${ingredient} (${abvPercent}% ABV)`,
      ...createAmountCells(amount, unit),
      note,
    })),
    ...entries.cellarOperations.map(({ performedAt, kind, volumeAfterL, note }) => ({
      date: performedAt,
      type: OPERATION_NAMES[kind],
      ...createAmountCells(volumeAfterL, 'L'),
      note,
    })),
    ...entries.tastingNotes.map(({ tastedAt, appearance, aroma, palate, score, notes }) => ({
      date: tastedAt,
      type: 'Tasting',
      item: joinDetails({ Appearance: appearance, Aroma: aroma, Palate: palate }),
      ...createAmountCells(score, 'of 5'),
      note: notes,
    })),
    ...entries.bottleLots.map(({ bottledAt, sizeMl, countStart, countLeft }) => ({
      date: bottledAt,
      type: 'Bottling',
      item: `${sizeMl} ml`,
      ...createAmountCells(countStart, 'bottles'),
      note: `${countLeft} left`,
    })),
    ...entries.tasks.map(({ done, doneAt, dueAt, title }) => ({
      date: doneAt ?? dueAt,
      type: done ? 'Task done' : 'Task due',
      item: title,
    })),
    ...entries.photos.map(({ takenAt, caption }) => ({
      date: takenAt,
      type: 'Photo',
      note: caption,
    })),
  ];
}

function createAmountCells(amount: number | null, unit: string): { amount: Cell; unit: Cell } {
  return { amount, unit: amount === null ? null : unit };
}

function joinDetails(textsByLabel: Record<string, string | null>): string {
  return Object.entries(textsByLabel)
    .filter(([, text]) => text)
    .map(([label, text]) => `${label}: ${text}`)
    .join(' | ');
}

function formatCell(cell: Cell, decimalSeparator: DecimalSeparator): string {
  return typeof cell === 'number'
    ? String(cell).replace('.', decimalSeparator)
    : escapeFormula(cell ?? '');
}

/** Formats an instant as local time with its UTC offset: `2026-10-04 08:10:00+01:00`. */
function formatLocalDateTime(dateTime: string): string {
  const instant = new Date(dateTime);
  const offsetMs = -Math.round(instant.getTimezoneOffset()) * 60_000;
  const localText = new Date(instant.getTime() + offsetMs).toISOString();
  const offsetText = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  const timeText = localText.slice(11, 23).replace('.000', '');
  return `${localText.slice(0, 10)} ${timeText}${offsetMs < 0 ? '-' : '+'}${offsetText}`;
}
