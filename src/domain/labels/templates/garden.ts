import { PALETTES } from '../colors';
import { createCenteredBox, createOvalWindow } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

export const gardenTemplate: LabelTemplate = {
  palette: PALETTES.sage,
  fontId: 'greatVibes',
  imageWindow: createOvalWindow(335, 190),
  createRegions: content => {
    const heading = [
      createTitleBlock(content, 120),
      { ...createVintageBlock(content, 'cinzel'), size: 48, marginTop: 34 },
    ];
    const footer = [
      createNoteBlock(content, 'cormorantGaramond', 46),
      ...createDetailBlocks(content, 'cinzel'),
    ];
    if (content.hasImage) {
      return [{ box: createCenteredBox(820, 650, 1130), blocks: [...heading, ...footer] }];
    }
    return [
      { box: createCenteredBox(490, 305, 645), blocks: heading },
      { box: createCenteredBox(820, 915, 1135), blocks: footer },
    ];
  },
};
