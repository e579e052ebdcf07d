import { screen } from '@testing-library/react-native';
import { openBackupScreen, pickBackup } from '../backup/screenSupport';
import { createJournalServices, readDeviceState } from '../backup/support';
import { buildBatch, buildReading, buildReadings } from '../factories';
import { openBatch, pressButton, pressTab } from '../renderApp';

test('check 8: a deleted batch and its readings return, and other records are not duplicated', async () => {
  const records = {
    batches: [buildBatch({ id: 'other', name: 'Damson' }), buildBatch()],
    readings: [buildReading({ batchId: 'other' }), ...buildReadings([9, 1.09], [1, 0.995])],
  };
  const services = await openBackupScreen(await createJournalServices(records));
  await pressButton('Save backup');
  await screen.findByText('Backup saved');
  await pressButton('Back');
  await pressTab('Cellar');
  await openBatch();
  await pressButton('Batch options');
  await pressButton(/Delete batch/);
  await pressButton('Delete');
  await screen.findByText('Backyard Merlot deleted');
  await pressTab('More');
  await pressButton(/Backup & Restore/);

  await pickBackup(services, services.documents.exportedDocuments[0].content);
  await pressButton('Add missing records');

  expect(await screen.findByText('3 records were added.')).toBeOnTheScreen();
  expect((await readDeviceState(services)).records).toMatchObject(records);
  await pressButton('Back');
  await pressTab('Cellar');
  expect(await screen.findByText('Backyard Merlot')).toBeOnTheScreen();
});

test('check 9: a text file shows the error and changes no record', async () => {
  const services = await openBackupScreen(await createJournalServices());
  const initialState = await readDeviceState(services);

  await pickBackup(services, 'Shopping list: corks, yeast');

  expect(await screen.findByText("This file isn't a valid backup")).toBeOnTheScreen();
  expect(await readDeviceState(services)).toEqual(initialState);
});
