import { buildBatch, buildOperation, buildTask, getDaysAgo, NOW } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { cellarOperations, tasks } from '../database/schema';
import { findTask, updateTask } from '../database/taskRepository';
import { addSuggestedTask, completeTask, reopenTask, saveTask } from './tasks';

const TASK_ID = 'task';

function createServicesWithTask(overrides, records = {}) {
  return createTestServices({
    records: {
      batches: [buildBatch()],
      tasks: [buildTask({ id: TASK_ID, ...overrides })],
      ...records,
    },
  });
}

describe('saveTask', () => {
  const details = {
    title: 'Order corks',
    dueAt: getDaysAgo(-1),
    batchId: null,
    remind: true,
    repeatIntervalDays: null,
  };

  test('stores the task before it asks for permission', async () => {
    const services = await createTestServices();
    let taskCountAtPrompt = 0;
    services.reminders.requestPermission = async () => {
      taskCountAtPrompt = await services.database.$count(tasks);
      return true;
    };

    await saveTask(services, { taskId: TASK_ID, details });

    expect(taskCountAtPrompt).toBe(1);
  });

  test('does not ask for permission without a reminder', async () => {
    const services = await createTestServices();
    await saveTask(services, { taskId: TASK_ID, details: { ...details, remind: false } });
    expect(services.reminders.permissionRequestCount).toBe(0);
  });

  test('turns the reminder off when the permission request rejects', async () => {
    const services = await createTestServices();
    services.reminders.requestPermission = () => Promise.reject(new Error('No activity'));

    expect(await saveTask(services, { taskId: TASK_ID, details })).toBe('schedulingFailed');
    expect(await findTask(services.database, TASK_ID)).toMatchObject({ remind: false });
  });

  test('unchanged details change nothing, even without permission', async () => {
    const services = await createServicesWithTask(details);
    services.reminders.behavior = 'denied';

    await saveTask(services, { taskId: TASK_ID, details });

    expect(await findTask(services.database, TASK_ID)).toMatchObject(details);
  });
});

test('adding a suggestion twice at once creates one task', async () => {
  const services = await createTestServices({ records: { batches: [buildBatch()] } });
  const input = { suggestion: { key: 'rack:batch-1', batch: buildBatch() }, title: 'Rack' };

  await Promise.all([addSuggestedTask(services, input), addSuggestedTask(services, input)]);

  expect(await services.database.$count(tasks)).toBe(1);
});

describe('a Rack task', () => {
  test('records a racking when it is completed', async () => {
    const services = await createServicesWithTask({ title: 'Rack' });
    await completeTask(services, TASK_ID);
    expect(await services.database.select().from(cellarOperations)).toMatchObject([
      { batchId: 'batch-1', kind: 'racking', performedAt: NOW },
    ]);
  });

  test('records none when a racking is already logged that day', async () => {
    const services = await createServicesWithTask(
      { title: 'Rack' },
      { cellarOperations: [buildOperation()] },
    );
    await completeTask(services, TASK_ID);
    expect(await services.database.$count(cellarOperations)).toBe(1);
  });

  test('stays open when its racking cannot be written', async () => {
    const services = await createServicesWithTask({ title: 'Rack' });
    services.sqlDriver.failingPattern = /^insert into "cellar_operations"/;

    await expect(completeTask(services, TASK_ID)).rejects.toThrow();

    expect(await findTask(services.database, TASK_ID)).toMatchObject({ done: false });
  });

  test('removes its racking when it is reopened', async () => {
    const services = await createServicesWithTask({ title: 'Rack' });
    await completeTask(services, TASK_ID);
    await reopenTask(services, TASK_ID);
    expect(await services.database.$count(cellarOperations)).toBe(0);
  });

  test('keeps an edited racking when it is reopened and completed again', async () => {
    const services = await createServicesWithTask({ title: 'Rack' });
    await completeTask(services, TASK_ID);
    await services.database.update(cellarOperations).set({ volumeAfterL: 21 });
    services.clock.setNow(getDaysAgo(-2));

    await reopenTask(services, TASK_ID);
    await completeTask(services, TASK_ID);

    expect(await services.database.select().from(cellarOperations)).toMatchObject([
      { volumeAfterL: 21 },
    ]);
  });
});

describe('a repeating task', () => {
  const repeating = { dueAt: getDaysAgo(0), repeatIntervalDays: 7 };

  test('creates one next task when it is completed twice at once', async () => {
    const services = await createServicesWithTask(repeating);

    await Promise.all([completeTask(services, TASK_ID), completeTask(services, TASK_ID)]);

    expect(await services.database.select().from(tasks)).toMatchObject([
      { done: true, doneAt: NOW },
      { done: false, dueAt: getDaysAgo(-7), repeatIntervalDays: 7 },
    ]);
  });

  test('removes the next task when it is reopened', async () => {
    const services = await createServicesWithTask(repeating);
    await completeTask(services, TASK_ID);
    await reopenTask(services, TASK_ID);
    expect(await services.database.select().from(tasks)).toMatchObject([{ id: TASK_ID }]);
  });

  test('keeps an edited next task when it is reopened', async () => {
    const services = await createServicesWithTask(repeating);
    const { nextTask } = await completeTask(services, TASK_ID);
    await updateTask(services.database, nextTask.id, { title: 'Press gently' });

    await reopenTask(services, TASK_ID);

    expect(await services.database.$count(tasks)).toBe(2);
  });
});
