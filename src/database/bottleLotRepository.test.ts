import { buildBatch, buildBottleLot } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { decrementCountLeft, getStockSummary, incrementCountLeft } from './bottleLotRepository';

async function createDatabaseWithLot(countLeft) {
  const lot = buildBottleLot({ id: 'lot', countStart: 30, countLeft });
  const { database } = await createTestServices({
    records: { batches: [buildBatch()], bottleLots: [lot] },
  });
  return database;
}

test('concurrent decrements stop at 0', async () => {
  const database = await createDatabaseWithLot(3);

  const results = await Promise.all(
    Array.from({ length: 5 }, () => decrementCountLeft(database, 'lot')),
  );

  expect(results).toEqual([true, true, true, false, false]);
  expect(await getStockSummary(database)).toEqual({ bottleCount: 0, lotCount: 0 });
});

test('an increment stops at countStart', async () => {
  const database = await createDatabaseWithLot(30);

  await incrementCountLeft(database, 'lot');

  expect(await getStockSummary(database)).toEqual({ bottleCount: 30, lotCount: 1 });
});
