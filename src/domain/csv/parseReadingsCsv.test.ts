import fc from 'fast-check';
import { buildAddition, buildReading } from '../../../test/factories';
import { parseReadingsCsv } from './parseReadingsCsv';

function parseLines(lines, options?) {
  return parseReadingsCsv(lines.join('\n'), options);
}

function getLocalTime(month, day, ...time) {
  return new Date(2025, month - 1, day, ...time).toISOString();
}

describe('formats', () => {
  const expectedReading = { takenAt: getLocalTime(9, 14, 12), sg: 1.09, tempC: 20 };

  test.each([
    [
      'Tilt app',
      'Timestamp,Timepoint,SG,Temp,Color,Beer,Comment\n9/14/25 12:00 PM,45914.5,1.090,68,RED,Mead,',
    ],
    [
      'Tilt Pi',
      'Time,Timepoint,Temp,SG,Beer,Color,Comment,RSSI,Uptime\n14/09/2025 12:00:00,45914.5,68.0,1.090,Mead,RED,,-70,12',
    ],
    [
      'Tilt sheet with settings rows',
      'Start date,9/1/2025,SG,1.1\n\nTimepoint,SG,Temp (°F)\n9/14/2025 12:00:00,1.09,68',
    ],
    ['RAPT', 'Date,Temperature,Gravity\n2025-09-14 12:00,20,1090'],
    ['separate date and time', 'Date,Time,SG,Temp\n14 Sep 2025,12:00,1.090,20 °C'],
    [
      'spaces after commas',
      'Date, Notes, Temperature °C, Gravity\n2025-09-14 12:00, "cold, still", 20, 1090',
    ],
    ['semicolons and decimal commas', 'Mein Wein\nSG;TEMP;DATE\n1,090;20,0;14.09.2025 12:00\n;;'],
    ['a thousands space', 'Date;Gravity;Temp\n2025-09-14 12:00;1\u00a0090;20'],
    [
      'tabs, CRLF and a byte-order mark',
      '\ufeffdate\tsg\ttemp\r\n\r\n2025-09-14 12:00\t1.09\t20\r\n',
    ],
    ['a midnight date beside a time', 'Date,Time,SG,Temp\n9/14/2025 0:00,12:00 PM,1.09,20'],
    ['hand-written headers', 'Date of reading,Sp. Gr.,Temp. ºC\n2025-09-14 12:00,1.09,20'],
    ['a degree sign that is not UTF-8', 'Date,SG,Temp \ufffdF\n2025-09-14 12:00,1.09,68\ufffd'],
    ['a row of units', 'Date,SG,Temp\n,,°F\n2025-09-14 12:00,1.09,68'],
  ])('reads %s', (_name, text) => {
    expect(parseReadingsCsv(text)).toMatchObject({ readings: [expectedReading], skippedRows: [] });
  });

  test.each([
    ['the cell', 'log_time,gravity,temp\n2024/12/31 00:11:16Z,1.05,20'],
    ['the header', 'Date (UTC),SG\n2024-12-31 00:11:16,1.05'],
  ])('applies UTC stated in %s', (_source, text) => {
    expect(parseReadingsCsv(text).readings[0].takenAt).toBe('2024-12-31T00:11:16.000Z');
  });

  test.each(['Brix', 'Gravity (°Bx)'])('converts a %s column to SG', header => {
    const { readings } = parseLines([`Date,${header}`, '2025-09-14,22']);
    expect(readings[0].sg).toBeCloseTo(1.092, 3);
  });

  test('converts TA from percent to g/L', () => {
    expect(parseLines(['Date,TA (%)', '2025-09-14,0.65']).labTests[0].taGL).toBeCloseTo(6.5);
  });

  test('lists the columns that it does not import', () => {
    expect(parseLines(['Date,SG,Battery,', '2025-09-14,1.09,3.9,']).unusedHeaders).toEqual([
      'Battery',
    ]);
  });

  test('keeps quoted line breaks across chunk boundaries', () => {
    const note = 'line\n'.repeat(100).trim();
    const rows = Array.from({ length: 300 }, (_, index) => `${45000 + index},1.05,"${note}"`);
    const { readings } = parseLines(['Date,SG,Note', ...rows]);
    expect(readings.map(reading => reading.note)).toEqual(Array(300).fill(note));
  });
});

