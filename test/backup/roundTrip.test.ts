import { Buffer } from 'buffer';
import fc from 'fast-check';
import { listImageNames } from '../../src/domain/backup/restorePlan';
import { buildReading } from '../factories';
import {
  buildJournal,
  createJournalServices,
  exportBackup,
  readDeviceState,
  restoreIntoEmptyJournal,
  writeImage,
} from './support';
import { journalArbitrary } from './journalArbitrary';

test('any journal restored into an empty database equals the original', async () => {
  const property = fc.asyncProperty(
    journalArbitrary,
    fc.uniqueArray(fc.string()),
    fc.infiniteStream(fc.uint8Array({ minLength: 1, maxLength: 300 })),
    async (records, dismissedSuggestions, imageContents) => {
      const source = await createJournalServices(records, { dismissedSuggestions });
      for (const fileName of listImageNames(records)) {
        await writeImage(source, fileName, imageContents.next().value);
      }

      const restored = await restoreIntoEmptyJournal(await exportBackup(source));

      expect(restored.records).toEqual(records);
      expect(restored.dismissedSuggestions).toEqual(dismissedSuggestions);
      expect(restored.files).toEqual((await readDeviceState(source)).files);
    },
  );

  await fc.assert(property, { seed: 20261015, numRuns: 100 });
});

test('an image and a record list that span several chunks are restored', async () => {
  const readings = Array.from({ length: 4001 }, () => buildReading());
  const source = await createJournalServices({ ...buildJournal(), readings });
  await writeImage(source, 'must.jpg', Buffer.alloc(1_300_001, 'abcdefg'));

  const { services } = await restoreIntoEmptyJournal(await exportBackup(source));

  expect(await readDeviceState(services)).toEqual(await readDeviceState(source));
});
