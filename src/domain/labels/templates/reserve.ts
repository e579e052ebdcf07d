import { PALETTES } from '../colors';
import { createCenteredBox, createOvalWindow } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

export const reserveTemplate: LabelTemplate = {
  palette: PALETTES.gold,
  fontId: 'cinzel',
  imageWindow: createOvalWindow(275, 160),
  createRegions: content => [
    {
      box: createCenteredBox(760, content.hasImage ? 485 : 455, 865),
      blocks: [createTitleBlock(content, 126), createNoteBlock(content, 'cormorantGaramond', 44)],
    },
    {
      box: createCenteredBox(220, 912, 968),
      blocks: [createVintageBlock(content, 'cinzel')],
      isReversed: true,
    },
    { box: createCenteredBox(680, 1005, 1105), blocks: createDetailBlocks(content, 'josefinSans') },
  ],
};
