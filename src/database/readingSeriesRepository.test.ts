import { BATCH_ID, buildBatch, buildReadings } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { buildNoisyLog } from '../../test/noisyLog';
import { loadReadingSeries } from './readingSeriesRepository';

const DAILY_SG = [1.09, 1.07, 1.05, 1.03, 1.01, 1];

async function loadSeries(readings) {
  const { database } = await createTestServices({ records: { batches: [buildBatch()], readings } });
  return (await loadReadingSeries(database, [BATCH_ID])).get(BATCH_ID);
}

test('a short series is complete and ordered by time', async () => {
  const readings = buildReadings([0, 0.995], [10, 1.09]);
  expect(await loadSeries(readings)).toEqual({
    readingCount: 2,
    readings: [readings[1], readings[0]],
  });
});

test('readings with equal times keep their insertion order', async () => {
  const readings = buildReadings([0, 1.05], [0, 1.01]);
  expect((await loadSeries(readings)).readings).toEqual(readings);
});

test('a dense log is reduced to at most four readings a day', async () => {
  const series = await loadSeries(buildNoisyLog(DAILY_SG));
  expect(series.readingCount).toBe(481);
  expect(series.readings.length).toBeLessThanOrEqual(4 * DAILY_SG.length);
});

test('a reduced log keeps its ends, its extremes and its pH measurements', async () => {
  const readings = buildNoisyLog(DAILY_SG);
  readings[200].sg = 1.2;
  readings[210].sg = 0.98;
  readings[220].ph = 3.4;
  const expectedReadings = [0, 200, 210, 220, 480].map(index => readings[index]);
  expect((await loadSeries(readings)).readings).toEqual(expect.arrayContaining(expectedReadings));
});
