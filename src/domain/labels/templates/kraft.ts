import { PALETTES } from '../colors';
import { createCenteredBox, createOvalWindow } from '../geometry';
import type { TextRegion } from '../textLayout';
import { createNoteBlock, createTitleBlock, type LabelTemplate } from './template';

/** A cell of the ruled table. An empty one keeps its heading, to be filled in with a pen. */
function createCellRegions(heading: string, text: string, x: number, width: number): TextRegion[] {
  return [
    {
      box: { x, y: 962, width, height: 30 },
      blocks: [
        { text: heading.toUpperCase(), fontId: 'josefinSans', size: 25, letterSpacing: 0.2 },
      ],
    },
    {
      box: { x, y: 1004, width, height: 104 },
      blocks: [{ text, fontId: 'courierPrime', size: 44 }],
    },
  ];
}

export const kraftTemplate: LabelTemplate = {
  palette: PALETTES.kraft,
  fontId: 'courierPrime',
  imageWindow: createOvalWindow(290, 150),
  createRegions: content => [
    {
      box: createCenteredBox(770, 505, 910),
      blocks: [
        createTitleBlock(content, 128),
        createNoteBlock(content, 'courierPrime', 40),
        { text: content.smallPrint, fontId: 'courierPrime', size: 34, marginTop: 30 },
      ],
    },
    ...createCellRegions(content.wording.vintageHeading, content.vintage, 90, 190),
    ...createCellRegions(content.wording.styleHeading, content.style, 318, 304),
    ...createCellRegions(content.wording.abvHeading, content.abv, 658, 254),
  ],
};
