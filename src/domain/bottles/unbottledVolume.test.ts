import {
  buildBatch,
  buildBottleLot,
  buildHistory,
  buildOperation,
  getDaysAgo,
} from '../../../test/factories';
import { calculateUnbottledVolumeL } from './unbottledVolume';

const LOT_OF_9_LITRES = buildBottleLot({ bottledAt: getDaysAgo(3), countStart: 12, countLeft: 2 });

function buildRackedHistory(dayCount, volumeAfterL) {
  return buildHistory({
    operations: [buildOperation({ performedAt: getDaysAgo(dayCount), volumeAfterL })],
  });
}

test('subtracts the filled bottles from the volume after racking', () => {
  expect(calculateUnbottledVolumeL(buildRackedHistory(5, 21), [LOT_OF_9_LITRES])).toBe(12);
});

test('does not subtract a lot that precedes the recorded volume', () => {
  expect(calculateUnbottledVolumeL(buildRackedHistory(1, 11), [LOT_OF_9_LITRES])).toBe(11);
});

test('is never negative', () => {
  expect(calculateUnbottledVolumeL(buildRackedHistory(5, 4), [LOT_OF_9_LITRES])).toBe(0);
});

test('is null for a batch without a volume', () => {
  expect(
    calculateUnbottledVolumeL(buildHistory({ batch: buildBatch({ volume: 0 }) }), []),
  ).toBeNull();
});
