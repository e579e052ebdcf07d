import { screen } from '@testing-library/react-native';
import { labTests } from '../../src/database/schema';
import { buildAddition, buildBatch, buildReading, buildReadings, getDaysAgo } from '../factories';
import { enterText, openBatch, pressButton, renderApp } from '../renderApp';

const SWEETENED_READINGS = buildReadings([10, 1.09], [2, 0.995], [1, 1.01]);
const SUGAR = buildAddition({
  ingredient: 'Sugar',
  category: 'sugar',
  amount: 900,
  addedAt: getDaysAgo(2, 11),
});

async function openBatchWith(records) {
  const services = await renderApp({ records: { batches: [buildBatch()], ...records } });
  await openBatch();
  return services;
}

test('the adjusted ABV stands beside the first-to-latest figure', async () => {
  await openBatchWith({ readings: SWEETENED_READINGS, additions: [SUGAR] });
  expect(screen.getByRole('button', { name: /first.to latest 10\.5%/s })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /adjusted 12\.2%/ })).toBeOnTheScreen();
});

test('tapping the ABV shows the working', async () => {
  await openBatchWith({ readings: SWEETENED_READINGS, additions: [SUGAR] });
  await pressButton(/adjusted 12\.2%/);
  expect(screen.getByText('Fermented from 1.090 to 0.995')).toBeOnTheScreen();
  expect(screen.getByText('Added 900 g Sugar')).toBeOnTheScreen();
});

test('logging the sugar that a rise asks about adjusts the ABV', async () => {
  await openBatchWith({ readings: SWEETENED_READINGS });

  await pressButton('Log sugar');
  await enterText('Amount', '900');
  await pressButton('Save addition');

  expect(await screen.findByRole('button', { name: /adjusted 12\.2%/ })).toBeOnTheScreen();
});

test('answering No removes the question about sugar', async () => {
  await openBatchWith({ readings: SWEETENED_READINGS });
  await pressButton(/^No$/);
  expect(screen.queryByText('Did you add sugar?')).not.toBeOnTheScreen();
});

test('a fermenting batch shows its forecast', async () => {
  await openBatchWith({ readings: buildReadings([3, 1.084], [2, 1.062], [1, 1.048], [0, 1.045]) });
  expect(screen.getByText('Dry in about 6 days')).toBeOnTheScreen();
  expect(screen.getByTestId('chart-forecast')).toBeOnTheScreen();
});

test('Compare adds the other batch to the chart', async () => {
  await openBatchWith({
    batches: [buildBatch(), buildBatch({ id: 'old', name: 'Old Merlot', status: 'finished' })],
    readings: [buildReading(), buildReading({ batchId: 'old' })],
  });

  await pressButton('Batch options');
  await pressButton('Compare with another batch');
  await pressButton(/^Old Merlot/);

  expect(await screen.findByRole('checkbox', { name: 'Old Merlot' })).toBeChecked();
});

test('a lab test needs no gravity and appears with the readings', async () => {
  await openBatchWith({});
  await pressButton('Add reading');
  await pressButton('No gravity? Log a lab test');

  await enterText('Free SO₂', '22');
  await pressButton('Save lab test');

  expect(await screen.findByText('Free SO₂ 22 mg/L')).toBeOnTheScreen();
});

test('a lab test without a measurement is refused', async () => {
  const { database } = await openBatchWith({});
  await pressButton('Batch options');
  await pressButton('Add lab test');

  await pressButton('Save lab test');

  expect(screen.getByText('Enter pH, TA or free SO₂')).toBeOnTheScreen();
  expect(await database.$count(labTests)).toBe(0);
});

test('Read more shows long notes in full', async () => {
  const notes = 'Picked at dawn. '.repeat(12).trim();
  await openBatchWith({ batches: [buildBatch({ notes })] });
  await pressButton(/Read more$/);
  expect(screen.getByText(notes).props.numberOfLines).toBeUndefined();
});
