import type { Range } from '../ranges';
import type { Box, Point } from './geometry';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
export const LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;
export const LABEL_COUNT_RANGE: Range = { min: 1, max: 3000 };

const LETTER_COUNTRY_CODES = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** Lengths in this module are PDF points. */
const INCH = 72;
const MILLIMETRE = INCH / 25.4;
/** The label lies on its side, so its 4 in edge is horizontal. */
const ROTATED_LABEL = { width: 4 * INCH, height: (10 / 3) * INCH };
const CUT_MARK_LENGTH = 18;
const CUT_MARK_GAP = 2;

/** Adhesive sheets whose grid of cells is centred on the page. */
const SHEETS = {
  a4: {
    page: { width: 210 * MILLIMETRE, height: 297 * MILLIMETRE },
    columnPitch: 101.6 * MILLIMETRE,
    rowPitch: 93.1 * MILLIMETRE,
    labelScale: 0.97,
  },
  letter: {
    page: { width: 8.5 * INCH, height: 11 * INCH },
    columnPitch: 4.1875 * INCH,
    rowPitch: ROTATED_LABEL.height,
    labelScale: 1,
  },
};

export interface SheetOptions {
  paperSize: PaperSize;
  labelCount: number;
  hasCutMarks: boolean;
}

interface CutMark {
  start: Point;
  end: Point;
}

/** The layout is symmetric, so it holds with the origin at the top or at the bottom. */
interface SheetLayout {
  page: { width: number; height: number };
  labelBoxes: Box[];
  cutMarks: CutMark[];
}

export function getDefaultPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4';
}

export function countPages(labelCount: number): number {
  return Math.ceil(labelCount / LABELS_PER_PAGE);
}

export function layOutSheet(paperSize: PaperSize): SheetLayout {
  const { page, columnPitch, rowPitch, labelScale } = SHEETS[paperSize];
  const width = ROTATED_LABEL.width * labelScale;
  const height = ROTATED_LABEL.height * labelScale;
  const columnStarts = listStarts(page.width, COLUMN_COUNT, columnPitch, width);
  const rowStarts = listStarts(page.height, ROW_COUNT, rowPitch, height);

  const verticalMarks = listEdges(columnStarts, width).flatMap(x =>
    listMarkSpans(rowStarts, height, page.height).map(({ min, max }) => ({
      start: { x, y: min },
      end: { x, y: max },
    })),
  );
  const horizontalMarks = listEdges(rowStarts, height).flatMap(y =>
    listMarkSpans(columnStarts, width, page.width).map(({ min, max }) => ({
      start: { x: min, y },
      end: { x: max, y },
    })),
  );
  return {
    page,
    labelBoxes: rowStarts.flatMap(y => columnStarts.map(x => ({ x, y, width, height }))),
    cutMarks: [...verticalMarks, ...horizontalMarks],
  };
}

/** Returns where each of `count` labels starts along one axis. */
function listStarts(pageLength: number, count: number, pitch: number, length: number): number[] {
  const firstStart = (pageLength - (count - 1) * pitch - length) / 2;
  return Array.from({ length: count }, (_, index) => firstStart + index * pitch);
}

function listEdges(starts: number[], length: number): number[] {
  return [...new Set(starts.flatMap(start => [start, start + length]))];
}

/** Returns the spans along one axis that a mark can occupy: the margins and the gaps between labels. */
function listMarkSpans(starts: number[], length: number, pageLength: number): Range[] {
  const gapStarts = starts.map(start => start + length + CUT_MARK_GAP);
  const gapEnds = starts.map(start => start - CUT_MARK_GAP);
  return [...gapEnds, pageLength]
    .map((gapEnd, index) => {
      const min = gapStarts[index - 1] ?? Math.max(0, gapEnd - CUT_MARK_LENGTH);
      return { min, max: index < starts.length ? gapEnd : Math.min(gapEnd, min + CUT_MARK_LENGTH) };
    })
    .filter(({ min, max }) => min < max);
}
