import fc from 'fast-check';
import {
  convertHexToHsl,
  convertHslToHex,
  hasReadableContrast,
  PALETTE_IDS,
  PALETTES,
} from './colors';

test('converts a known colour to HSL', () => {
  expect(convertHexToHsl('#00FFFF')).toEqual({ hue: 180, saturation: 100, lightness: 50 });
});

test('any colour survives a round trip through HSL', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), value => {
      const color = `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
      expect(convertHslToHex(convertHexToHsl(color))).toBe(color);
    }),
    { seed: 11 },
  );
});

test('every curated palette is readable', () => {
  expect(PALETTE_IDS.filter(id => !hasReadableContrast(PALETTES[id]))).toEqual([]);
});

test('two similar colours are not readable', () => {
  expect(hasReadableContrast({ bgColor: '#F4ECDD', textColor: '#DDBB6E' })).toBe(false);
});
