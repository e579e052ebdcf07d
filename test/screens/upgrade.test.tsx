import { act, fireEvent, screen } from '@testing-library/react-native';
import { countActiveBatches } from '../../src/database/batchRepository';
import { buildBatch } from '../factories';
import { createTestServices } from '../fakeDevice';
import { PURCHASE_REF } from '../fakes/billing';
import {
  launchApp,
  openBatch,
  pressButton,
  pressTab,
  renderApp,
  returnToForeground,
  waitUntilIdle,
} from '../renderApp';
import { readStoredSettings } from '../storedSettings';

const PURCHASE_LABEL = 'Unlock Pro · $9.99';
const OWNED = { status: 'owned', purchaseRef: PURCHASE_REF };
const PRO_SETTINGS = { proUnlocked: true, purchaseRef: PURCHASE_REF };

const renderAtFreeLimit = () => renderApp({ records: { batches: [buildBatch()] } });

async function openUpgrade(outcome = 'purchased') {
  const services = await renderAtFreeLimit();
  services.billing.outcome = outcome;
  await pressButton('New batch');
  return services;
}

/** Blocks the next call of `billing[method]` and returns a function that completes it. */
function deferNextCall(billing, method) {
  const runOriginal = billing[method];
  let resolveCall;
  jest
    .spyOn(billing, method)
    .mockImplementationOnce(() => new Promise(resolve => (resolveCall = resolve)));
  return async () => {
    await act(async () => resolveCall(runOriginal()));
    await waitUntilIdle();
  };
}

async function emitStoreUpdate(billing, entitlement) {
  await act(async () => billing.emitUpdate(entitlement));
  await waitUntilIdle();
}

describe('price', () => {
  test('the button is busy until the price arrives', async () => {
    const { billing } = await renderAtFreeLimit();
    const completeCall = deferNextCall(billing, 'getProduct');

    await pressButton('New batch');
    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();

    await completeCall();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).not.toBeBusy();
  });

  test.each([
    ['priceUnavailable', 'Price unavailable'],
    ['offline', 'No connection'],
  ])('%s shows "%s", and Retry loads the price', async (outcome, title) => {
    const { billing } = await openUpgrade(outcome);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Unlock Pro/ })).toBeNull();

    billing.outcome = 'purchased';
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'Purchase not completed'],
    ['offline', 'No connection'],
    ['pending', 'Waiting for approval'],
  ])('%s shows "%s" and leaves Pro locked', async (outcome, title) => {
    const services = await openUpgrade();
    services.billing.outcome = outcome;

    await pressButton(PURCHASE_LABEL);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect((await readStoredSettings(services)).proUnlocked).toBe(false);
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await openUpgrade();
    deferNextCall(billing, 'purchase');

    const button = screen.getByRole('button', { name: PURCHASE_LABEL });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.purchase).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test('a purchase that completes after the screen closed unlocks Pro in place', async () => {
    const services = await openUpgrade();
    const completeCall = deferNextCall(services.billing, 'purchase');
    await pressButton(PURCHASE_LABEL);
    await pressButton('Close');

    await completeCall();

    expect((await readStoredSettings(services)).proUnlocked).toBe(true);
    expect(screen.getByRole('heading', { name: 'Cellar' })).toBeOnTheScreen();
  });

  test('an approved pending purchase continues to New Batch', async () => {
    const { billing } = await openUpgrade('pending');
    await pressButton(PURCHASE_LABEL);

    await emitStoreUpdate(billing, OWNED);

    expect(screen.getByRole('heading', { name: 'New batch' })).toBeOnTheScreen();
  });

  test('a purchase started from More returns to More', async () => {
    await renderApp();
    await pressTab('More');
    await pressButton(/Upgrade to Pro/);

    await pressButton(PURCHASE_LABEL);

    expect(screen.getByRole('button', { name: /Demijohn Pro/ })).toBeOnTheScreen();
  });

  test('a purchase continues by reactivating the batch', async () => {
    const finishedBatch = buildBatch({
      id: 'batch-2',
      name: 'Damson',
      status: 'finished',
      finishedAt: '2026-10-14',
    });
    const { database } = await renderApp({ records: { batches: [buildBatch(), finishedBatch] } });
    await openBatch('Damson');
    await pressButton('Batch options');
    await pressButton(/Reactivate/);

    await pressButton(PURCHASE_LABEL);

    expect(await countActiveBatches(database)).toBe(2);
    expect(screen.getByRole('heading', { name: 'Damson' })).toBeOnTheScreen();
  });

  test('an owner is offered no purchase', async () => {
    await renderApp({ settings: PRO_SETTINGS });
    await pressTab('More');

    await pressButton(/Demijohn Pro/);

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Unlock Pro/ })).toBeNull();
  });
});

describe('restore', () => {
  test('a restore on Upgrade continues to New Batch', async () => {
    await openUpgrade('alreadyOwned');

    await pressButton('Restore purchase');

    expect(screen.getByRole('heading', { name: 'New batch' })).toBeOnTheScreen();
  });

  test.each([
    ['alreadyOwned', 'Your Pro purchase is restored'],
    ['purchased', /No Pro purchase was found/],
    ['offline', /The store can't be reached/],
  ])('More reports the %s outcome', async (outcome, message) => {
    const { billing } = await renderApp();
    billing.outcome = outcome;
    await pressTab('More');

    await pressButton(/Restore purchase/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('reconciliation', () => {
  test('launch unlocks an owned purchase without the sign-in prompt of restore', async () => {
    const services = await createTestServices();
    services.billing.entitlement = OWNED;
    jest.spyOn(services.billing, 'restore');

    await launchApp(services);

    expect(screen.getByText('Demijohn Pro is unlocked')).toBeOnTheScreen();
    expect(services.billing.restore).not.toHaveBeenCalled();
  });

  test('returning to the foreground finds a payment completed elsewhere', async () => {
    const { billing } = await renderApp();
    billing.entitlement = OWNED;

    await returnToForeground();

    expect(screen.getByText('Demijohn Pro is unlocked')).toBeOnTheScreen();
  });

  test('a refund is reported', async () => {
    const { billing } = await renderApp({ settings: PRO_SETTINGS });

    await emitStoreUpdate(billing, { status: 'revoked', purchaseRef: PURCHASE_REF });

    expect(screen.getByText(/The store has withdrawn your Pro purchase/)).toBeOnTheScreen();
  });
});
