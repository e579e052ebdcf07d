import fc from 'fast-check';
import * as ranges from '../../src/domain/ranges';
import { ADDITION_CATEGORIES, ADDITION_UNITS } from '../../src/domain/records/addition';
import { BATCH_STATUSES, WINE_STYLES } from '../../src/domain/records/batch';
import { OPERATION_KINDS } from '../../src/domain/records/cellarOperation';
import { INSTRUMENTS } from '../../src/domain/records/reading';
import { TASK_SOURCES } from '../../src/domain/records/task';
import { VOLUME_UNITS } from '../../src/domain/units';

const SYNTAX_FRAGMENTS = [
  '"base64":"',
  '"base64',
  '\\',
  '"',
  "'",
  '\n',
  '}]',
  '\u2028',
  '\ufffd',
  'null',
  '1',
];

const character = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 });
const textUnit = fc.oneof(character, fc.constantFrom(...SYNTAX_FRAGMENTS));
const text = fc.string({ unit: textUnit, maxLength: 8 });
const requiredText = fc.string({ unit: textUnit, minLength: 1, maxLength: 4 });
const optionalText = fc.option(text);
const dateTime = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const localDate = dateTime.map(isoText => isoText.slice(0, 10));
const fileName = fc.uuid().map(id => `${id}.jpg`);

/** Divides an integer, so that most values need all 17 significant digits. */
function createNumber({ min, max }) {
  const STEP_COUNT = 999_983;
  return fc.nat(STEP_COUNT).map(step => Math.min(max, min + ((max - min) * step) / STEP_COUNT));
}

function createList(fields, constraints = {}) {
  return fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true }), {
    selector: record => record.id,
    maxLength: 4,
    ...constraints,
  });
}

const batchList = createList(
  {
    name: requiredText,
    style: fc.constantFrom(...WINE_STYLES),
    base: text,
    startDate: localDate,
    volume: createNumber(ranges.VOLUME_RANGE),
    volumeUnit: fc.constantFrom(...VOLUME_UNITS),
    yeast: optionalText,
    notes: optionalText,
    status: fc.constantFrom(...BATCH_STATUSES),
    finishedAt: fc.option(localDate),
    createdAt: dateTime,
    updatedAt: dateTime,
  },
  { minLength: 1 },
);

/** Generates valid records of all ten types. `notificationId` is null, as after a restore. */
export const journalArbitrary = batchList.chain(batches => {
  const batchId = fc.constantFrom(...batches.map(batch => batch.id));
  const ph = createNumber(ranges.PH_RANGE);
  const taGL = fc.option(createNumber(ranges.TA_GL_RANGE));
  const labelList = createList(
    {
      batchId,
      template: text,
      title: text,
      vintage: fc.option(fc.integer({ min: 1900, max: 2100 })),
      styleText: text,
      abvText: text,
      freeText: text,
      bgColor: text,
      textColor: text,
      font: text,
      textScale: createNumber({ min: 0.5, max: 2 }),
      imageFile: fc.option(fileName),
      updatedAt: dateTime,
    },
    { selector: label => label.batchId },
  );

  return fc.record({
    batches: fc.constant(batches),
    readings: createList({
      batchId,
      takenAt: dateTime,
      sg: createNumber(ranges.SG_RANGE),
      tempC: fc.option(createNumber(ranges.TEMPERATURE_C_RANGE)),
      ph: fc.option(ph),
      taGL,
      note: optionalText,
      instrument: fc.option(fc.constantFrom(...INSTRUMENTS)),
      measuredBrix: fc.option(createNumber(ranges.BRIX_RANGE)),
    }),
    additions: createList({
      batchId,
      addedAt: dateTime,
      ingredient: requiredText,
      amount: createNumber(ranges.AMOUNT_RANGE),
      unit: fc.constantFrom(...ADDITION_UNITS),
      note: optionalText,
      category: fc.option(fc.constantFrom(...ADDITION_CATEGORIES)),
      abvPercent: fc.option(createNumber(ranges.SPIRIT_ABV_RANGE)),
    }),
    tastingNotes: createList({
      batchId,
      tastedAt: dateTime,
      appearance: optionalText,
      aroma: optionalText,
      palate: optionalText,
      score: fc.option(fc.integer(ranges.SCORE_RANGE)),
      notes: optionalText,
    }),
    photos: createList({ batchId, fileName, caption: optionalText, takenAt: dateTime }),
    tasks: createList({
      batchId: fc.option(batchId),
      title: requiredText,
      dueAt: dateTime,
      remind: fc.boolean(),
      notificationId: fc.constant(null),
      done: fc.boolean(),
      doneAt: fc.option(dateTime),
      source: fc.constantFrom(...TASK_SOURCES),
      suggestionKey: optionalText,
      repeatIntervalDays: fc.option(fc.integer(ranges.REPEAT_INTERVAL_DAYS_RANGE)),
    }),
    bottleLots: createList({
      batchId,
      bottledAt: dateTime,
      sizeMl: fc.integer(ranges.BOTTLE_SIZE_ML_RANGE),
      countStart: fc.integer(ranges.BOTTLE_COUNT_RANGE),
      countLeft: fc.nat(100),
    }),
    labelSettings: labelList.map(labels =>
      labels.map(label => ({ ...label, id: `label-${label.batchId}` })),
    ),
    cellarOperations: createList({
      batchId,
      performedAt: dateTime,
      kind: fc.constantFrom(...OPERATION_KINDS),
      volumeAfterL: fc.option(createNumber(ranges.VOLUME_RANGE)),
      note: optionalText,
    }),
    labTests: createList({
      batchId,
      testedAt: dateTime,
      ph,
      taGL,
      freeSo2MgL: fc.option(createNumber(ranges.FREE_SO2_MGL_RANGE)),
      note: optionalText,
    }),
  });
});
