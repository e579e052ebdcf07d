import type { Palette } from '../colors';
import type { FontId } from '../fonts';
import type { ImageWindow } from '../geometry';
import type { TextBlock, TextRegion } from '../textLayout';

/** The fixed words that a label can print, in the user's language. */
export interface LabelWording {
  sulfiteStatement: string;
  vintageHeading: string;
  styleHeading: string;
  abvHeading: string;
}

/** What a template arranges. Any text can be empty. */
export interface LabelContent {
  title: string;
  titleFontId: FontId;
  vintage: string;
  style: string;
  abv: string;
  /** The free text, without the sulfite statement. */
  note: string;
  /** The sulfite statement, when the free text has it. */
  smallPrint: string;
  hasImage: boolean;
  wording: LabelWording;
}

export interface LabelTemplate {
  palette: Palette;
  fontId: FontId;
  imageWindow: ImageWindow;
  /** The regions must not intersect each other, the artwork or the image window. */
  createRegions(content: LabelContent): TextRegion[];
}

export function createTitleBlock(content: LabelContent, size: number): TextBlock {
  return { text: content.title, fontId: content.titleFontId, size, isTitle: true };
}

export function createVintageBlock(content: LabelContent, fontId: FontId): TextBlock {
  return { text: content.vintage, fontId, size: 58, letterSpacing: 0.2, marginTop: 46 };
}

export function createNoteBlock(content: LabelContent, fontId: FontId, size = 48): TextBlock {
  return { text: content.note, fontId, size, marginTop: 46 };
}

/** The style and ABV in capitals, above the small print. */
export function createDetailBlocks(content: LabelContent, fontId: FontId): TextBlock[] {
  const details = [content.style, content.abv].filter(text => text !== '').join(' · ');
  return [
    { text: details.toUpperCase(), fontId, size: 34, letterSpacing: 0.12, marginTop: 44 },
    { text: content.smallPrint.toUpperCase(), fontId, size: 26, letterSpacing: 0.1, marginTop: 18 },
  ];
}
