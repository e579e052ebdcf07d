import dayjs from 'dayjs';
import { convertToLocalDate } from '../src/domain/dates';

/** The fake clock's initial time: noon on 15 October 2026, local time. */
export const NOW = new Date(2026, 9, 15, 12).toISOString();

/** The id that `buildBatch` and every entry factory use by default. */
export const BATCH_ID = 'batch-1';

let idCount = 0;

function createId(prefix) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Returns the ISO datetime at `hour`, local time, `dayCount` days before NOW. */
export function getDaysAgo(dayCount, hour = 9) {
  return dayjs(NOW).subtract(dayCount, 'day').hour(hour).toISOString();
}

export function buildBatch(overrides = {}) {
  return {
    id: BATCH_ID,
    name: 'Backyard Merlot',
    style: 'red',
    base: 'Merlot',
    startDate: convertToLocalDate(getDaysAgo(10)),
    volume: 23,
    volumeUnit: 'L',
    yeast: null,
    notes: null,
    status: 'active',
    finishedAt: null,
    createdAt: getDaysAgo(10),
    updatedAt: getDaysAgo(10),
    ...overrides,
  };
}

export function buildReading(overrides = {}) {
  return {
    id: createId('reading'),
    batchId: BATCH_ID,
    takenAt: getDaysAgo(0),
    sg: 1.09,
    tempC: null,
    ph: null,
    taGL: null,
    note: null,
    instrument: null,
    measuredBrix: null,
    ...overrides,
  };
}

/** Builds readings from `[daysAgo, sg]` pairs. */
export function buildReadings(...pairs) {
  return pairs.map(([dayCount, sg]) => buildReading({ takenAt: getDaysAgo(dayCount), sg }));
}

export function buildAddition(overrides = {}) {
  return {
    id: createId('addition'),
    batchId: BATCH_ID,
    addedAt: getDaysAgo(0),
    ingredient: 'Yeast nutrient',
    amount: 5,
    unit: 'g',
    note: null,
    category: null,
    abvPercent: null,
    ...overrides,
  };
}

export function buildTastingNote(overrides = {}) {
  return {
    id: createId('tasting'),
    batchId: BATCH_ID,
    tastedAt: getDaysAgo(0),
    appearance: null,
    aroma: null,
    palate: null,
    score: 4,
    notes: null,
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  const id = createId('photo');
  return {
    id,
    batchId: BATCH_ID,
    fileName: `${id}.jpg`,
    caption: null,
    takenAt: getDaysAgo(0),
    ...overrides,
  };
}

export function buildTask(overrides = {}) {
  return {
    id: createId('task'),
    batchId: BATCH_ID,
    title: 'Press the skins',
    dueAt: getDaysAgo(-1),
    remind: false,
    notificationId: null,
    done: false,
    doneAt: null,
    source: 'user',
    suggestionKey: null,
    repeatIntervalDays: null,
    ...overrides,
  };
}

export function buildBottleLot(overrides = {}) {
  return {
    id: createId('lot'),
    batchId: BATCH_ID,
    bottledAt: getDaysAgo(0),
    sizeMl: 750,
    countStart: 30,
    countLeft: 30,
    ...overrides,
  };
}

export function buildLabelSettings(overrides = {}) {
  return {
    id: createId('label'),
    batchId: BATCH_ID,
    template: 'estate',
    title: 'Backyard Merlot',
    vintage: 2026,
    styleText: 'Red wine',
    abvText: '12.5%',
    freeText: '',
    bgColor: '#F4ECDD',
    textColor: '#5A1F33',
    font: 'playfairDisplay',
    textScale: 1,
    imageFile: null,
    updatedAt: getDaysAgo(0),
    ...overrides,
  };
}

export function buildOperation(overrides = {}) {
  return {
    id: createId('operation'),
    batchId: BATCH_ID,
    performedAt: getDaysAgo(0),
    kind: 'racking',
    volumeAfterL: null,
    note: null,
    ...overrides,
  };
}

export function buildLabTest(overrides = {}) {
  return {
    id: createId('lab'),
    batchId: BATCH_ID,
    testedAt: getDaysAgo(0),
    ph: 3.4,
    taGL: null,
    freeSo2MgL: null,
    note: null,
    ...overrides,
  };
}

export function buildHistory(overrides = {}) {
  return {
    batch: buildBatch(),
    readings: [],
    readingCount: overrides.readings?.length ?? 0,
    additions: [],
    operations: [],
    labTests: [],
    lotCount: 0,
    ...overrides,
  };
}
