import {
  BATCH_ID,
  buildAddition,
  buildBatch,
  buildBottleLot,
  buildLabelSettings,
  buildLabTest,
  buildOperation,
  buildPhoto,
  buildReading,
  buildTask,
  buildTastingNote,
} from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { findBatch } from '../database/batchRepository';
import * as tables from '../database/schema';
import { RECORD_TYPES } from '../domain/records/journalRecords';
import { createBatch, editBatch, reactivateBatch, removeBatch } from './batches';
import { getImageDirectory, getImagePath } from './imageFiles';

const { id, status, finishedAt, createdAt, updatedAt, ...DETAILS } = buildBatch();

async function createServicesWithFullBatch() {
  const services = await createTestServices({
    records: {
      batches: [buildBatch()],
      readings: [buildReading()],
      additions: [buildAddition()],
      tastingNotes: [buildTastingNote()],
      photos: [buildPhoto({ fileName: 'photo.jpg' })],
      tasks: [buildTask()],
      bottleLots: [buildBottleLot()],
      labelSettings: [buildLabelSettings({ imageFile: 'label.jpg' })],
      cellarOperations: [buildOperation()],
      labTests: [buildLabTest()],
    },
  });
  const { fileSystem } = services;
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  for (const fileName of ['photo.jpg', 'label.jpg'])
    await fileSystem.writeFile(getImagePath(fileSystem, fileName), 'image', 'utf8');
  return services;
}

test('two concurrent creations on the free tier create one batch', async () => {
  const services = await createTestServices();
  const results = await Promise.all([
    createBatch(services, DETAILS),
    createBatch(services, DETAILS),
  ]);
  expect(results.map(result => result.status)).toEqual(['activated', 'limitReached']);
});

test('reactivating is refused at the free limit', async () => {
  const services = await createTestServices({
    records: { batches: [buildBatch(), buildBatch({ id: 'old', status: 'finished' })] },
  });
  expect(await reactivateBatch(services, 'old')).toEqual({ status: 'limitReached' });
});

test('saving unchanged details changes nothing', async () => {
  const services = await createTestServices({ records: { batches: [buildBatch()] } });
  await editBatch(services, BATCH_ID, DETAILS);
  expect(await findBatch(services.database, BATCH_ID)).toEqual(buildBatch());
});

test.each(RECORD_TYPES.filter(type => type !== 'tasks'))(
  'removing a batch deletes its %s',
  async recordType => {
    const services = await createServicesWithFullBatch();
    await removeBatch(services, BATCH_ID);
    expect(await services.database.$count(tables[recordType])).toBe(0);
  },
);

test('removing a batch detaches its tasks', async () => {
  const services = await createServicesWithFullBatch();
  await removeBatch(services, BATCH_ID);
  expect(await services.database.select().from(tables.tasks)).toMatchObject([{ batchId: null }]);
});

test('removing a batch deletes its image files', async () => {
  const services = await createServicesWithFullBatch();
  await removeBatch(services, BATCH_ID);
  expect([...services.fileSystem.files.keys()]).toEqual([]);
});
