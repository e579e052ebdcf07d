import { screen } from '@testing-library/react-native';
import { cellarOperations, tasks } from '../../src/database/schema';
import { buildBatch, buildOperation, buildReadings, buildTask, NOW } from '../factories';
import { US_LOCALE } from '../fakeDevice';
import { enterText, openBatch, pressButton, pressRadio, pressTab, renderApp } from '../renderApp';

async function openTasksTab(records = {}, options = {}) {
  const services = await renderApp({
    records: { batches: [buildBatch()], readings: buildReadings([0, 1.09]), ...records },
    ...options,
  });
  await openBatch();
  await pressTab('Tasks');
  return services;
}

test("shows the batch's own tasks and no others", async () => {
  await openTasksTab({ tasks: [buildTask(), buildTask({ title: 'Order corks', batchId: null })] });
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: 'Press the skins' })).toBeOnTheScreen();
});

test("shows the batch's suggestions", async () => {
  await openTasksTab({ readings: buildReadings([3, 1.09]) });
  expect(screen.getByRole('button', { name: /^Dismiss: Take SG reading/ })).toBeOnTheScreen();
});

test('Show more reveals the remaining tasks', async () => {
  await openTasksTab({ tasks: Array.from({ length: 11 }, () => buildTask({ done: true })) });
  await pressButton('Show more tasks');
  expect(screen.getAllByRole('checkbox')).toHaveLength(11);
});

test('a task added here belongs to the batch', async () => {
  const { database } = await openTasksTab();

  await pressButton('Add task');
  await pressButton('Punch down the cap');
  await pressButton('Save task');

  expect(await database.select().from(tasks)).toMatchObject([
    { title: 'Punch down the cap', batchId: 'batch-1' },
  ]);
});

test("a racking takes its volume in the user's unit and stores litres", async () => {
  const { database } = await openTasksTab({}, { locale: US_LOCALE });

  await pressButton('Log racking');
  await enterText('Volume afterwards', '5');
  await pressButton('Save');

  expect(screen.getByText('5 US gal')).toBeOnTheScreen();
  expect(await database.select().from(cellarOperations)).toMatchObject([
    { kind: 'racking', performedAt: NOW, volumeAfterL: expect.closeTo(18.927, 3) },
  ]);
});

test('a volume of 0 shows the accepted range', async () => {
  await openTasksTab();
  await pressButton('Log racking');
  await enterText('Volume afterwards', '0');

  await pressButton('Save');

  expect(screen.getByText('Enter 0.1 to 100000 L')).toBeOnTheScreen();
});

test('a malolactic start ignores text left in the hidden volume field', async () => {
  const { database } = await openTasksTab();
  await pressButton('Log other work');
  await enterText('Volume afterwards', '0');

  await pressRadio('Malolactic start');
  await pressButton('Save');

  expect(await database.select().from(cellarOperations)).toMatchObject([
    { kind: 'mlfStart', volumeAfterL: null },
  ]);
});

test('editing the note keeps the unrounded volume', async () => {
  const operation = buildOperation({ volumeAfterL: 21.3333 });
  const { database } = await openTasksTab({ cellarOperations: [operation] }, { locale: US_LOCALE });

  await pressButton(/^Racking/);
  await enterText('Note', 'Into glass');
  await pressButton('Save');

  expect(await database.select().from(cellarOperations)).toEqual([
    { ...operation, note: 'Into glass' },
  ]);
});

test('Undo restores a deleted operation', async () => {
  const operation = buildOperation();
  const { database } = await openTasksTab({ cellarOperations: [operation] });
  await pressButton(/^Racking/);
  await pressButton('Delete');
  expect(await database.$count(cellarOperations)).toBe(0);

  await pressButton('Undo');

  expect(await database.select().from(cellarOperations)).toEqual([operation]);
});
