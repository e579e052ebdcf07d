import { act, screen, waitFor } from '@testing-library/react-native';
import { openBackupScreen, pickBackup } from '../backup/screenSupport';
import { buildBatch, buildTask, getDaysAgo } from '../factories';
import { createTestServices } from '../fakeDevice';
import {
  enterText,
  launchApp,
  openBatch,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  renderApp,
  returnToForeground,
  waitUntilIdle,
} from '../renderApp';

const TASK = buildTask({ batchId: null, remind: true });
const OPTIONS = { records: { tasks: [TASK] } };

const listPendingReminders = ({ reminders }) => [...reminders.pendingReminders.values()];

async function openToDo() {
  const services = await renderApp(OPTIONS);
  await pressTab('To Do');
  return services;
}

test('launch schedules a stored reminder without a prompt', async () => {
  const services = await renderApp(OPTIONS);
  expect(listPendingReminders(services)).toMatchObject([{ taskId: TASK.id }]);
  expect(services.reminders.permissionRequestCount).toBe(0);
});

test('saving a task schedules its reminder', async () => {
  const services = await renderApp();
  await pressTab('To Do');
  await pressButton('Add task');
  await enterText('Title', 'Order corks');

  await pressButton('Save task');

  expect(listPendingReminders(services)).toMatchObject([
    { title: 'Order corks', dueAt: getDaysAgo(0, 13) },
  ]);
});

test('ticking a task cancels its reminder', async () => {
  const { reminders } = await openToDo();
  await pressControl('checkbox', TASK.title);
  expect(reminders.cancelledIds).toEqual([reminders.scheduledIds[0]]);
});

test('deleting a task cancels its reminder', async () => {
  const { reminders } = await openToDo();
  await pressButton(/^Press the skins/);
  await pressButton('Delete');
  expect(reminders.cancelledIds).toEqual([reminders.scheduledIds[0]]);
});

test('undoing a deletion schedules the reminder again', async () => {
  const services = await openToDo();
  await pressButton(/^Press the skins/);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(listPendingReminders(services)).toMatchObject([{ taskId: TASK.id }]);
});

test('editing the due date reschedules the reminder', async () => {
  const services = await openToDo();
  await pressButton(/^Press the skins/);

  await pressButton('Date, Tomorrow');
  await pressRadio('20 Oct 2026');
  await pressButton('Save task');

  expect(listPendingReminders(services)).toMatchObject([{ dueAt: getDaysAgo(-5) }]);
});

test('switching the reminder off cancels it', async () => {
  const services = await openToDo();
  await pressButton(/^Press the skins/);

  await pressControl('switch', 'Remind me');
  await pressButton('Save task');

  expect(listPendingReminders(services)).toEqual([]);
});

test('deleting a batch removes its name from the reminder of a detached task', async () => {
  const services = await renderApp({
    records: { batches: [buildBatch()], tasks: [buildTask({ remind: true })] },
  });
  await openBatch();
  await pressButton('Batch options');
  await pressButton('Edit batch');

  await pressButton('Delete batch');
  await pressButton('Delete');

  expect(listPendingReminders(services)).toMatchObject([{ body: 'Due now' }]);
});

test.each([
  ['launch', launchApp],
  ['foreground', returnToForeground],
])('a dropped reminder is scheduled again at the next %s', async (_name, resumeApp) => {
  const services = await renderApp(OPTIONS);
  services.reminders.dropReminder(services.reminders.scheduledIds[0]);

  await resumeApp(services);

  expect(listPendingReminders(services)).toMatchObject([{ taskId: TASK.id }]);
});

test('a restore schedules the reminders of the restored tasks', async () => {
  const oldPhone = await openBackupScreen(await createTestServices(OPTIONS));
  await pressButton('Save backup');
  await screen.findByText('Backup saved');
  const newPhone = await openBackupScreen(await createTestServices());

  await pickBackup(newPhone, oldPhone.documents.exportedDocuments[0].content);
  await pressButton('Add missing records');

  await waitFor(() => expect(listPendingReminders(newPhone)).toMatchObject([{ taskId: TASK.id }]));
});

test('a reminder that cannot be scheduled again shows the badge', async () => {
  const { reminders } = await openToDo();
  reminders.dropReminder(reminders.scheduledIds[0]);
  reminders.behavior = 'failing';

  await returnToForeground();

  expect(screen.getByText('Reminder off')).toBeOnTheScreen();
});

test('a revoked permission shows a notice that opens the system settings', async () => {
  const { reminders, shell } = await openToDo();
  reminders.behavior = 'denied';
  await returnToForeground();

  await pressButton('Allow notifications');

  expect(shell.openAppSettings).toHaveBeenCalled();
});

test('granting the permission schedules the reminders that waited for it', async () => {
  const services = await createTestServices(OPTIONS);
  services.reminders.behavior = 'denied';
  await launchApp(services);
  await pressTab('To Do');

  services.reminders.behavior = 'granted';
  await pressButton('Allow notifications');

  expect(listPendingReminders(services)).toMatchObject([{ taskId: TASK.id }]);
});

test('the notification that launches the app opens its task', async () => {
  const services = await createTestServices(OPTIONS);
  services.reminders.pressReminder(TASK.id);

  await launchApp(services);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TASK.title);
});

test('a tapped notification opens its task above an unsaved form', async () => {
  const { reminders } = await openToDo();
  await pressButton('Add task');
  await enterText('Title', 'Order corks');

  await act(async () => reminders.pressReminder(TASK.id));
  await waitUntilIdle();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TASK.title);
  await pressButton('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order corks');
});
