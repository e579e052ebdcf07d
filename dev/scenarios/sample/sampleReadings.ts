import { labTestSchema, type LabTest } from '../../../src/domain/records/labTest';
import { readingSchema, type Reading } from '../../../src/domain/records/reading';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';

type ReadingRow = [day: number, sg: number, tempC: number, extras?: Partial<Reading>];

function createReadings(batchId: SampleBatchId, rows: ReadingRow[]): Reading[] {
  return rows.map(([day, sg, tempC, extras]) =>
    readingSchema.parse({
      id: `${batchId}-reading-${day}`,
      batchId,
      takenAt: getDaysAgo(BATCH_AGES[batchId] - day, 8, (day * 17) % 60),
      sg,
      tempC,
      ...extras,
    }),
  );
}

export const sampleReadings: Reading[] = [
  ...createReadings('merlot', [
    [0, 1.094, 18, { ph: 3.45, taGL: 6.4 }],
    [1, 1.092, 21],
    [2, 1.083, 25],
    [3, 1.07, 28, { ph: 3.48 }],
    [4, 1.057, 27],
    [5, 1.046, 26, { note: 'Cap is sinking' }],
    [6, 1.038, 24, { ph: 3.52 }],
  ]),
  ...createReadings('mead', [
    [0, 1.098, 20, { ph: 3.8 }],
    [3, 1.085, 21],
    [7, 1.056, 21],
    [12, 1.027, 20],
    [20, 1.007, 19],
    [34, 1.002, 18],
    [76, 0.999, 17],
    [80, 0.998, 17, { ph: 3.4, note: 'Clearing well' }],
  ]),
  ...createReadings('elderflower', [
    [0, 1.082, 20],
    [4, 1.058, 21],
    [9, 1.02, 21],
    [18, 0.998, 20],
    [60, 0.994, 18],
    [95, 0.994, 17],
    [104, 1.006, 17, { note: 'After sweetening' }],
  ]),
  ...createReadings('rose', [
    [0, 1.086, 16, { ph: 3.25, taGL: 7 }],
    [4, 1.066, 16],
    [9, 1.03, 17],
    [16, 1.001, 17],
    [30, 0.993, 15],
    [180, 0.993, 14],
  ]),
  ...createReadings('zinfandel', [
    [0, 1.102, 19, { ph: 3.6 }],
    [2, 1.09, 24],
    [4, 1.058, 29],
    [6, 1.028, 28],
    [9, 1.004, 24],
    [14, 0.995, 21],
    [40, 0.994, 18],
    [270, 0.994, 15],
  ]),
  ...createReadings('blackberry', [
    [0, 1.09, 21],
    [3, 1.064, 23],
    [7, 1.018, 23],
    [14, 0.997, 21],
    [45, 0.995, 18],
    [180, 0.995, 16],
  ]),
];

export const sampleLabTests: LabTest[] = [
  { id: 'mead-lab', batchId: 'mead', testedAt: getDaysAgo(12), ph: 3.4, taGL: 5.2, freeSo2MgL: 14 },
  {
    id: 'zinfandel-lab',
    batchId: 'zinfandel',
    testedAt: getDaysAgo(200),
    ph: 3.62,
    freeSo2MgL: 31,
  },
].map(labTest => labTestSchema.parse(labTest));
