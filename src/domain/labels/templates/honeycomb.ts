import { PALETTES } from '../colors';
import { createCenteredBox, createHexagonPath } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

export const honeycombTemplate: LabelTemplate = {
  palette: PALETTES.honey,
  fontId: 'playfairDisplay',
  imageWindow: {
    bounds: createCenteredBox(348, 60, 460),
    outline: createHexagonPath({ x: 500, y: 260 }, 200),
  },
  createRegions: content => [
    {
      box: createCenteredBox(840, 560, 800),
      blocks: [createTitleBlock(content, 124)],
      isReversed: true,
    },
    {
      box: createCenteredBox(760, 875, 1145),
      blocks: [
        createVintageBlock(content, 'josefinSans'),
        { ...createNoteBlock(content, 'cormorantGaramond', 44), marginTop: 34 },
        ...createDetailBlocks(content, 'josefinSans'),
      ],
    },
  ],
};
