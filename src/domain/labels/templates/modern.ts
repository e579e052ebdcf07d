import { PALETTES } from '../colors';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  type LabelTemplate,
} from './template';

export const modernTemplate: LabelTemplate = {
  palette: PALETTES.terracotta,
  fontId: 'josefinSans',
  imageWindow: {
    bounds: { x: 250, y: 0, width: 750, height: 500 },
    outline: 'M250 0H1000V500H250Z',
  },
  createRegions: content => [
    {
      box: { x: 80, y: 555, width: 840, height: 420 },
      anchor: 'start',
      blocks: [createTitleBlock(content, 150), createNoteBlock(content, 'josefinSans', 40)],
    },
    {
      box: { x: 80, y: 1040, width: 600, height: 105 },
      anchor: 'start',
      blocks: createDetailBlocks(content, 'josefinSans'),
    },
    {
      box: { x: 700, y: 1040, width: 220, height: 105 },
      anchor: 'end',
      blocks: [{ text: content.vintage, fontId: 'josefinSans', size: 84 }],
    },
  ],
};
