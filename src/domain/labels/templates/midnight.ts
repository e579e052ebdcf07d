import { PALETTES } from '../colors';
import { createCenteredBox } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

export const midnightTemplate: LabelTemplate = {
  palette: PALETTES.midnight,
  fontId: 'cormorantGaramond',
  imageWindow: {
    bounds: createCenteredBox(760, 110, 530),
    outline: 'M120 530V490a380 380 0 0 1 760 0V530Z',
  },
  createRegions: content => [
    {
      box: createCenteredBox(720, 565, 990),
      blocks: [
        createTitleBlock(content, 120),
        { ...createVintageBlock(content, 'josefinSans'), size: 46, marginTop: 38 },
        { ...createNoteBlock(content, 'cormorantGaramond', 42), marginTop: 38 },
      ],
    },
    { box: createCenteredBox(720, 1010, 1100), blocks: createDetailBlocks(content, 'josefinSans') },
  ],
};
