import { estimateSgFromRefractometer } from './refractometer';

const READINGS = { originalBrix: 24, currentBrix: 8, wasMustAltered: false };

test('24 Brix and then 8 is SG 0.991', () => {
  expect(estimateSgFromRefractometer(READINGS).sg).toBeCloseTo(0.991, 3);
});

test.each([
  [{ currentBrix: 25 }, 'aboveOriginalBrix'],
  [{ currentBrix: 2 }, 'implausibleSg'],
  [{ wasMustAltered: true }, 'mustAltered'],
])('%j gives no estimate', (overrides, status) => {
  expect(estimateSgFromRefractometer({ ...READINGS, ...overrides })).toEqual({ status });
});
