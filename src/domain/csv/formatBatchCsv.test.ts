import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildAddition,
  buildBatch,
  buildBottleLot,
  buildLabTest,
  buildOperation,
  buildPhoto,
  buildReading,
  buildTask,
  buildTastingNote,
} from '../../../test/factories';
import { parseReadingsCsv } from './parseReadingsCsv';
import { formatBatchCsv } from './formatBatchCsv';

const NO_ENTRIES = {
  readings: [],
  labTests: [],
  additions: [],
  cellarOperations: [],
  tastingNotes: [],
  bottleLots: [],
  tasks: [],
  photos: [],
};

function formatEntries(entries, decimalSeparator = '.', batch = buildBatch()) {
  return formatBatchCsv(batch, { ...NO_ENTRIES, ...entries }, decimalSeparator);
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true }).map(value => value + 0);
const dateTimes = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const notes = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n aé1🍇') })
  .map(text => text.trim() || null);

test.each(['.', ','])('a reading imports back equal with the decimal separator %s', separator => {
  const readings = fc.record({
    takenAt: dateTimes,
    sg: createNumbers(0.98, 1.2),
    tempC: fc.option(createNumbers(-20, 60)),
    ph: fc.option(createNumbers(2.5, 4.5)),
    taGL: fc.option(createNumbers(0, 50)),
    note: notes,
    instrument: fc.constantFrom(null, 'hydrometer', 'refractometer'),
    measuredBrix: fc.option(createNumbers(0, 43)),
  });
  fc.assert(
    fc.property(readings, reading => {
      const text = formatEntries({ readings: [buildReading(reading)] }, separator);
      expect(parseReadingsCsv(text)).toMatchObject({ readings: [{ ...reading }], questions: [] });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a lab test imports back equal', () => {
  const labTest = {
    testedAt: '2026-01-02T03:04:05.678Z',
    ph: 3.41,
    taGL: 6.25,
    freeSo2MgL: 0,
    note: '-',
  };
  expect(parseReadingsCsv(formatEntries({ labTests: [buildLabTest(labTest)] })).labTests).toEqual([
    labTest,
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the text %s is escaped in every column', text => {
  const csv = formatEntries(
    { additions: [buildAddition({ ingredient: text, note: text })] },
    '.',
    buildBatch({ name: text }),
  );
  expect(parseRows(csv)).toMatchObject([
    { Item: `'${text}` },
    { Item: `'${text}`, Note: `'${text}` },
  ]);
});

test('a negative number is not escaped', () => {
  const [, row] = parseRows(formatEntries({ readings: [buildReading({ tempC: -2.5 })] }));
  expect(row['Temperature (°C)']).toBe('-2.5');
});

test('every other kind of entry is listed', () => {
  const csv = formatEntries({
    additions: [buildAddition()],
    cellarOperations: [buildOperation({ volumeAfterL: 21 })],
    tastingNotes: [buildTastingNote({ aroma: 'Plum' })],
    bottleLots: [buildBottleLot()],
    tasks: [buildTask()],
    photos: [buildPhoto({ caption: 'The cap' })],
  });
  expect(parseRows(csv)).toMatchObject([
    { Type: 'Batch', Item: 'Backyard Merlot', Amount: '23', Unit: 'L' },
    { Type: 'Addition', Item: 'Yeast nutrient', Amount: '5', Unit: 'g' },
    { Type: 'Racking', Amount: '21' },
    { Type: 'Tasting', Item: 'Aroma: Plum', Amount: '4' },
    { Type: 'Bottling', Item: '750 ml', Amount: '30' },
    { Type: 'Photo', Note: 'The cap' },
    { Type: 'Task due', Item: 'Press the skins' },
  ]);
});
