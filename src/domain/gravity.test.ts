import fc from 'fast-check';
import { calculateAbv, convertBrixToSg, convertSgToBrix, parseGravityInput } from './gravity';
import { BRIX_RANGE, isInRange, SG_RANGE } from './ranges';

test.each([
  ['1,048', 1.048],
  ['1048', 1.048],
  ['1.048', 1.048],
  ['1.09', 1.09],
  ['995', 0.995],
  ['.995', 0.995],
  ['1048.5', 1.0485],
  ['980', 0.98],
])('parseGravityInput parses %j as %d', (text, sg) => {
  expect(parseGravityInput(text)).toBe(sg);
});

test.each(['16.09', '48', '1.3', '1300', '', 'abc', '-1.05'])(
  'parseGravityInput refuses %j',
  text => {
    expect(parseGravityInput(text)).toBeNull();
  },
);

test('Brix survives a round trip through SG to 0.05', () => {
  const property = fc.property(fc.double({ min: -5, max: 40, noNaN: true }), brix => {
    expect(Math.abs(convertSgToBrix(convertBrixToSg(brix)) - brix)).toBeLessThan(0.05);
  });
  fc.assert(property, { seed: 1 });
});

test.each([BRIX_RANGE.min, BRIX_RANGE.max])('the Brix limit %d converts to a valid SG', brix => {
  expect(isInRange(convertBrixToSg(brix), SG_RANGE)).toBe(true);
});

test('calculateAbv rounds a tie up', () => {
  expect(calculateAbv(1.075, 0.987)).toBe(11.6);
});

test.each([
  [1.05, 1.05],
  [1.05, 1.06],
])('calculateAbv returns null from %d to %d', (originalSg, finalSg) => {
  expect(calculateAbv(originalSg, finalSg)).toBeNull();
});