describe('records', () => {
  test('a newest-first log is returned oldest first, also within a day', () => {
    const { readings } = parseLines([
      'Date,SG',
      '2025-09-15,1.07',
      '2025-09-15,1.08',
      '2025-09-14,1.09',
    ]);
    expect(readings.map(reading => reading.sg)).toEqual([1.09, 1.08, 1.07]);
  });

  test('a log in mixed order is sorted by time', () => {
    const { readings } = parseLines([
      'Date,SG',
      '2025-09-15,1.08',
      '2025-09-14,1.09',
      '2025-09-16,1.07',
    ]);
    expect(readings.map(reading => reading.sg)).toEqual([1.09, 1.08, 1.07]);
  });

  test('a row with pH but no gravity is a lab test', () => {
    expect(parseLines(['Date,SG,pH', '2025-09-14,-,3.4'])).toMatchObject({
      readings: [],
      labTests: [{ testedAt: getLocalTime(9, 14), ph: 3.4, taGL: null }],
    });
  });

  test('free SO2 beside a gravity is a separate lab test', () => {
    expect(parseLines(['Date,SG,Free SO₂ (ppm)', '2025-09-14,0.995,30'])).toMatchObject({
      readings: [{ sg: 0.995 }],
      labTests: [{ freeSo2MgL: 30 }],
    });
  });
});

