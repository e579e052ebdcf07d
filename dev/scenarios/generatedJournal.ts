import { convertToLocalDate, MS_PER_DAY } from '../../src/domain/dates';
import { roundToDigits } from '../../src/domain/numbers';
import { WINE_STYLES, type Batch } from '../../src/domain/records/batch';
import type { JournalRecords } from '../../src/domain/records/journalRecords';
import type { Reading } from '../../src/domain/records/reading';

export interface JournalSize {
  batchCount: number;
  readingCount: number;
  photoCount: number;
  /** Above 0, adds one active batch with this many readings, 15 minutes apart. */
  denseReadingCount: number;
}

export const TYPICAL_SIZE: JournalSize = {
  batchCount: 50,
  readingCount: 2000,
  photoCount: 100,
  denseReadingCount: 0,
};
export const LARGE_SIZE: JournalSize = {
  batchCount: 500,
  readingCount: 20_000,
  photoCount: 1000,
  denseReadingCount: 10_000,
};

export const DENSE_BATCH_NAME = 'Logged Mead';

const BASES = ['Merlot', 'Riesling', 'Grenache', 'Damson', 'Wildflower', 'Rhubarb'];
const ACTIVE_FRACTION = 0.1;
const DAYS_BETWEEN_BATCHES = 12;
const DENSE_INTERVAL_MS = 15 * 60_000;

type Random = () => number;

/** A linear congruential generator with values in [0, 1). */
function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Generates a reproducible journal. It names photo files but does not write them. */
export function generateJournal({
  now,
  seed,
  ...size
}: JournalSize & { now: Date; seed: number }): JournalRecords {
  const random = createRandom(seed);
  const records: JournalRecords = {
    batches: [],
    readings: [],
    additions: [],
    tastingNotes: [],
    photos: [],
    tasks: [],
    bottleLots: [],
    labelSettings: [],
    cellarOperations: [],
    labTests: [],
  };
  const readingsPerBatch = Math.round(size.readingCount / size.batchCount);

  for (let index = 0; index < size.batchCount; index += 1) {
    const startMs =
      now.getTime() - (readingsPerBatch + 3 + index * DAYS_BETWEEN_BATCHES) * MS_PER_DAY;
    const batch = createBatch(index, startMs, index < size.batchCount * ACTIVE_FRACTION);
    records.batches.push(batch);
    records.readings.push(
      ...createReadings(batch.id, startMs, readingsPerBatch, MS_PER_DAY, random),
    );
    addEntries(records, batch, now, random);
  }

  for (let index = 0; index < size.photoCount; index += 1) {
    const batch = records.batches[index % size.batchCount];
    if (!batch) break;
    records.photos.push({
      id: `photo-${index}`,
      batchId: batch.id,
      fileName: `photo-${index}.jpg`,
      caption: null,
      takenAt: batch.createdAt,
    });
  }

  if (size.denseReadingCount > 0) {
    const startMs = now.getTime() - size.denseReadingCount * DENSE_INTERVAL_MS;
    const batch: Batch = {
      ...createBatch(size.batchCount, startMs, true),
      name: DENSE_BATCH_NAME,
      style: 'mead',
    };
    records.batches.push(batch);
    records.readings = records.readings.concat(
      createReadings(batch.id, startMs, size.denseReadingCount, DENSE_INTERVAL_MS, random),
    );
  }
  return records;
}

function createBatch(index: number, startMs: number, isActive: boolean): Batch {
  const createdAt = new Date(startMs).toISOString();
  const base = BASES[index % BASES.length] ?? '';
  return {
    id: `batch-${index}`,
    name: `${base} No. ${index + 1}`,
    style: WINE_STYLES[index % WINE_STYLES.length] ?? 'other',
    base,
    startDate: convertToLocalDate(createdAt),
    volume: 23,
    volumeUnit: 'L',
    yeast: 'Lalvin EC-1118',
    notes: null,
    status: isActive ? 'active' : 'finished',
    finishedAt: isActive ? null : convertToLocalDate(new Date(startMs + 60 * MS_PER_DAY)),
    createdAt,
    updatedAt: createdAt,
  };
}

/** Follows a logistic fermentation curve, with measurement noise. */
function createReadings(
  batchId: string,
  startMs: number,
  count: number,
  intervalMs: number,
  random: Random,
): Reading[] {
  const gravitySpan = 0.085 + random() * 0.025;
  return Array.from({ length: count }, (_, index) => ({
    id: `${batchId}-reading-${index}`,
    batchId,
    takenAt: new Date(startMs + index * intervalMs).toISOString(),
    sg: roundToDigits(
      0.994 + gravitySpan / (1 + Math.exp((index / count - 0.25) * 16)) + random() * 0.001,
      3,
    ),
    tempC: roundToDigits(20 + 3 * Math.sin((index / count) * 9) + random() * 0.3, 1),
    ph: null,
    taGL: null,
    note: null,
    instrument: null,
    measuredBrix: null,
  }));
}

function addEntries(records: JournalRecords, batch: Batch, now: Date, random: Random): void {
  const batchId = batch.id;
  const getTimeOnDay = (day: number): string =>
    new Date(Date.parse(batch.createdAt) + day * MS_PER_DAY).toISOString();

  for (const day of [1, 3, 6]) {
    records.additions.push({
      id: `${batchId}-addition-${day}`,
      batchId,
      addedAt: getTimeOnDay(day),
      ingredient: 'Yeast nutrient',
      amount: 6,
      unit: 'g',
      note: null,
      category: 'nutrient',
      abvPercent: null,
    });
  }
  for (const day of [7, 14, 21, 28]) {
    const isPending = batch.status === 'active' && day === 28;
    records.tasks.push({
      id: `${batchId}-task-${day}`,
      batchId,
      title: 'Check the airlock',
      dueAt: isPending
        ? new Date(now.getTime() + random() * 30 * MS_PER_DAY).toISOString()
        : getTimeOnDay(day),
      remind: false,
      notificationId: null,
      done: !isPending,
      doneAt: isPending ? null : getTimeOnDay(day),
      source: 'user',
      suggestionKey: null,
      repeatIntervalDays: null,
    });
  }
  records.cellarOperations.push({
    id: `${batchId}-racking`,
    batchId,
    performedAt: getTimeOnDay(30),
    kind: 'racking',
    volumeAfterL: 21.5,
    note: null,
  });

  if (batch.status === 'active') return;
  records.bottleLots.push({
    id: `${batchId}-lot`,
    batchId,
    bottledAt: getTimeOnDay(60),
    sizeMl: 750,
    countStart: 28,
    countLeft: Math.floor(random() * 29),
  });
  records.tastingNotes.push({
    id: `${batchId}-tasting`,
    batchId,
    tastedAt: getTimeOnDay(60),
    appearance: null,
    aroma: 'Fresh fruit',
    palate: 'Dry',
    score: 4,
    notes: null,
  });
}
