import fontMetrics from '../../assets/labelFontMetrics.json';
import type { FontId } from './fonts';

/** In em. */
interface Glyph {
  advance: number;
  /** How far the strokes reach beyond either side of the advance. */
  overhang: number;
  ascent: number;
  descent: number;
}

export interface TextFace {
  fontId: FontId;
  /** In em. */
  letterSpacing: number;
}

/** `[advance, overhang, ascent, descent]` by character, in thousandths of an em. */
const GLYPH_METRICS: Record<FontId, Record<string, number[]>> = fontMetrics;
const UNITS_PER_EM = 1000;

/** An upper estimate for a character that the system's fallback font draws, such as an emoji. */
const FALLBACK_GLYPH: Glyph = { advance: 1.3, overhang: 0, ascent: 1, descent: 0.3 };

/** The minimum ascent of a line, so that a line of lowercase letters keeps its position. In em. */
const MIN_ASCENT = 0.68;

const glyphsByFont = new Map<FontId, Map<string, Glyph>>();

/** Returns the width in em, with the strokes that overhang either end. Kerning is not applied. */
export function measureWidth(text: string, { fontId, letterSpacing }: TextFace): number {
  const glyphs = getGlyphs(fontId);
  let width = 0;
  let firstGlyph: Glyph | undefined;
  let lastGlyph: Glyph | undefined;
  for (const character of text) {
    lastGlyph = glyphs.get(character) ?? FALLBACK_GLYPH;
    firstGlyph ??= lastGlyph;
    width += lastGlyph.advance + letterSpacing;
  }
  return width + 2 * Math.max(firstGlyph?.overhang ?? 0, lastGlyph?.overhang ?? 0);
}

/** Returns how far the text reaches above and below its baseline, in em. */
export function measureHeight(text: string, fontId: FontId): Pick<Glyph, 'ascent' | 'descent'> {
  const glyphs = getGlyphs(fontId);
  let ascent = MIN_ASCENT;
  let descent = 0;
  for (const character of text) {
    const glyph = glyphs.get(character) ?? FALLBACK_GLYPH;
    ascent = Math.max(ascent, glyph.ascent);
    descent = Math.max(descent, glyph.descent);
  }
  return { ascent, descent };
}

function getGlyphs(fontId: FontId): Map<string, Glyph> {
  const cachedGlyphs = glyphsByFont.get(fontId);
  if (cachedGlyphs) return cachedGlyphs;

  const glyphs = new Map<string, Glyph>();
  for (const [character, values] of Object.entries(GLYPH_METRICS[fontId])) {
    const [advance = 0, overhang = 0, ascent = 0, descent = 0] = values.map(
      value => value / UNITS_PER_EM,
    );
    glyphs.set(character, { advance, overhang, ascent, descent });
  }
  glyphsByFont.set(fontId, glyphs);
  return glyphs;
}
