import { buildBatch, buildReading } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { insertBatch } from './batchRepository';
import { upsertReading } from './readingRepository';
import { batches } from './schema';

test('a rollback does not erase a concurrent write', async () => {
  const { database } = await createTestServices();

  await Promise.allSettled([
    database.transaction(async transaction => {
      await insertBatch(transaction, buildBatch({ id: 'aborted' }));
      throw new Error('Deliberate abort');
    }),
    insertBatch(database, buildBatch({ id: 'committed' })),
  ]);

  expect(await database.select({ id: batches.id }).from(batches)).toEqual([{ id: 'committed' }]);
});

test('foreign keys refuse a reading without a batch', async () => {
  const { database } = await createTestServices();
  await expect(upsertReading(database, buildReading())).rejects.toThrow();
});

test('SQL in a name is stored as text', async () => {
  const { database } = await createTestServices();
  const name = `'); drop table batches; --`;
  await insertBatch(database, buildBatch({ name }));
  expect(await database.select({ name: batches.name }).from(batches)).toEqual([{ name }]);
});
