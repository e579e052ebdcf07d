import type { BottleLot } from '../../../src/domain/records/bottleLot';
import type { JournalRecords } from '../../../src/domain/records/journalRecords';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';

function createLot(
  batchId: SampleBatchId,
  bottledAfterDayCount: number,
  stock: Pick<BottleLot, 'sizeMl' | 'countStart' | 'countLeft'>,
): BottleLot {
  const bottledAt = getDaysAgo(BATCH_AGES[batchId] - bottledAfterDayCount);
  return { id: `${batchId}-lot`, batchId, bottledAt, ...stock };
}

export const sampleLots: Partial<JournalRecords> = {
  bottleLots: [
    createLot('zinfandel', 280, { sizeMl: 750, countStart: 30, countLeft: 26 }),
    createLot('rose', 190, { sizeMl: 750, countStart: 28, countLeft: 20 }),
    createLot('blackberry', 190, { sizeMl: 375, countStart: 24, countLeft: 12 }),
    createLot('elderflower', 110, { sizeMl: 750, countStart: 6, countLeft: 0 }),
  ],
};
