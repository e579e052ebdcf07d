import { screen } from '@testing-library/react-native';
import { batches } from '../../src/database/schema';
import { buildBatch, buildReadings, getDaysAgo } from '../factories';
import { createTestServices } from '../fakeDevice';
import {
  enterText,
  launchApp,
  openBatch,
  pressButton,
  renderApp,
  returnToForeground,
} from '../renderApp';

const ROSE = buildBatch({
  id: 'rose',
  name: 'Garden Rosé',
  style: 'rosé',
  base: 'Grenache',
  status: 'finished',
});

test('a card shows the name, day, style, stage and latest SG', async () => {
  await renderApp({
    records: { batches: [buildBatch()], readings: buildReadings([10, 1.09], [0, 1.018]) },
  });
  expect(await screen.findByRole('button', { name: /^Backyard Merlot/ })).toHaveTextContent(
    'Backyard MerlotDay 10Red · 23 LFermenting1.018',
  );
});

test('search ignores case and accents', async () => {
  await renderApp({ records: { batches: [buildBatch(), ROSE] } });

  await pressButton('Search');
  await enterText('Search batches', 'ROSE');

  expect(screen.getByText('Garden Rosé')).toBeOnTheScreen();
  expect(screen.queryByText('Backyard Merlot')).not.toBeOnTheScreen();
});

test('the day count refreshes when the app returns to the foreground', async () => {
  const { clock } = await renderApp({ records: { batches: [buildBatch()] } });
  clock.setNow(getDaysAgo(-2));
  await returnToForeground();
  expect(screen.getByText('Day 12')).toBeOnTheScreen();
});

test('a failed query shows an error, not the empty Cellar', async () => {
  const services = await createTestServices();
  services.sqlDriver.failingPattern = /from "batches"/;
  await launchApp(services);
  expect(await screen.findByText("This couldn't be loaded")).toBeOnTheScreen();
  expect(screen.queryByText('Start your first batch')).not.toBeOnTheScreen();
});

test('deleting a batch from its form returns to an empty Cellar', async () => {
  await renderApp({ records: { batches: [buildBatch()] } });
  await openBatch();
  await pressButton('Batch options');
  await pressButton('Edit batch');

  await pressButton('Delete batch');
  await pressButton('Delete');

  expect(await screen.findByText('Start your first batch')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the batch', async () => {
  const { database } = await renderApp({ records: { batches: [buildBatch()] } });
  await openBatch();
  await pressButton('Batch options');

  await pressButton('Delete batch');
  await pressButton('Cancel');

  expect(await database.$count(batches)).toBe(1);
});

test('Make again starts a batch today with the same recipe', async () => {
  const { database } = await renderApp({ records: { batches: [ROSE] } });
  await openBatch('Garden Rosé');
  await pressButton('Batch options');

  await pressButton('Make again');
  await pressButton('Save batch');

  expect(await database.select().from(batches)).toMatchObject([
    ROSE,
    { base: 'Grenache', style: 'rosé', status: 'active', startDate: '2026-10-15' },
  ]);
});

test('the header offers neither Calculators nor Search while the batches load', async () => {
  const services = await createTestServices();
  const { execute } = services.sqlDriver;
  services.sqlDriver.execute = (statement, ...parameters) =>
    /from "batches"/.test(statement)
      ? new Promise(() => undefined)
      : execute(statement, ...parameters);
  await launchApp(services);
  expect(screen.getByRole('button', { name: 'New batch' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Calculators|Search/ })).not.toBeOnTheScreen();
});
