import Papa from 'papaparse';
import { hasRequiredColumns, matchColumns, type Columns } from './columns';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 100;
const CHUNK_LENGTH = 32_768;

export interface CsvTable {
  /** The file's text with `\n` line ends. */
  text: string;
  delimiter: string;
  columns: Columns;
  headerCells: string[];
  /** The 0-based index of the first row below the header. */
  firstDataRowIndex: number;
  /** The first rows below the header. */
  sampleRows: string[][];
}

interface RowChunk {
  rows: string[][];
  /** The 0-based index of `rows[0]` in the file. */
  firstRowIndex: number;
  /** The index in `rows` of a row whose quotes are malformed. The rows from there on are invalid. */
  invalidRowIndex: number | null;
  /** The fraction of the text that ends with this chunk. */
  progress: number;
}

/** Finds the delimiter and the header row that match the most columns. */
export function findTable(fileText: string): CsvTable | null {
  const text = fileText.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  let bestTable: CsvTable | null = null;

  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text.slice(0, CHUNK_LENGTH), delimiter).data;
    for (const [rowIndex, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      // A UTF-16 header matches once its NUL characters are dropped, but none of its rows does.
      if (cells.some(cell => cell.includes('\0'))) continue;
      const columns = matchColumns(cells);
      if (!hasRequiredColumns(columns)) continue;
      if (bestTable && countColumns(columns) <= countColumns(bestTable.columns)) continue;

      const unitCells = findUnitCells(rows[rowIndex + 1]);
      const firstDataRowIndex = rowIndex + (unitCells ? 2 : 1);
      bestTable = {
        text: cells[1]?.startsWith(' ') ? removeSpacesBeforeQuotes(text, delimiter) : text,
        delimiter,
        columns: unitCells ? matchColumns(appendUnits(cells, unitCells)) : columns,
        headerCells: cells,
        firstDataRowIndex,
        sampleRows: rows.slice(firstDataRowIndex),
      };
    }
  }
  return bestTable;
}

/** Splits the table's text into rows, a bounded amount of text at a time. */
export function* readRowChunks({ text, delimiter }: CsvTable): Generator<RowChunk> {
  let startOffset = 0;
  let firstRowIndex = 0;
  let chunkLength = CHUNK_LENGTH;

  while (startOffset < text.length) {
    const lineEndOffset = text.indexOf('\n', startOffset + chunkLength);
    const endOffset = lineEndOffset === -1 ? text.length : lineEndOffset;
    const { data: rows, errors } = parseRows(text.slice(startOffset, endOffset), delimiter);
    const [error] = errors;

    if (error?.code === 'MissingQuotes' && endOffset < text.length) {
      // The chunk ends inside a quoted cell that spans lines.
      chunkLength *= 2;
      continue;
    }
    const invalidRowIndex = error ? (error.row ?? 0) : null;
    yield { rows, firstRowIndex, invalidRowIndex, progress: endOffset / text.length };
    startOffset = endOffset + 1;
    firstRowIndex += rows.length;
    chunkLength = CHUNK_LENGTH;
  }
}

function parseRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

function countColumns(columns: Columns): number {
  return Object.keys(columns).length;
}

/** A row of units has no digit, except in `g/100 ml`. A data row has digits in its date. */
function findUnitCells(cells: string[] | undefined): string[] | undefined {
  return cells?.some(cell => /\d/.test(cell.replace('/100', ''))) ? undefined : cells;
}

function appendUnits(headerCells: string[], unitCells: string[]): string[] {
  return headerCells.map((cell, index) => `${cell} (${unitCells[index] ?? ''})`);
}

/** A quote opens a quoted cell only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`${delimiter} +"(?!")`, 'g'), `${delimiter}"`);
}
