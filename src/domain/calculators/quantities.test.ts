import { convertToWeighable, formatTabletCount } from './quantities';

test.each([
  [0.03456, 'g', { amount: 0.0346, unit: 'g' }],
  [2154, 'g', { amount: 2.15, unit: 'kg' }],
  [1.211, 'oz', { amount: 1.21, unit: 'g' }],
  [100, 'oz', { amount: 3.53, unit: 'oz' }],
  [2154, 'oz', { amount: 4.75, unit: 'lb' }],
])('%d g with the weight unit %s is weighed as %j', (massG, weightUnit, expected) => {
  expect(convertToWeighable(massG, weightUnit)).toEqual(expected);
});

test.each([
  [0.05, null],
  [0.36, '⅜'],
  [0.99, '1'],
  [2.75, '2¾'],
  [2.9, '3'],
])('%d tablets is shown as %s', (tabletCount, expected) => {
  expect(formatTabletCount(tabletCount)).toBe(expected);
});
