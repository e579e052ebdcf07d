import {
  BATCH_ID,
  buildBatch,
  buildReading,
  buildReadings,
  getDaysAgo,
} from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { findReading, listCorrectionReadings } from '../database/readingRepository';
import { calculateRefractometerSg } from '../domain/history/refractometer';
import { removeReading, saveReading } from './readings';

const [JUICE, MUST, FERMENTING] = buildReadings([9, 1.07], [8, 1.1], [7, 1.08]);
const REFRACTOMETER_READING = buildReading({
  takenAt: getDaysAgo(1),
  sg: calculateRefractometerSg(10, MUST),
  instrument: 'refractometer',
  measuredBrix: 10,
});

async function createDatabase() {
  const readings = [JUICE, MUST, FERMENTING, REFRACTOMETER_READING];
  const { database } = await createTestServices({ records: { batches: [buildBatch()], readings } });
  return database;
}

test('a correction loads no reading that is lower than an earlier one', async () => {
  expect(await listCorrectionReadings(await createDatabase(), BATCH_ID)).toEqual([
    JUICE,
    MUST,
    REFRACTOMETER_READING,
  ]);
});

test('editing the original reading recalculates a refractometer reading', async () => {
  const database = await createDatabase();
  const editedMust = { ...MUST, sg: 1.09 };
  await saveReading(database, editedMust);
  expect(await findReading(database, REFRACTOMETER_READING.id)).toMatchObject({
    sg: calculateRefractometerSg(10, editedMust),
  });
});

test('after the original reading is deleted, the next highest is the original', async () => {
  const database = await createDatabase();
  await removeReading(database, MUST);
  expect(await findReading(database, REFRACTOMETER_READING.id)).toMatchObject({
    sg: calculateRefractometerSg(10, FERMENTING),
  });
});