describe('issues', () => {
  test.each([
    ['2025-09-15,1.255', 'gravityOutOfRange', '1.255'],
    ['2025-09-15,#DIV/0!', 'invalidGravity', '#DIV/0!'],
    ['2025-09-15,', 'noMeasurement', ''],
    ['2025-09-15,1,080', 'extraCells', ''],
    ['2025-09-14,1.090', 'repeatedRow', ''],
    ['2025-09-31,1.080', 'invalidDate', '2025-09-31'],
    ['2025-12-01,1.080', 'futureDate', '2025-12-01'],
  ])('the row %s is skipped as %s', (row, reason, text) => {
    const result = parseLines(['Date,SG', '2025-09-14,1.090', '', row], {
      now: new Date(2025, 10, 1),
    });
    expect(result).toMatchObject({
      readings: [{ sg: 1.09 }],
      skippedRows: [{ rowNumber: 4, reason, text }],
    });
  });

  test('an invalid pH is reported and its reading is kept', () => {
    expect(parseLines(['Date,SG,pH', '2025-09-14,1.09,34'])).toMatchObject({
      readings: [{ sg: 1.09, ph: null }],
      ignoredValues: [{ rowNumber: 2, reason: 'ph', text: '34' }],
    });
  });

  test('a TA of 0.65 without a unit is reported instead of stored as g/L', () => {
    expect(parseLines(['Date,SG,TA', '2025-09-14,1.09,0.65'])).toMatchObject({
      readings: [{ taGL: null }],
      ignoredValues: [{ reason: 'taUnit' }],
    });
  });

  test('a UTF-16 file has no header', () => {
    const text = Buffer.from('Date\tSG\n2025-09-14\t1.09', 'utf16le').toString('utf8');
    expect(parseReadingsCsv(text).failure).toEqual({ reason: 'noHeader' });
  });

  test('a temperature of 999 is no temperature', () => {
    expect(parseLines(['Date,SG,Temp', '2025-09-14,1.09,999'])).toMatchObject({
      readings: [{ tempC: null }],
      ignoredValues: [],
      questions: [],
    });
  });

  test.each(['', 'Dear diary', 'Date,Weight\n2025-09-14,3'])('the text %j has no header', text => {
    expect(parseReadingsCsv(text).failure).toEqual({ reason: 'noHeader' });
  });

  test('an unclosed quote fails with its row number', () => {
    const result = parseLines(['Date,SG,Note', '2025-09-14,1.09,"open', '2025-09-15,1.08,']);
    expect(result).toMatchObject({
      failure: { reason: 'invalidQuotes', rowNumber: 2 },
      readings: [],
    });
  });

  test('arbitrary cells never produce an SG outside the range', () => {
    const cell = fc.oneof(fc.string(), fc.double().map(String));
    fc.assert(
      fc.property(cell, cell, (gravityText, brixText) => {
        const { readings } = parseLines([
          'Date\tSG\tBrix',
          `2025-09-14\t${gravityText}\t${brixText}`,
        ]);
        expect(readings.filter(({ sg }) => !(sg >= 0.98 && sg <= 1.2))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('date order', () => {
  const ambiguousLines = ['Date,SG', '10/03/2025,1.087'];

  test('one unambiguous date decides the whole file', () => {
    const { readings, questions } = parseLines([...ambiguousLines, '12/31/2024,1.001']);
    expect(readings[1].takenAt).toBe(getLocalTime(10, 3));
    expect(questions).toEqual([]);
  });

  test('ambiguous dates give a question and no readings', () => {
    expect(parseLines(ambiguousLines)).toMatchObject({
      readings: [],
      questions: [
        {
          kind: 'dateOrder',
          answer: null,
          exampleDates: { dayFirst: '2025-03-10', monthFirst: '2025-10-03' },
        },
      ],
    });
  });

  test('the answer is applied', () => {
    const { readings } = parseLines(ambiguousLines, { dateOrder: 'dayFirst' });
    expect(readings[0].takenAt).toBe(getLocalTime(3, 10));
  });

  test('dates that prove both orders give a question', () => {
    const { questions } = parseLines(['Date,SG', '13/01/2025,1.09', '01/14/2025,1.08']);
    expect(questions).toMatchObject([{ kind: 'dateOrder', answer: null }]);
  });
});

describe('dates without a year', () => {
  const now = new Date(2026, 1, 1);

  test.each(['14-Sep', 'September 14th', '9/14'])("%s takes the batch's year", text => {
    const { readings } = parseLines(['Date,SG', `${text},1.09`], { startDate: '2025-09-14', now });
    expect(readings[0].takenAt).toBe(getLocalTime(9, 14));
  });

  test.each([
    ['twice', '2024-09-01'],
    ['never', '2025-10-01'],
  ])('a date that occurs %s since the start is skipped', (_frequency, startDate) => {
    const { skippedRows } = parseLines(['Date,SG', '14-Sep,1.09'], { startDate, now });
    expect(skippedRows).toMatchObject([{ reason: 'unknownYear' }]);
  });
});

describe('temperature unit', () => {
  function parseTemperatures(values, options?) {
    const rows = values.map((value, index) => `2025-09-1${index},1.05,${value}`);
    return parseLines(['Date,SG,Temp', ...rows], options);
  }

  test.each([
    [[18, 33], 'C'],
    [[45, 68], 'F'],
    [[36, 41], null],
    [[20, 68], null],
  ])('the values %j preset the answer %s', (values, answer) => {
    expect(parseTemperatures(values).questions).toMatchObject([{ kind: 'tempUnit', answer }]);
  });

  test('the answer is applied', () => {
    expect(parseTemperatures([41], { tempUnit: 'F' }).readings[0].tempC).toBe(5);
  });
});

describe('Brix instrument', () => {
  const fallingLines = ['Date,Brix', '2025-09-14,24', '2025-09-24,8'];

  test('falling Brix gives a question', () => {
    expect(parseLines(fallingLines).questions).toEqual([{ kind: 'brixInstrument', answer: null }]);
  });

  test('negative Brix presets the hydrometer', () => {
    expect(parseLines([...fallingLines, '2025-09-30,-1.3']).questions[0].answer).toBe('hydrometer');
  });

  test('refractometer Brix is corrected for alcohol', () => {
    const { readings } = parseLines(fallingLines, { brixInstrument: 'refractometer' });
    expect(readings[1]).toMatchObject({ sg: expect.closeTo(0.991, 3), measuredBrix: 8 });
  });

  test.each(['Refractometer (SG)', 'SG (refractometer)'])('a %s column is corrected', header => {
    const { readings } = parseLines([`Date,${header}`, '2025-09-14,1.101', '2025-09-24,1.032']);
    expect(readings.map(({ sg }) => sg)).toEqual([
      expect.closeTo(1.101, 3),
      expect.closeTo(0.991, 3),
    ]);
  });

  test("the correction starts from the batch's original reading", () => {
    const original = buildReading({ takenAt: getLocalTime(9, 14), sg: 1.1011 });
    const { readings } = parseLines(['Date,Refractometer', '2025-09-24,8'], {
      history: { readings: [original], additions: [] },
    });
    expect(readings[0].sg).toBeCloseTo(0.991, 3);
  });

  test('refractometer Brix after added sugar is skipped', () => {
    const sugar = buildAddition({ category: 'sugar', addedAt: getLocalTime(9, 20) });
    const { skippedRows } = parseLines(fallingLines, {
      brixInstrument: 'refractometer',
      history: { readings: [], additions: [sugar] },
    });
    expect(skippedRows).toEqual([{ rowNumber: 3, reason: 'uncorrectable', text: '8' }]);
  });
});
