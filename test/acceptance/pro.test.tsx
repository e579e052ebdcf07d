import { screen } from '@testing-library/react-native';
import { countActiveBatches } from '../../src/database/batchRepository';
import { buildBatch } from '../factories';
import { PURCHASE_REF } from '../fakes/billing';
import { enterText, openBatch, pressButton, renderApp } from '../renderApp';
import { readStoredSettings } from '../storedSettings';

const renderWithActiveBatch = () => renderApp({ records: { batches: [buildBatch()] } });

test('check 2: "+" opens Upgrade when the free tier has an active batch', async () => {
  const { database } = await renderWithActiveBatch();

  await pressButton('New batch');

  expect(screen.getByRole('heading', { name: 'Room for every batch' })).toBeOnTheScreen();
  expect(await countActiveBatches(database)).toBe(1);
});

test('check 3: "+" opens New Batch after the only batch is marked finished', async () => {
  await renderWithActiveBatch();
  await openBatch();
  await pressButton('Batch options');
  await pressButton(/Mark finished/);
  await pressButton('Back');

  await pressButton('New batch');

  expect(screen.getByRole('heading', { name: 'New batch' })).toBeOnTheScreen();
});

test('check 12: a purchase unlocks Pro and allows a second active batch', async () => {
  const services = await renderWithActiveBatch();
  await pressButton('New batch');

  await pressButton('Unlock Pro · $9.99');
  await enterText('Name', 'Damson');
  await pressButton('Save batch');

  expect(await readStoredSettings(services)).toMatchObject({
    proUnlocked: true,
    purchaseRef: PURCHASE_REF,
  });
  expect(await countActiveBatches(services.database)).toBe(2);
});
