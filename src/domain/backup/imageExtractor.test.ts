import fc from 'fast-check';
import { createImageExtractor } from './imageExtractor';

function extractAll(text, chunkLength) {
  const extractor = createImageExtractor();
  const results = [];
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    const isLast = offset + chunkLength >= text.length;
    results.push(extractor.extractChunk(text.slice(offset, offset + chunkLength), isLast));
  }
  return {
    manifest: JSON.parse(results.map(result => result.manifestText).join('')),
    images: results.flatMap(result => result.images),
  };
}

test('each image is replaced by its token at any chunk length', () => {
  const property = fc.property(
    fc.array(fc.base64String({ maxLength: 3000, size: 'max' }), { maxLength: 4 }),
    fc.nat(3000),
    fc.integer({ min: 1, max: 2000 }),
    fc.nat(4),
    (literals, noteLength, chunkLength, indent) => {
      const note = 'x'.repeat(noteLength);
      const text = JSON.stringify(
        { note, photos: literals.map(base64 => ({ base64 })) },
        null,
        indent,
      );

      const { manifest, images } = extractAll(text, chunkLength);

      expect(images.map(image => image.literal)).toEqual(literals);
      expect(manifest).toEqual({ note, photos: images.map(({ token }) => ({ base64: token })) });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('text that resembles the image key is left in the manifest', () => {
  const manifest = { name: 'base64', notes: '{"base64": "QUJD"}', caption: 'ends in "base64' };

  expect(extractAll(JSON.stringify(manifest), 5)).toEqual({ manifest, images: [] });
});
