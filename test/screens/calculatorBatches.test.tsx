import { screen } from '@testing-library/react-native';
import { additions, readings } from '../../src/database/schema';
import { enterValues, openCalculator } from '../calculatorSteps';
import {
  buildAddition,
  buildBatch,
  buildLabTest,
  buildOperation,
  buildReadings,
  getDaysAgo,
} from '../factories';
import { createTestServices, US_LOCALE } from '../fakeDevice';
import { launchApp, openBatch, pressButton, renderApp } from '../renderApp';

const RECORDS = {
  batches: [buildBatch()],
  labTests: [buildLabTest({ testedAt: getDaysAgo(1), ph: 3.6, freeSo2MgL: 1 })],
};
const ACTIVE_MALOLACTIC = { cellarOperations: [buildOperation({ kind: 'mlfStart' })] };

async function openBatchCalculator(title, records = {}, options = {}) {
  const services = await renderApp({ records: { ...RECORDS, ...records }, ...options });
  await openBatch();
  await pressButton(/^Calculators/);
  await pressButton(title);
  return services;
}

async function sendToMerlot() {
  await pressButton('Use in batch');
  await pressButton(/^Backyard Merlot/);
}

test('the current volume and the latest lab test fill the sulfite calculator', async () => {
  await openBatchCalculator(/^Sulfite dose/, {
    cellarOperations: [buildOperation({ volumeAfterL: 19 })],
  });

  expect(screen.getByText('From this batch: Volume, pH, Free SO₂ now')).toBeOnTheScreen();
  expect(screen.getByText('1.00 g')).toBeOnTheScreen();
});

test('a volume shown in gallons keeps its stored precision', async () => {
  await openBatchCalculator(
    /^Bottle count/,
    { batches: [buildBatch({ volume: 22.5 })] },
    { locale: US_LOCALE },
  );

  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('5.94');
  expect(screen.getByText('30')).toBeOnTheScreen();
});

test('typing causes no database query', async () => {
  const { sqlDriver } = await openBatchCalculator(/^Sulfite dose/);
  const { statementCount } = sqlDriver;

  await enterValues({ Volume: '20', pH: '3.4' });

  expect(screen.getByText('0.658 g')).toBeOnTheScreen();
  expect(sqlDriver.statementCount).toBe(statementCount);
});

