import { measureWidth, type TextFace } from './textMetrics';

const BALANCING_STEP_COUNT = 6;

/** Returns the words of each non-empty line of `text`. */
export function splitParagraphs(text: string): string[][] {
  return text
    .split('\n')
    .map(paragraph => paragraph.split(/\s+/).filter(word => word !== ''))
    .filter(words => words.length > 0);
}

/** Fills lines of at most `maxWidth` em. A word that is wider than a line is split. */
export function wrapWords(words: string[], face: TextFace, maxWidth: number): string[] {
  const fitsLine = (text: string): boolean => measureWidth(text, face) <= maxWidth;
  const fragments = words.flatMap(word =>
    fitsLine(word) ? [word] : joinWhileFitting(Array.from(word), '', fitsLine),
  );
  return joinWhileFitting(fragments, ' ', fitsLine);
}

/** As `wrapWords`, with the same number of lines made as equal in width as possible. */
export function balanceWords(words: string[], face: TextFace, maxWidth: number): string[] {
  let lines = wrapWords(words, face, maxWidth);
  let lowerWidth = Math.min(maxWidth, measureWidestWord(words, face));
  let upperWidth = maxWidth;
  for (let step = 0; step < BALANCING_STEP_COUNT && lines.length > 1; step += 1) {
    const width = (lowerWidth + upperWidth) / 2;
    const narrowerLines = wrapWords(words, face, width);
    if (narrowerLines.length > lines.length) {
      lowerWidth = width;
    } else {
      upperWidth = width;
      lines = narrowerLines;
    }
  }
  return lines;
}

/** In em. */
export function measureWidestWord(words: string[], face: TextFace): number {
  return words.reduce((width, word) => Math.max(width, measureWidth(word, face)), 0);
}

function joinWhileFitting(
  parts: string[],
  separator: string,
  fitsLine: (text: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const extendedLine = `${lines.at(-1)}${separator}${part}`;
    if (lines.length > 0 && fitsLine(extendedLine)) lines[lines.length - 1] = extendedLine;
    else lines.push(part);
  }
  return lines;
}
