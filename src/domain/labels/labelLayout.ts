import { BATCH_NAME_MAX_LENGTH } from '../ranges';
import {
  ABV_TEXT_MAX_LENGTH,
  FREE_TEXT_MAX_LENGTH,
  STYLE_TEXT_MAX_LENGTH,
  type LabelDesign,
} from './design';
import { hasStatement, removeStatement } from './freeText';
import { LABEL_TEMPLATES } from './templates';
import type { LabelContent, LabelWording } from './templates/template';
import { layOutRegion, type PlacedLine } from './textLayout';

export function createLabelContent(design: LabelDesign, wording: LabelWording): LabelContent {
  const { sulfiteStatement } = wording;
  return {
    title: normalizeText(design.title, BATCH_NAME_MAX_LENGTH),
    titleFontId: design.font,
    vintage: design.vintage?.toString() ?? '',
    style: normalizeText(design.styleText, STYLE_TEXT_MAX_LENGTH),
    abv: normalizeText(design.abvText, ABV_TEXT_MAX_LENGTH),
    note: normalizeText(removeStatement(design.freeText, sulfiteStatement), FREE_TEXT_MAX_LENGTH),
    smallPrint: hasStatement(design.freeText, sulfiteStatement) ? sulfiteStatement : '',
    hasImage: design.imageFile !== null,
    wording,
  };
}

/** Places every line of the label's text. The result depends on no platform or device setting. */
export function layOutLabel(design: LabelDesign, wording: LabelWording): PlacedLine[] {
  return LABEL_TEMPLATES[design.template]
    .createRegions(createLabelContent(design, wording))
    .flatMap(region => layOutRegion(region, design.textScale));
}

/**
 * Composes each letter with its accents, because the metrics list precomposed characters. Truncating
 * to `maxLength` code points bounds the layout time of pasted or restored text.
 */
function normalizeText(text: string, maxLength: number): string {
  return Array.from(text.normalize('NFC').trim()).slice(0, maxLength).join('');
}
