import { act, screen } from '@testing-library/react-native';
import { batches, bottleLots } from '../../src/database/schema';
import { BatchDetailScreen } from '../../src/screens/batches/BatchDetailScreen';
import {
  BATCH_ID,
  buildBatch,
  buildBottleLot,
  buildOperation,
  buildReadings,
  getDaysAgo,
} from '../factories';
import { enterText, openBatch, pressButton, pressRadio, pressTab, renderApp } from '../renderApp';

const STABLE_DRY_READINGS = buildReadings([9, 0.995], [1, 0.995]);

async function openBottleForm(records = {}) {
  const services = await renderApp({
    records: { batches: [buildBatch()], readings: STABLE_DRY_READINGS, ...records },
  });
  await openBatch();
  await pressTab('Bottles');
  await pressButton('Bottle batch');
  await screen.findByLabelText('Bottles filled');
  return services;
}

test('saving creates a full lot and offers a label', async () => {
  const { database } = await openBottleForm();

  await pressButton('Add to inventory');

  expect(await database.select().from(bottleLots)).toMatchObject([
    { sizeMl: 750, countStart: 30, countLeft: 30 },
  ]);
  expect(screen.getByRole('button', { name: 'Design label' })).toBeOnTheScreen();
});

test('the summary can mark the batch finished', async () => {
  const { database } = await openBottleForm();

  await pressButton('Add to inventory');
  await pressButton(/^Mark batch finished/);

  expect(await database.select().from(batches)).toMatchObject([{ status: 'finished' }]);
});

test('the Bottles tab shows the new lot', async () => {
  await openBottleForm();

  await pressButton('Add to inventory');
  await pressButton('Done');

  expect(await screen.findByText('30 of 30 left')).toBeOnTheScreen();
});

test('the suggested count uses the racked volume minus earlier lots', async () => {
  await openBottleForm({
    cellarOperations: [buildOperation({ performedAt: getDaysAgo(5), volumeAfterL: 21 })],
    bottleLots: [buildBottleLot({ countStart: 12, countLeft: 3 })],
  });

  expect(screen.getByLabelText('Bottles filled')).toHaveDisplayValue('16');
});

test('the suggested count follows a typed size', async () => {
  await openBottleForm();

  await enterText('Bottle size', '');
  await enterText('Bottle size', '330');

  expect(screen.getByLabelText('Bottles filled')).toHaveDisplayValue('69');
});

test('a typed count is kept when the size changes', async () => {
  await openBottleForm();

  await enterText('Bottles filled', '6');
  await pressRadio('1500 ml');

  expect(screen.getByLabelText('Bottles filled')).toHaveDisplayValue('6');
});

test('a prefilled size and count replace the suggestion', async () => {
  const { database } = await renderApp({
    records: { batches: [buildBatch()], readings: STABLE_DRY_READINGS },
  });
  await openBatch();
  const { navigation } = screen.UNSAFE_getByType(BatchDetailScreen).props;
  const prefill = { sizeMl: 375, count: 58 };

  await act(async () => navigation.navigate('BottleForm', { batchId: BATCH_ID, prefill }));
  await pressButton('Add to inventory');

  expect(await database.select().from(bottleLots)).toMatchObject([{ sizeMl: 375, countStart: 58 }]);
});

test('a count of 0 is refused', async () => {
  const { database } = await openBottleForm();

  await enterText('Bottles filled', '0');
  await pressButton('Add to inventory');

  expect(screen.getByText('Enter a whole number from 1 to 99999')).toBeOnTheScreen();
  expect(await database.$count(bottleLots)).toBe(0);
});

test('sweet wine without stabilizers names what is missing', async () => {
  await openBottleForm({ readings: buildReadings([9, 1.01], [1, 1.01]) });

  expect(screen.getByText(/At 1.010 it isn't dry.*neither sorbate nor sulfite/)).toBeOnTheScreen();
});

test.each([
  ['Bottle anyway', 1],
  ['Not yet', 0],
])('choosing "%s" for unproven wine creates %d lots', async (choice, expectedCount) => {
  const { database } = await openBottleForm({ readings: [] });

  await pressButton('Add to inventory');
  await pressButton(choice);

  expect(await database.$count(bottleLots)).toBe(expectedCount);
});
