import type { LabelDesign } from './design';
import { hasStatement, removeStatement } from './freeText';
import { LABEL_TEMPLATES } from './templates';
import type { LabelContent, LabelWording } from './templates/template';
import { layOutRegion, type PlacedLine } from './textLayout';

export function createLabelContent(design: LabelDesign, wording: LabelWording): LabelContent {
  const { sulfiteStatement } = wording;
  return {
    title: normalizeText(design.title),
    titleFontId: design.font,
    vintage: design.vintage?.toString() ?? '',
    style: normalizeText(design.styleText),
    abv: normalizeText(design.abvText),
    note: normalizeText(removeStatement(design.freeText, sulfiteStatement)),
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

/** Composes each letter with its accents, because the metrics list precomposed characters. */
function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}
