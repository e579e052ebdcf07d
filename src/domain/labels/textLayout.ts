import { LABEL_FONTS, type FontId } from './fonts';
import type { Box } from './geometry';
import { balanceWords, measureWidestWord, splitParagraphs, wrapWords } from './lineBreaking';
import { measureHeight, measureWidth, type TextFace } from './textMetrics';

/** Equals the text size slider's step, so a larger setting never gives smaller text. */
const SCALE_STEP = 0.05;
/** A word is split rather than set below this fraction of its block's size. */
const MIN_WORD_SCALE = 0.5;
/** The minimum space between one line's descenders and the next line's ascenders, in em. */
const MIN_LINE_GAP = 0.06;
/** Any spacing turns off optional ligatures, which differ by platform and have no metrics. In em. */
const MIN_LETTER_SPACING = 0.002;
/** Small text and margins are scaled by this power of the title's scale, so they change less. */
const SMALL_TEXT_SCALE_EXPONENT = 0.55;
const SMALL_TEXT_LINE_HEIGHT_FACTOR = 1.16;

type TextAnchor = 'start' | 'middle' | 'end';

export interface TextBlock {
  text: string;
  fontId: FontId;
  /** The font size when there is room for it. */
  size: number;
  /** In em. */
  letterSpacing?: number;
  /** The space above the block, unless it is the first that has text. */
  marginTop?: number;
  /** A title shrinks faster than the small text, which has to stay legible. */
  isTitle?: boolean;
  /** Draws a short rule on each side of the text. */
  hasRules?: boolean;
}

/** Blocks that are stacked, and centred vertically, in a box. */
export interface TextRegion {
  box: Box;
  blocks: TextBlock[];
  anchor?: TextAnchor;
  /** Uses the background colour, for text on a filled shape. */
  isReversed?: boolean;
}

export interface PlacedLine extends TextFace {
  text: string;
  fontSize: number;
  anchor: TextAnchor;
  anchorX: number;
  baselineY: number;
  /** Encloses the line's glyphs. */
  bounds: Box;
  isReversed: boolean;
  hasRules: boolean;
}

const ANCHOR_FRACTIONS: Record<TextAnchor, number> = { start: 0, middle: 0.5, end: 1 };

/** Breaks and places the region's text at the largest scale, up to `textScale`, that fits its box. */
export function layOutRegion(region: TextRegion, textScale: number): PlacedLine[] {
  const { box } = region;
  const fitsBox = (lines: PlacedLine[]): boolean => getBottom(lines) <= box.height;

  for (let scale = textScale; ; scale = reduceScale(scale)) {
    // Balancing is slower than wrapping, so it runs only at a scale that wrapping shows to fit.
    if (!fitsBox(stackBlocks(region, scale, wrapWords))) continue;
    const lines = stackBlocks(region, scale, balanceWords);
    if (!fitsBox(lines)) continue;

    const top = box.y + (box.height - getBottom(lines)) / 2;
    return lines.map(line => ({
      ...line,
      baselineY: top + line.baselineY,
      bounds: { ...line.bounds, y: top + line.bounds.y },
    }));
  }
}

/** Steps down by SCALE_STEP, and by a tenth once that is less, so the result stays positive. */
function reduceScale(scale: number): number {
  return scale - Math.min(SCALE_STEP, scale / 10);
}

/** Returns lines whose vertical positions start at 0. */
function stackBlocks(
  { box, blocks, anchor = 'middle', isReversed = false }: TextRegion,
  scale: number,
  breakLines: typeof wrapWords,
): PlacedLine[] {
  const lines: PlacedLine[] = [];
  const anchorX = box.x + box.width * ANCHOR_FRACTIONS[anchor];
  const smallTextScale = scale ** SMALL_TEXT_SCALE_EXPONENT;

  for (const block of blocks) {
    const { fontId, marginTop = 0, isTitle, hasRules = false } = block;
    const face = { fontId, letterSpacing: block.letterSpacing ?? MIN_LETTER_SPACING };
    const paragraphs = splitParagraphs(block.text);
    const { sizeFactor, lineHeight } = LABEL_FONTS[fontId];
    const scaledSize = block.size * sizeFactor * (isTitle ? scale : smallTextScale);
    // The widest word gets 1 unit of slack, so that rounding cannot split it.
    const unbrokenSize = (box.width - 1) / measureWidestWord(paragraphs.flat(), face);
    const fontSize = Math.min(scaledSize, Math.max(unbrokenSize, block.size * MIN_WORD_SCALE));
    const lineAdvance = fontSize * lineHeight * (isTitle ? 1 : SMALL_TEXT_LINE_HEIGHT_FACTOR);
    const texts = paragraphs.flatMap(words => breakLines(words, face, box.width / fontSize));

    for (const [index, text] of texts.entries()) {
      const extent = measureHeight(text, fontId);
      const width = measureWidth(text, face) * fontSize;
      const ascent = extent.ascent * fontSize;
      const previousLine = lines.at(-1);
      let top = 0;
      if (previousLine && index === 0) top = getBottom(lines) + marginTop * smallTextScale;
      if (previousLine && index > 0) {
        top = Math.max(
          previousLine.baselineY + lineAdvance - ascent,
          getBottom(lines) + MIN_LINE_GAP * fontSize,
        );
      }
      const x = anchorX - width * ANCHOR_FRACTIONS[anchor];
      lines.push({
        ...face,
        text,
        fontSize,
        anchor,
        anchorX,
        baselineY: top + ascent,
        bounds: { x, y: top, width, height: ascent + extent.descent * fontSize },
        isReversed,
        hasRules,
      });
    }
  }
  return lines;
}

function getBottom(lines: PlacedLine[]): number {
  const bounds = lines.at(-1)?.bounds;
  return bounds ? bounds.y + bounds.height : 0;
}
