import { clampToRange, type Range } from '../ranges';
import type { WineStyle } from '../records/batch';
import type { LabelSettings } from '../records/labelSettings';
import { HEX_COLOR_PATTERN, isSamePalette } from './colors';
import { DEFAULT_FONT_ID, FONT_IDS, type FontId } from './fonts';
import { DEFAULT_TEMPLATE_ID, LABEL_TEMPLATES, TEMPLATE_IDS, type TemplateId } from './templates';

export const VINTAGE_RANGE: Range = { min: 1900, max: 2100 };
export const TEXT_SCALE_RANGE: Range = { min: 0.7, max: 1.3 };
export const STYLE_TEXT_MAX_LENGTH = 40;
export const ABV_TEXT_MAX_LENGTH = 20;
export const FREE_TEXT_MAX_LENGTH = 200;

/** The default template shows grapes, which these styles are not made from. */
const TEMPLATE_BY_STYLE: Partial<Record<WineStyle, TemplateId>> = {
  fruit: 'garden',
  mead: 'honeycomb',
  other: 'kraft',
};

type StoredDesign = Omit<LabelSettings, 'id' | 'batchId' | 'updatedAt'>;

/** Label settings whose ids, colours and text scale are valid. */
export interface LabelDesign extends StoredDesign {
  template: TemplateId;
  font: FontId;
}

export type LabelStyle = Pick<LabelDesign, 'template' | 'font' | 'bgColor' | 'textColor'>;

type LabelText = Pick<LabelDesign, 'title' | 'vintage' | 'styleText' | 'abvText'>;

export function createDefaultDesign(wineStyle: WineStyle, text: LabelText): LabelDesign {
  const template = TEMPLATE_BY_STYLE[wineStyle] ?? DEFAULT_TEMPLATE_ID;
  const { palette, fontId } = LABEL_TEMPLATES[template];
  return {
    ...text,
    ...palette,
    template,
    font: fontId,
    freeText: '',
    textScale: 1,
    imageFile: null,
  };
}

/** Moves a year that ends `batchName` into the vintage, so that the label prints it once. */
export function splitVintage(
  batchName: string,
  startYear: number,
): Pick<LabelDesign, 'title' | 'vintage'> {
  const [, title, year] = /^(.*\S)\s+((?:19|20)\d\d)$/.exec(batchName) ?? [];
  return title ? { title, vintage: Number(year) } : { title: batchName, vintage: startYear };
}

/** Replaces the values that this release cannot draw, which a backup can contain, with defaults. */
export function resolveDesign(settings: StoredDesign): LabelDesign {
  const template = TEMPLATE_IDS.find(id => id === settings.template) ?? DEFAULT_TEMPLATE_ID;
  const { title, vintage, styleText, abvText, freeText, imageFile, bgColor, textColor } = settings;
  // Both colours fall back together: a default beside a stored colour could be unreadable.
  const palette = [bgColor, textColor].every(color => HEX_COLOR_PATTERN.test(color))
    ? { bgColor: bgColor.toUpperCase(), textColor: textColor.toUpperCase() }
    : LABEL_TEMPLATES[template].palette;
  return {
    ...palette,
    template,
    title,
    vintage,
    styleText,
    abvText,
    freeText,
    imageFile,
    font: FONT_IDS.find(id => id === settings.font) ?? DEFAULT_FONT_ID,
    textScale: clampToRange(settings.textScale, TEXT_SCALE_RANGE),
  };
}

/** Takes the new template's font and colours, except where the user has chosen their own. */
export function switchTemplate(style: LabelStyle, template: TemplateId): LabelStyle {
  const current = LABEL_TEMPLATES[style.template];
  const next = LABEL_TEMPLATES[template];
  const { bgColor, textColor } = isSamePalette(style, current.palette) ? next.palette : style;
  const font = style.font === current.fontId ? next.fontId : style.font;
  return { template, font, bgColor, textColor };
}
