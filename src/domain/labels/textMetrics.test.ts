import { measureHeight, measureWidth } from './textMetrics';

const COURIER = { fontId: 'courierPrime', letterSpacing: 0 };

test('a monospaced font measures 0.6 em for each character', () => {
  expect(measureWidth('tonic', COURIER)).toBeCloseTo(3, 1);
});

test('letter spacing is added for each character', () => {
  expect(measureWidth('tonic', { ...COURIER, letterSpacing: 0.2 })).toBeCloseTo(4, 1);
});

test('an accented capital raises the ascent', () => {
  expect(measureHeight('Å', 'courierPrime').ascent).toBeGreaterThan(
    measureHeight('A', 'courierPrime').ascent,
  );
});

test('a character that the font lacks is measured wider than 1 em', () => {
  expect(measureWidth('🍇', COURIER)).toBeGreaterThan(1);
});
