import fontMetrics from '../../assets/labelFontMetrics.json';
import type { FontId } from './fonts';

/** `[advance, overhang, ascent, descent]` by character, in thousandths of an em. */
const GLYPH_METRICS: Record<FontId, Record<string, number[]>> = fontMetrics;
const UNITS_PER_EM = 1000;

/** An upper estimate for a character that the system's fallback font draws, such as an emoji. */
const FALLBACK_GLYPH = [1300, 0, 1000, 300];

/** The minimum ascent of a line, so that a line of lowercase letters keeps its position. */
const MIN_ASCENT = 680;

export interface TextFace {
  fontId: FontId;
  /** In em. */
  letterSpacing: number;
}

/** All values are in em. */
export interface TextExtent {
  /** Includes the strokes that overhang either end. Kerning is not applied. */
  width: number;
  ascent: number;
  descent: number;
}

export function measureText(text: string, { fontId, letterSpacing }: TextFace): TextExtent {
  const glyphs = Array.from(text, character => GLYPH_METRICS[fontId][character] ?? FALLBACK_GLYPH);
  let width = 2 * Math.max(glyphs[0]?.[1] ?? 0, glyphs.at(-1)?.[1] ?? 0);
  let ascent = MIN_ASCENT;
  let descent = 0;
  for (const [glyphAdvance = 0, , glyphAscent = 0, glyphDescent = 0] of glyphs) {
    width += glyphAdvance + letterSpacing * UNITS_PER_EM;
    ascent = Math.max(ascent, glyphAscent);
    descent = Math.max(descent, glyphDescent);
  }
  return {
    width: width / UNITS_PER_EM,
    ascent: ascent / UNITS_PER_EM,
    descent: descent / UNITS_PER_EM,
  };
}
