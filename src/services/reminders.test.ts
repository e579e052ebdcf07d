import { buildBatch, buildTask, getDaysAgo } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { updateBatch } from '../database/batchRepository';
import { findTask } from '../database/taskRepository';
import { reconcileReminders } from './reminders';
import { completeTask } from './tasks';

async function createReconciledServices(tasks) {
  const services = await createTestServices({ records: { batches: [buildBatch()], tasks } });
  await reconcileReminders(services);
  return services;
}

function buildDailyTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({ remind: true, dueAt: getDaysAgo(-index - 1) }),
  );
}

function listPendingTaskIds({ reminders }) {
  return [...reminders.pendingReminders.values()].map(reminder => reminder.taskId);
}

test('schedules a reminder and stores its id on the task', async () => {
  const [task] = buildDailyTasks(1);
  const { reminders, database } = await createReconciledServices([task]);

  const { notificationId } = await findTask(database, task.id);
  expect(reminders.pendingReminders.get(notificationId)).toMatchObject({
    title: 'Press the skins',
    body: 'Due now for Backyard Merlot',
    dueAt: task.dueAt,
  });
});

test.each([
  ['a past due time', { remind: true, dueAt: getDaysAgo(0, 11) }],
  ['a done task', { remind: true, done: true }],
  ['a task without a reminder', { remind: false }],
])('schedules nothing for %s', async (_name, overrides) => {
  const { reminders } = await createReconciledServices([buildTask(overrides)]);
  expect(reminders.scheduledIds).toEqual([]);
});

test('a second run changes nothing', async () => {
  const services = await createReconciledServices(buildDailyTasks(3));

  await reconcileReminders(services);

  expect(services.reminders.scheduledIds).toHaveLength(3);
  expect(services.reminders.cancelledIds).toEqual([]);
});

test('schedules the earliest 50 of 70 reminders', async () => {
  const tasks = buildDailyTasks(70);
  const services = await createReconciledServices([...tasks].reverse());
  expect(listPendingTaskIds(services)).toEqual(tasks.slice(0, 50).map(task => task.id));
});

test('the remaining reminders follow once earlier ones are delivered', async () => {
  const tasks = buildDailyTasks(70);
  const services = await createReconciledServices(tasks);
  services.clock.setNow(getDaysAgo(-20, 12));
  services.reminders.scheduledIds.slice(0, 20).forEach(services.reminders.dropReminder);

  await reconcileReminders(services);

  expect(listPendingTaskIds(services)).toEqual(tasks.slice(20).map(task => task.id));
});

test('keeps a reminder that is due but not yet delivered', async () => {
  const services = await createReconciledServices(buildDailyTasks(1));
  services.clock.setNow(getDaysAgo(-1, 10));

  await reconcileReminders(services);

  expect(services.reminders.cancelledIds).toEqual([]);
});

test('removes the delivered notification of a task that is done', async () => {
  const [task] = buildDailyTasks(1);
  const services = await createReconciledServices([task]);
  const [notificationId] = services.reminders.scheduledIds;
  services.clock.setNow(getDaysAgo(-1, 10));
  services.reminders.dropReminder(notificationId);

  await completeTask(services, task.id);
  await reconcileReminders(services);

  expect(services.reminders.cancelledIds).toEqual([notificationId]);
});

test('replaces a reminder when its batch is renamed', async () => {
  const services = await createReconciledServices(buildDailyTasks(1));

  await updateBatch(services.database, 'batch-1', { name: 'Merlot 2026' });
  await reconcileReminders(services);

  expect([...services.reminders.pendingReminders.values()]).toMatchObject([
    { body: 'Due now for Merlot 2026' },
  ]);
});

test('replaces a reminder when the time zone changes', async () => {
  const services = await createReconciledServices(buildDailyTasks(1));
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(7);

  await reconcileReminders(services);
  offsetSpy.mockRestore();

  const [firstId, secondId] = services.reminders.scheduledIds;
  expect(services.reminders.cancelledIds).toEqual([firstId]);
  expect([...services.reminders.pendingReminders.keys()]).toEqual([secondId]);
});

test('without permission it neither prompts nor turns a reminder off', async () => {
  const task = buildTask({ batchId: null, remind: true });
  const services = await createTestServices({ records: { tasks: [task] } });
  services.reminders.behavior = 'denied';

  await reconcileReminders(services);

  expect(services.reminders.permissionRequestCount).toBe(0);
  expect(await findTask(services.database, task.id)).toEqual(task);
});
