import { act, screen, waitFor } from '@testing-library/react-native';
import { openBackupScreen, pickBackup } from '../backup/screenSupport';
import {
  createEditedBackup,
  createJournalServices,
  readDeviceState,
  VERSION_1_TEXT,
} from '../backup/support';
import { buildBatch } from '../factories';
import { createTestServices } from '../fakeDevice';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { pressButton } from '../renderApp';

const openEmptyJournal = async () => openBackupScreen(await createTestServices());

describe('Save backup', () => {
  test('shows when the last backup was saved', async () => {
    await openBackupScreen(await createJournalServices());

    await pressButton('Save backup');

    expect(await screen.findByText('Today, 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('a full disk shows an error and no success', async () => {
    const { fileSystem } = await openBackupScreen(await createJournalServices());
    fileSystem.shouldFailWrites = true;

    await pressButton('Save backup');

    expect(await screen.findByText("The backup couldn't be saved")).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('a missing image file is reported', async () => {
    const { fileSystem } = await openBackupScreen(await createJournalServices());
    await fileSystem.removePath('/documents/images/must.jpg');

    await pressButton('Save backup');

    expect(await screen.findByText(/1 picture was left out/)).toBeOnTheScreen();
  });

  test('Cancel during progress exports nothing and shows no error', async () => {
    const { fileSystem, documents } = await openBackupScreen(await createJournalServices());
    let finishRead;
    jest
      .spyOn(fileSystem, 'readFile')
      .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
    await pressButton('Save backup');
    await screen.findByRole('progressbar', { name: 'Preparing your backup' });

    await pressButton('Cancel');
    await act(async () => finishRead('QUJD'));

    expect(await screen.findByRole('button', { name: 'Save backup' })).toBeOnTheScreen();
    expect(screen.queryByText("The backup couldn't be saved")).toBeNull();
    expect(documents.exportedDocuments).toEqual([]);
  });
});

describe('Restore', () => {
  test('shows the counts for each record type', async () => {
    const text = await createEditedBackup(({ records }) => records.readings.push({ id: 'broken' }));
    const services = await openBackupScreen(
      await createJournalServices({ batches: [buildBatch()] }),
    );

    await pickBackup(services, text);

    expect(await screen.findByLabelText('Batches, 0 to add, 1 already here')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Readings, 1 to add, 0 already here · 1 invalid'),
    ).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('%s in the summary changes nothing', async buttonName => {
    const services = await openEmptyJournal();
    const initialState = await readDeviceState(services);
    await pickBackup(services, VERSION_1_TEXT);
    await screen.findByText('12 records to add');

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Save backup' })).toBeOnTheScreen();
    expect(await readDeviceState(services)).toEqual(initialState);
  });

  test('a second restore says that there is nothing to add', async () => {
    const services = await openEmptyJournal();
    await pickBackup(services, VERSION_1_TEXT);
    await pressButton('Add missing records');
    await screen.findByText('Backup restored');

    await pickBackup(services, VERSION_1_TEXT);

    expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add missing records' })).toBeNull();
  });

  test('a newer backup asks for an update', async () => {
    await pickBackup(await openEmptyJournal(), '{"format":"journal-backup","schemaVersion":3}');

    expect(await screen.findByText('Update Demijohn to restore this backup')).toBeOnTheScreen();
  });

  test('a failed write shows an error and no success', async () => {
    const services = await openEmptyJournal();
    await pickBackup(services, VERSION_1_TEXT);
    services.sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await pressButton('Add missing records');

    expect(await screen.findByText("The backup couldn't be restored")).toBeOnTheScreen();
    expect(screen.queryByText('Backup restored')).toBeNull();
  });

  test('a restored reminder is scheduled afresh', async () => {
    const text = await createEditedBackup(({ records }) =>
      Object.assign(records.tasks[0], { remind: true, notificationId: 'old-phone' }),
    );
    const services = await openEmptyJournal();
    const scheduleReminder = jest.spyOn(services.reminders, 'scheduleReminder');
    await pickBackup(services, text);

    await pressButton('Add missing records');

    await waitFor(() =>
      expect(scheduleReminder).toHaveBeenCalledWith(expect.objectContaining({ taskId: 'task' })),
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a task with remind=%s causes %i permission prompts', async (remind, promptCount) => {
    const text = await createEditedBackup(({ records }) => (records.tasks[0].remind = remind));
    const services = await openEmptyJournal();
    await pickBackup(services, text);

    await pressButton('Add missing records');

    await screen.findByText('Backup restored');
    expect(services.reminders.permissionRequestCount).toBe(promptCount);
  });
});
