import { insertJournalRecords } from '../../src/database/journalRepository';
import { convertBrixToSg } from '../../src/domain/gravity';
import { applyRestore } from '../../src/services/backup/applyRestore';
import { discardRestore } from '../../src/services/backup/prepareRestore';
import { editBatch, removeBatch } from '../../src/services/batches';
import { removeReading } from '../../src/services/readings';
import { BATCH_ID, buildBatch, buildLabelSettings, buildPhoto, buildReadings } from '../factories';
import { createTestServices } from '../fakeDevice';
import {
  buildJournal,
  checkBackup,
  createEditedBackup,
  createJournalServices,
  createOptions,
  exportBackup,
  readDeviceState,
  readImage,
  restoreBackup,
  restoreIntoEmptyJournal,
  writeImage,
} from './support';

const exportDefaultJournal = async () => exportBackup(await createJournalServices());

describe('merging', () => {
  test('a deleted batch returns with its entries, photos and label, without duplicates', async () => {
    const services = await createJournalServices({ ...buildJournal(), tasks: [] });
    const initialState = await readDeviceState(services);
    const text = await exportBackup(services);
    await removeBatch(services, BATCH_ID);

    await restoreBackup(services, text);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  test('a batch added and a name changed after the backup remain', async () => {
    const services = await createJournalServices({ batches: [buildBatch({ name: 'A' })] });
    const text = await exportBackup(services);
    await insertJournalRecords(services.database, {
      batches: [buildBatch({ id: 'b', name: 'B' })],
    });
    await editBatch(services, BATCH_ID, { name: 'Renamed' });

    await restoreBackup(services, text);

    const { records } = await readDeviceState(services);
    expect(records.batches.map(batch => batch.name)).toEqual(['Renamed', 'B']);
  });

  test('a second restore adds nothing', async () => {
    const text = await exportDefaultJournal();
    const { services, records, files } = await restoreIntoEmptyJournal(text);

    const summary = await restoreBackup(services, text);

    expect(summary).toMatchObject({ hasChanges: false, recordTotals: { toAdd: 0, existing: 10 } });
    expect(await readDeviceState(services)).toMatchObject({ records, files });
  });

  test('a discarded restore leaves no record and no file', async () => {
    const services = await createTestServices();
    const initialState = await readDeviceState(services);

    const { restore } = await checkBackup(services, await exportDefaultJournal());
    await discardRestore(services, restore);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  test('a record stored between the summary and the confirmation is not overwritten', async () => {
    const services = await createTestServices();
    const { restore } = await checkBackup(services, await exportDefaultJournal());
    await insertJournalRecords(services.database, { batches: [buildBatch({ name: 'Newer' })] });

    await applyRestore(services, restore, createOptions());

    expect((await readDeviceState(services)).records.batches).toMatchObject([{ name: 'Newer' }]);
  });

  test('a batch keeps its label, and the other label image is not stored', async () => {
    const labelSettings = [buildLabelSettings({ title: 'Current' })];
    const services = await createJournalServices({ batches: [buildBatch()], labelSettings });

    const { counts } = await restoreBackup(services, await exportDefaultJournal());

    expect(counts.labelSettings).toEqual({ toAdd: 0, existing: 1, invalid: 0 });
    expect((await readDeviceState(services)).records.labelSettings).toEqual(labelSettings);
    expect(readImage(services, 'label.jpg')).toBeUndefined();
  });

  test('a restored original reading corrects the refractometer reading that depends on it', async () => {
    const [original, latest] = buildReadings([10, convertBrixToSg(24)], [0, 0.991]);
    const readings = [original, { ...latest, instrument: 'refractometer', measuredBrix: 8 }];
    const services = await createJournalServices({ batches: [buildBatch()], readings });
    const text = await exportBackup(services);
    await removeReading(services.database, original);

    await restoreBackup(services, text);

    const { records } = await readDeviceState(services);
    expect(records.readings.find(({ id }) => id === latest.id)).toMatchObject({
      measuredBrix: 8,
      sg: expect.closeTo(0.991, 3),
    });
  });

  test('several active batches are restored on the free tier', async () => {
    const text = await createEditedBackup(({ records }) =>
      records.batches.push(buildBatch({ id: 'b' })),
    );

    const { records } = await restoreIntoEmptyJournal(text);

    expect(records.batches.map(batch => batch.status)).toEqual(['active', 'active']);
  });

  test('dismissed suggestion keys merge', async () => {
    const text = await createEditedBackup(
      backup => (backup.dismissedSuggestions = ['b', 'c', 'c']),
    );
    const services = await createTestServices({ settings: { dismissedSuggestions: ['a', 'b'] } });

    await restoreBackup(services, text);

    expect(services.settings.getSettings().dismissedSuggestions).toEqual(['a', 'b', 'c']);
  });

  test('a notificationId is discarded and remind is kept', async () => {
    const text = await createEditedBackup(({ records }) =>
      Object.assign(records.tasks[0], { remind: true, notificationId: 'old-phone' }),
    );

    const { records } = await restoreIntoEmptyJournal(text);

    expect(records.tasks).toMatchObject([{ remind: true, notificationId: null }]);
  });

  test('proUnlocked and purchaseRef in the file are ignored', async () => {
    const entitlement = { proUnlocked: true, purchaseRef: 'forged' };
    const text = await createEditedBackup(backup =>
      Object.assign(backup, entitlement, { settings: entitlement }),
    );

    const { services } = await restoreIntoEmptyJournal(text);

    expect(services.settings.getSettings()).toMatchObject({
      proUnlocked: false,
      purchaseRef: null,
    });
  });
});

describe('invalid records', () => {
  test.each([
    ['lacks a required field', ({ sg, ...reading }) => ({ ...reading, id: 'second' })],
    ['is out of range', reading => ({ ...reading, id: 'second', sg: 1090 })],
    ['has no batch', reading => ({ ...reading, id: 'second', batchId: 'unknown' })],
    ['repeats an id', reading => ({ ...reading, sg: 1 })],
    ['is null', () => null],
  ])(
    'a reading that %s is skipped and counted, and the rest restore',
    async (_defect, createReading) => {
      const text = await createEditedBackup(({ records }) =>
        records.readings.push(createReading(records.readings[0])),
      );

      const { records, summary } = await restoreIntoEmptyJournal(text);

      expect(summary.counts.readings).toEqual({ toAdd: 1, existing: 0, invalid: 1 });
      expect(records).toEqual(buildJournal());
    },
  );

  test('an invalid batch invalidates its entries and detaches its task', async () => {
    const text = await createEditedBackup(({ records }) => delete records.batches[0].name);

    const { records, files, summary } = await restoreIntoEmptyJournal(text);

    expect(summary.recordTotals).toEqual({ toAdd: 1, existing: 0, invalid: 9 });
    expect(records.tasks).toMatchObject([{ batchId: null }]);
    expect(files).toEqual({});
  });

  test('an entry whose batch is only in the database is added', async () => {
    const text = await createEditedBackup(({ records }) => (records.batches = []));
    const services = await createJournalServices({ batches: [buildBatch()] });

    await restoreBackup(services, text);

    expect((await readDeviceState(services)).records).toEqual(buildJournal());
  });

  test('a second label for one batch is invalid', async () => {
    const text = await createEditedBackup(({ records }) =>
      records.labelSettings.push(buildLabelSettings()),
    );

    const { summary } = await restoreIntoEmptyJournal(text);

    expect(summary.counts.labelSettings).toEqual({ toAdd: 1, existing: 0, invalid: 1 });
  });
});

describe('images', () => {
  test.each(['../journal.db', '/cache/must.jpg', 'photos\\must.jpg', '..', ''])(
    'the fileName %j is invalid',
    async fileName => {
      const text = await createEditedBackup(({ records, photos }) => {
        records.photos[0].fileName = fileName;
        photos[0].fileName = fileName;
      });

      const { files, summary } = await restoreIntoEmptyJournal(text);

      expect(summary.counts).toMatchObject({ photos: { invalid: 1 }, images: { invalid: 1 } });
      expect(Object.keys(files)).toEqual(['/documents/images/label.jpg']);
    },
  );

  test('a photo with damaged image data is restored without its file, and reported', async () => {
    const text = await createEditedBackup(({ photos }) => (photos[0].base64 = 'not*base64'));

    const { records, summary } = await restoreIntoEmptyJournal(text);

    expect(records.photos).toHaveLength(1);
    expect(summary).toMatchObject({ missingImageCount: 1, counts: { images: { invalid: 1 } } });
  });

  test('the missing file of a stored photo is restored', async () => {
    const services = await createJournalServices();
    const text = await exportBackup(services);
    await services.fileSystem.removePath('/documents/images/must.jpg');

    await restoreBackup(services, text);

    expect(readImage(services, 'must.jpg')).toBe('bytes of must.jpg');
  });

  test('an image whose name belongs to another file is stored under a new name', async () => {
    const photos = [buildPhoto({ fileName: 'must.jpg' })];
    const services = await createJournalServices({ batches: [buildBatch()], photos });
    await writeImage(services, 'must.jpg', 'another image');

    await restoreBackup(services, await exportDefaultJournal());

    const { records } = await readDeviceState(services);
    expect(records.photos.map(photo => readImage(services, photo.fileName))).toEqual([
      'another image',
      'bytes of must.jpg',
    ]);
  });

  test('an image whose name is not portable is stored under a new name', async () => {
    const text = (await exportDefaultJournal()).replaceAll('label.jpg', 'rosé #1.jpg');

    const { services, records } = await restoreIntoEmptyJournal(text);

    const [{ imageFile }] = records.labelSettings;
    expect(imageFile).toMatch(/^[0-9a-f-]+\.jpg$/);
    expect(readImage(services, imageFile)).toBe('bytes of label.jpg');
  });
});
