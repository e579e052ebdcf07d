import { PALETTES } from '../colors';
import { createCenteredBox, createOvalWindow } from '../geometry';
import {
  createDetailBlocks,
  createNoteBlock,
  createTitleBlock,
  createVintageBlock,
  type LabelTemplate,
} from './template';

/** A script is hard to read in a longer note, which is set in italics instead. */
const SCRIPT_NOTE_MAX_LENGTH = 50;

export const estateTemplate: LabelTemplate = {
  palette: PALETTES.claret,
  fontId: 'playfairDisplay',
  imageWindow: createOvalWindow(305, 235, 175),
  createRegions: content => [
    {
      box: createCenteredBox(760, content.hasImage ? 535 : 425, 975),
      blocks: [
        createTitleBlock(content, 128),
        { ...createVintageBlock(content, 'cinzel'), hasRules: true },
        content.note.length <= SCRIPT_NOTE_MAX_LENGTH
          ? createNoteBlock(content, 'greatVibes', 56)
          : createNoteBlock(content, 'cormorantGaramond', 44),
      ],
    },
    { box: createCenteredBox(720, 1000, 1100), blocks: createDetailBlocks(content, 'cinzel') },
  ],
};
