import dayjs from 'dayjs';
import { convertToLocalDate } from '../../../src/domain/dates';
import { batchSchema, type Batch } from '../../../src/domain/records/batch';
import { getDaysAgo } from './sampleTime';

/** Days from each sample batch's start to today, by batch id. */
export const BATCH_AGES = {
  merlot: 9,
  mead: 84,
  elderflower: 212,
  rose: 400,
  zinfandel: 470,
  blackberry: 860,
};
export type SampleBatchId = keyof typeof BATCH_AGES;

function createBatch(
  id: SampleBatchId,
  details: Partial<Batch>,
  finishedAfterDayCount?: number,
): Batch {
  const startedAt = getDaysAgo(BATCH_AGES[id]);
  return batchSchema.parse({
    id,
    startDate: convertToLocalDate(startedAt),
    volumeUnit: 'L',
    status: finishedAfterDayCount ? 'finished' : 'active',
    finishedAt:
      finishedAfterDayCount &&
      convertToLocalDate(getDaysAgo(BATCH_AGES[id] - finishedAfterDayCount)),
    createdAt: startedAt,
    updatedAt: startedAt,
    ...details,
  });
}

function getVintage(id: SampleBatchId): number {
  return dayjs(getDaysAgo(BATCH_AGES[id])).year();
}

export const sampleBatches: Batch[] = [
  createBatch('merlot', {
    name: 'Backyard Merlot',
    style: 'red',
    base: 'Merlot',
    volume: 23,
    yeast: 'Lalvin RC212',
    notes: '36 kg from the south fence. Destemmed by hand, one night of cold soak.',
  }),
  createBatch('mead', {
    name: 'Orange Blossom Mead',
    style: 'mead',
    base: 'Orange blossom honey',
    volume: 11,
    yeast: 'Lalvin 71B',
  }),
  createBatch(
    'elderflower',
    {
      name: `Elderflower ${getVintage('elderflower')}`,
      style: 'white',
      base: 'Elderflowers',
      volume: 4.5,
      yeast: 'Lalvin EC-1118',
    },
    110,
  ),
  createBatch(
    'rose',
    {
      name: 'Garden Rosé',
      style: 'rosé',
      base: 'Grenache',
      volume: 23,
      yeast: 'Lalvin QA23',
      notes: 'Six hours on the skins.',
    },
    190,
  ),
  createBatch(
    'zinfandel',
    {
      name: 'Old Vine Zinfandel',
      style: 'red',
      base: 'Zinfandel',
      volume: 25,
      yeast: 'Lalvin BM 4x4',
    },
    280,
  ),
  createBatch(
    'blackberry',
    {
      name: `Blackberry ${getVintage('blackberry')}`,
      style: 'fruit',
      base: 'Wild blackberries',
      volume: 9,
      yeast: 'Lalvin 71B',
    },
    190,
  ),
];
