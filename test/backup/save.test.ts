import { Buffer } from 'buffer';
import { MAX_IMAGE_BYTE_COUNT } from '../../src/domain/backup/format';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { removeBatch } from '../../src/services/batches';
import { BATCH_ID, buildBatch, buildPhoto, getDaysAgo, NOW } from '../factories';
import {
  buildJournal,
  createJournalServices,
  createOptions,
  exportBackup,
  readDeviceState,
} from './support';

const encodeText = text => Buffer.from(text).toString('base64');

test('the file holds the header, the records, the dismissed keys and the images, and no purchase', async () => {
  const settings = {
    dismissedSuggestions: ['rack:batch-1'],
    proUnlocked: true,
    purchaseRef: 'ref',
  };
  const services = await createJournalServices(buildJournal(), settings);

  expect(JSON.parse(await exportBackup(services))).toEqual({
    format: 'journal-backup',
    schemaVersion: 2,
    exportedAt: NOW,
    dismissedSuggestions: ['rack:batch-1'],
    records: buildJournal(),
    photos: [
      { fileName: 'must.jpg', base64: encodeText('bytes of must.jpg') },
      { fileName: 'label.jpg', base64: encodeText('bytes of label.jpg') },
    ],
  });
});

test('the file is named for the local date', async () => {
  const services = await createJournalServices();

  await exportBackup(services);

  expect(services.documents.exportedDocuments).toMatchObject([
    { name: 'demijohn-backup-2026-10-15.json', mimeType: 'application/json' },
  ]);
});

test('a concurrent delete does not split the snapshot', async () => {
  const services = await createJournalServices();

  const [text] = await Promise.all([exportBackup(services), removeBatch(services, BATCH_ID)]);

  expect(JSON.parse(text).records).toEqual(buildJournal());
});

test('a saved backup sets lastBackupAt and clears unsavedChangesSince', async () => {
  const services = await createJournalServices(buildJournal(), {
    unsavedChangesSince: getDaysAgo(3),
  });

  await exportBackup(services);

  expect(services.settings.getSettings()).toMatchObject({
    lastBackupAt: NOW,
    unsavedChangesSince: null,
  });
});

test('a dismissed save sheet records no backup and leaves no file', async () => {
  const services = await createJournalServices();
  const initialState = await readDeviceState(services);
  services.documents.exportOutcome = 'cancelled';

  expect(await saveBackup(services, createOptions())).toEqual({ status: 'cancelled' });
  expect(services.settings.getSettings().lastBackupAt).toBeNull();
  expect(await readDeviceState(services)).toEqual(initialState);
});

test('a missing image file is omitted and counted', async () => {
  const services = await createJournalServices();
  await services.fileSystem.removePath('/documents/images/must.jpg');

  expect(await saveBackup(services, createOptions())).toEqual({
    status: 'saved',
    omittedImageCount: 1,
  });
});

test('an image file that exists but cannot be read fails the backup', async () => {
  const services = await createJournalServices();
  jest.spyOn(services.fileSystem, 'readFile').mockRejectedValue(new Error('EIO'));

  await expect(saveBackup(services, createOptions())).rejects.toThrow('EIO');
});

test('a journal above the file limit is refused before any write', async () => {
  const photos = Array.from({ length: 31 }, () => buildPhoto());
  const services = await createJournalServices({ batches: [buildBatch()], photos });
  services.fileSystem.getFileSize = async () => MAX_IMAGE_BYTE_COUNT;
  services.fileSystem.shouldFailWrites = true;

  expect(await saveBackup(services, createOptions())).toEqual({ status: 'tooLarge' });
});

test('a write that silently stores nothing is detected before the export', async () => {
  const services = await createJournalServices();
  jest.spyOn(services.fileSystem, 'appendFile').mockResolvedValueOnce();

  await expect(saveBackup(services, createOptions())).rejects.toThrow(/bytes, expected/);
  expect(services.documents.exportedDocuments).toEqual([]);
});

test('progress rises to 1', async () => {
  const fractions = [];

  await saveBackup(
    await createJournalServices(),
    createOptions({ onProgress: fraction => fractions.push(fraction) }),
  );

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
