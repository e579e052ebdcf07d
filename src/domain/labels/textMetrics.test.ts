import { measureText } from './textMetrics';

const COURIER = { fontId: 'courierPrime', letterSpacing: 0 };

test('a monospaced font measures 0.6 em for each character', () => {
  expect(measureText('tonic', COURIER).width).toBeCloseTo(3, 1);
});

test('letter spacing is added for each character', () => {
  expect(measureText('tonic', { ...COURIER, letterSpacing: 0.2 }).width).toBeCloseTo(4, 1);
});

test('an accented capital raises the ascent', () => {
  expect(measureText('Å', COURIER).ascent).toBeGreaterThan(measureText('A', COURIER).ascent);
});

test('a character that the font lacks is measured wider than 1 em', () => {
  expect(measureText('🍇', COURIER).width).toBeGreaterThan(1);
});
