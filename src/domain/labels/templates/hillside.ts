import { PALETTES } from '../colors';
import { createCenteredBox } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

export const hillsideTemplate: LabelTemplate = {
  palette: PALETTES.slate,
  fontId: 'abrilFatface',
  imageWindow: {
    bounds: { x: 0, y: 0, width: 1000, height: 620 },
    outline: 'M0 0H1000V560Q500 676 0 560Z',
  },
  createRegions: content => [
    {
      box: createCenteredBox(840, 675, 1035),
      blocks: [
        createTitleBlock(content, 112),
        { ...createVintageBlock(content, 'josefinSans'), size: 48, marginTop: 34, hasRules: true },
        { ...createNoteBlock(content, 'cormorantGaramond', 44), marginTop: 34 },
      ],
    },
    { box: createCenteredBox(840, 1055, 1150), blocks: createDetailBlocks(content, 'josefinSans') },
  ],
};