test.each([
  [/^Sulfite dose/, 'Wait for malolactic to end'],
  [/^Sorbate dose/, "Don't add sorbate"],
])('during malolactic fermentation, %s says "%s"', async (title, expected) => {
  await openBatchCalculator(title, {
    ...ACTIVE_MALOLACTIC,
    readings: buildReadings([9, 1.09], [1, 0.995]),
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use in batch' })).toBeDisabled();
});

test('back-sweetening after malolactic fermentation does not advise sorbate', async () => {
  await openBatchCalculator(/^Back-sweetening/, {
    cellarOperations: [buildOperation({ kind: 'mlfEnd' })],
  });

  await enterValues({ 'Gravity now': '0.995', 'Target gravity': '1.005' });

  expect(screen.getByText(/can't be stabilised/)).toBeOnTheScreen();
  expect(screen.queryByText(/Add both sulfite and sorbate/)).toBeNull();
});

test('earlier sulfite doses count toward the total limit', async () => {
  const dose = buildAddition({ category: 'sulfite', amount: 5, addedAt: getDaysAgo(8) });

  await openBatchCalculator(/^Sulfite dose/, { additions: [dose] });

  expect(screen.getByText(/would reach 156 mg\/L .* limit is 150 mg\/L/)).toBeOnTheScreen();
});

test('"Use in batch" saves the dose as a categorized addition', async () => {
  const { database } = await openBatchCalculator(/^Sulfite dose/);

  await pressButton('Use in batch');
  await pressButton('Save addition');

  expect(await database.select().from(additions)).toMatchObject([
    { ingredient: 'Potassium metabisulfite', amount: 1.21, unit: 'g', category: 'sulfite' },
  ]);
});

test('a saved dose is not offered again', async () => {
  await openBatchCalculator(/^Sulfite dose/);

  await pressButton('Use in batch');
  await pressButton('Save addition');

  expect(await screen.findByText('No sulfite needed')).toBeOnTheScreen();
});

test('without a batch, "Use in batch" asks for one and saves a reading in it', async () => {
  const { database } = await openCalculator(/^Brix and SG/, { records: RECORDS });
  await enterValues({ Brix: '22' });

  await sendToMerlot();
  await pressButton('Save reading');

  expect(await database.select().from(readings)).toMatchObject([{ sg: expect.closeTo(1.092, 3) }]);
});

test('a dose calculated without a batch is refused by the limits of the chosen batch', async () => {
  await openCalculator(/^Sulfite dose/, { records: { ...RECORDS, ...ACTIVE_MALOLACTIC } });
  await enterValues({ Volume: '23', pH: '3.6' });

  await sendToMerlot();

  expect(await screen.findByText('Wait for malolactic to end')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save addition' })).toBeNull();
});

test("a dose for another volume than the batch's asks for confirmation", async () => {
  await openCalculator(/^Sulfite dose/, { records: RECORDS });
  await enterValues({ Volume: '100', pH: '3.6' });

  await sendToMerlot();

  expect(
    await screen.findByText(/worked out for 100 L, but the batch holds 23 L/),
  ).toBeOnTheScreen();
});

test('"Use in batch" asks for confirmation while a warning applies', async () => {
  await openBatchCalculator(/^Sorbate dose/);
  await enterValues({ ABV: '12', pH: '3.3' });

  await pressButton('Use in batch');

  expect(screen.getByText('Use this in Backyard Merlot?')).toBeOnTheScreen();
});

test('a dose at the red protection level asks before it goes into a white wine', async () => {
  await openCalculator(/^Sulfite dose/, { records: { batches: [buildBatch({ style: 'white' })] } });
  await enterValues({ Volume: '23', pH: '3.4' });

  await sendToMerlot();

  expect(await screen.findByText(/isn't a red wine/)).toBeOnTheScreen();
});

test('the nutrient calculator warns once the batch has fermented dry', async () => {
  const readings = buildReadings([20, 1.09], [5, 0.996], [1, 0.995]);

  await openBatchCalculator(/^Yeast nutrient/, { readings });

  expect(screen.getByText(/looks to have stopped fermenting/)).toBeOnTheScreen();
});

test("the bottle count's size and count fill the bottling form", async () => {
  await openBatchCalculator(/^Bottle count/);
  await enterValues({ 'Bottle size': '375', 'Lost with the lees': '10' });

  await pressButton('Use in batch');

  expect(screen.getByRole('radio', { name: /375/ })).toBeChecked();
  expect(screen.getByDisplayValue('55')).toBeOnTheScreen();
});

test('choosing a batch fills its values and keeps the other typed values', async () => {
  await openCalculator(/^Sugar or honey to add/, { records: RECORDS });
  await enterValues({ Volume: '5', 'Target gravity': '1.090' });

  await pressButton(/^Choose a batch/);
  await pressButton(/^Backyard Merlot/);

  expect(await screen.findByDisplayValue('23')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target gravity')).toHaveDisplayValue('1.090');
});

test('"Use without a batch" removes the values of the batch', async () => {
  await openBatchCalculator(/^Sulfite dose/);

  await pressButton(/^Backyard Merlot/);
  await pressButton('Use without a batch');

  expect(await screen.findByText('Choose a batch')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('');
});

test("switching batch removes the earlier batch's values", async () => {
  const batches = [buildBatch(), buildBatch({ id: 'batch-2', name: 'Damson', volume: 5 })];
  await openBatchCalculator(/^Sulfite dose/, { batches });

  await pressButton(/^Backyard Merlot/);
  await pressButton(/^Damson/);

  expect(await screen.findByDisplayValue('5')).toBeOnTheScreen();
  expect(screen.getByLabelText('pH')).toHaveDisplayValue('');
});

test('a batch that cannot be loaded is reported and leaves the inputs', async () => {
  const services = await createTestServices({ records: RECORDS });
  services.sqlDriver.failingPattern = /lab_tests/;
  await launchApp(services);
  await pressButton(/^Calculators/);
  await pressButton(/^Bottle count/);
  await enterValues({ Volume: '5' });

  await pressButton(/^Choose a batch/);
  await pressButton(/^Backyard Merlot/);

  expect(await screen.findByText(/That batch couldn't be loaded/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('5');
});

test('with no batches, "Use in batch" offers to start one', async () => {
  await openCalculator(/^Brix and SG/);
  await enterValues({ Brix: '22' });

  await pressButton('Use in batch');
  await pressButton('Start a batch');

  expect(await screen.findByRole('button', { name: 'Save batch' })).toBeOnTheScreen();
});
