import { Buffer } from 'buffer';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { buildBatch } from '../factories';
import { createTestServices } from '../fakeDevice';
import {
  checkBackup,
  createEditedBackup,
  createJournalServices,
  createOptions,
  writeImage,
} from './support';

jest.mock('../../src/domain/backup/format', () => ({
  ...jest.requireActual('../../src/domain/backup/format'),
  MAX_FILE_BYTE_COUNT: 1_000_000,
  MAX_MANIFEST_BYTE_COUNT: 10_000,
  MAX_IMAGE_BYTE_COUNT: 10_000,
}));

test.each([
  ['file', backup => (backup.photos[0].base64 = 'A'.repeat(1_000_000))],
  ['manifest', backup => (backup.records.batches[0].notes = 'x'.repeat(10_000))],
  ['image', backup => (backup.photos[0].base64 = 'A'.repeat(800_000))],
])('a restore above the %s limit is refused and leaves no file', async (_limit, edit) => {
  const services = await createTestServices();

  expect(await checkBackup(services, await createEditedBackup(edit))).toEqual({
    status: 'tooLarge',
  });
  expect(services.fileSystem.files.size).toBe(0);
});

test('records that a restore would refuse are not saved', async () => {
  const services = await createJournalServices({
    batches: [buildBatch({ notes: 'x'.repeat(10_000) })],
  });

  expect(await saveBackup(services, createOptions())).toEqual({ status: 'tooLarge' });
});

test('an image above the limit is omitted and counted', async () => {
  const services = await createJournalServices();
  await writeImage(services, 'must.jpg', Buffer.alloc(10_001));

  expect(await saveBackup(services, createOptions())).toEqual({
    status: 'saved',
    omittedImageCount: 1,
  });
});
