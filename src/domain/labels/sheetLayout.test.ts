import { countPages, getDefaultPaperSize, layOutSheet, PAPER_SIZES } from './sheetLayout';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

test('Letter labels are 4 × 3⅓ in and lie on the cells of a six-up sheet', () => {
  const expectedBoxes = [36, 276, 516].flatMap(y =>
    [11.25, 312.75].map(x => ({ x, y, width: 288, height: 240 })),
  );

  expect(layOutSheet('letter').labelBoxes).toEqual(expectedBoxes);
});

test('A4 labels are scaled to 97%', () => {
  const [{ width, height }] = layOutSheet('a4').labelBoxes;

  expect([width, height]).toEqual([288 * 0.97, 240 * 0.97]);
});

test('A4 labels are centred in cells of 99.1 × 93.1 mm', () => {
  const centersMm = layOutSheet('a4').labelBoxes.map(({ x, y, width, height }) =>
    [x + width / 2, y + height / 2].map(points => (points / POINTS_PER_MILLIMETRE).toFixed(1)),
  );

  expect(centersMm).toEqual(
    ['55.4', '148.5', '241.6'].flatMap(y => ['54.2', '155.8'].map(x => [x, y])),
  );
});

test.each(PAPER_SIZES)('no cut mark touches a label on %s', paperSize => {
  const { labelBoxes, cutMarks } = layOutSheet(paperSize);

  const touchingMarks = cutMarks.filter(({ start, end }) =>
    labelBoxes.some(
      ({ x, y, width, height }) =>
        start.x <= x + width && end.x >= x && start.y <= y + height && end.y >= y,
    ),
  );

  expect(cutMarks.length).toBeGreaterThan(0);
  expect(touchingMarks).toEqual([]);
});

test.each([
  [1, 1],
  [6, 1],
  [7, 2],
  [30, 5],
])('%i labels need %i pages', (labelCount, expectedPageCount) => {
  expect(countPages(labelCount)).toBe(expectedPageCount);
});

test.each([
  ['US', 'letter'],
  ['GB', 'a4'],
])('the default paper in %s is %s', (countryCode, expectedSize) => {
  expect(getDefaultPaperSize(countryCode)).toBe(expectedSize);
});
