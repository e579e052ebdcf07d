// Writes the glyph metrics that the label layout measures text with. Run it after a font changes:
// npx tsx scripts/generateFontMetrics.mjs
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { LABEL_FONTS } from '../src/domain/labels/fonts.ts';

const OUTPUT_PATH = 'src/assets/labelFontMetrics.json';
const OUTPUT_UNITS_PER_EM = 1000;
/** Latin, Greek, Cyrillic, Vietnamese, punctuation and currency symbols. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa1, 0x1b0],
  [0x218, 0x21b],
  [0x386, 0x45f],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
];

/** Returns the TrueType tables by tag. */
function readTables(file) {
  const tables = {};
  for (let index = 0; index < file.readUInt16BE(4); index += 1) {
    const record = file.subarray(12 + index * 16);
    const offset = record.readUInt32BE(8);
    tables[record.toString('ascii', 0, 4)] = file.subarray(
      offset,
      offset + record.readUInt32BE(12),
    );
  }
  return tables;
}

/** Returns the `cmap` subtable of format 4, which covers the Basic Multilingual Plane. */
function findCharacterMap(cmap) {
  for (let index = 0; index < cmap.readUInt16BE(2); index += 1) {
    const subtable = cmap.subarray(cmap.readUInt32BE(8 + index * 8));
    if (subtable.readUInt16BE(0) === 4) return subtable;
  }
  throw new Error('The cmap table has no subtable of format 4');
}

/** Returns 0 when the font has no glyph for `codePoint`. */
function findGlyphId(characterMap, codePoint) {
  const arrayByteCount = characterMap.readUInt16BE(6);
  let endOffset = 14;
  while (characterMap.readUInt16BE(endOffset) < codePoint) endOffset += 2;
  const startOffset = endOffset + arrayByteCount + 2;
  const startCode = characterMap.readUInt16BE(startOffset);
  if (codePoint < startCode) return 0;

  const idDelta = characterMap.readUInt16BE(startOffset + arrayByteCount);
  const rangePosition = startOffset + 2 * arrayByteCount;
  const idRangeOffset = characterMap.readUInt16BE(rangePosition);
  if (idRangeOffset === 0) return (codePoint + idDelta) & 0xffff;
  const id = characterMap.readUInt16BE(rangePosition + idRangeOffset + 2 * (codePoint - startCode));
  return id === 0 ? 0 : (id + idDelta) & 0xffff;
}

/** Returns `[advance, overhang, ascent, descent]` in font units. */
function measureGlyph({ head, hhea, hmtx, loca, glyf }, glyphId) {
  const advance = hmtx.readUInt16BE(4 * Math.min(glyphId, hhea.readUInt16BE(34) - 1));
  const hasLongOffsets = head.readInt16BE(50) === 1;
  const [start, end] = [glyphId, glyphId + 1].map(id =>
    hasLongOffsets ? loca.readUInt32BE(id * 4) : 2 * loca.readUInt16BE(id * 2),
  );
  if (start === end) return [advance, 0, 0, 0];
  const [xMin, yMin, xMax, yMax] = [2, 4, 6, 8].map(offset => glyf.readInt16BE(start + offset));
  return [advance, Math.max(0, -xMin, xMax - advance), Math.max(0, yMax), Math.max(0, -yMin)];
}

function measureFont(family) {
  const tables = readTables(readFileSync(`src/assets/fonts/${family}.ttf`));
  const characterMap = findCharacterMap(tables.cmap);
  const scale = OUTPUT_UNITS_PER_EM / tables.head.readUInt16BE(18);
  const glyphs = {};
  for (const [first, last] of CODE_POINT_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint += 1) {
      const glyphId = findGlyphId(characterMap, codePoint);
      if (glyphId === 0) continue;
      const values = measureGlyph(tables, glyphId);
      glyphs[String.fromCodePoint(codePoint)] = values.map(value => Math.ceil(value * scale));
    }
  }
  return glyphs;
}

const metrics = Object.fromEntries(
  Object.entries(LABEL_FONTS).map(([fontId, { family }]) => [fontId, measureFont(family)]),
);
const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' };
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(metrics), prettierOptions));
