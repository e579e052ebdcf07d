import { createTestServices } from '../../test/fakeDevice';
import { PURCHASE_REF } from '../../test/fakes/billing';
import {
  loadProduct,
  PRODUCT_TIMEOUT_MS,
  purchasePro,
  reconcileEntitlement,
  restorePro,
} from './purchase';

const PRO_SETTINGS = { proUnlocked: true, purchaseRef: PURCHASE_REF };

async function createServices(billingState, settings = {}) {
  const services = await createTestServices({ settings });
  Object.assign(services.billing, billingState);
  return services;
}

afterEach(() => jest.useRealTimers());

test('loadProduct rejects when the store exceeds the timeout', async () => {
  const services = await createServices({ outcome: 'timeout' });
  jest.useFakeTimers();

  const product = loadProduct(services);
  jest.advanceTimersByTime(PRODUCT_TIMEOUT_MS);

  await expect(product).rejects.toMatchObject({ name: 'BillingError', reason: 'store' });
});

describe('purchasePro', () => {
  test.each([
    ['slow', 'unlocked'],
    ['timeout', 'offline'],
  ])('waits for a %s store and returns %s', async (outcome, expected) => {
    const services = await createServices({ outcome });
    jest.useFakeTimers();

    const result = purchasePro(services);
    await jest.runAllTimersAsync();

    expect(await result).toBe(expected);
  });

  test('a purchase that could not be saved is recovered by reconciliation', async () => {
    const services = await createServices({});
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    expect(await purchasePro(services)).toBe('notSaved');
    expect(await reconcileEntitlement(services)).toBe('unlocked');
  });
});

test.each([
  ['purchased', 'notFound'],
  ['cancelled', 'restoreCancelled'],
  ['failed', 'restoreFailed'],
  ['offline', 'offline'],
])('restorePro keeps Pro under the %s outcome and returns %s', async (outcome, expected) => {
  const services = await createServices({ outcome }, PRO_SETTINGS);

  expect(await restorePro(services)).toBe(expected);
  expect(services.settings.getSettings()).toMatchObject(PRO_SETTINGS);
});

describe('reconcileEntitlement', () => {
  test.each([
    ['an offline store', { outcome: 'offline' }],
    ['a failed query', { outcome: 'failed' }],
    ['an empty result', { entitlement: { status: 'none' } }],
    ['a pending purchase', { entitlement: { status: 'pending' } }],
    ['the refund of another purchase', { entitlement: { status: 'revoked', purchaseRef: 'x' } }],
  ])('keeps Pro after %s', async (_description, billingState) => {
    const services = await createServices(billingState, PRO_SETTINGS);

    expect(await reconcileEntitlement(services)).toBe('unchanged');
    expect(services.settings.getSettings()).toMatchObject(PRO_SETTINGS);
  });

  test('removes Pro when the stored purchase is revoked', async () => {
    const entitlement = { status: 'revoked', purchaseRef: PURCHASE_REF };
    const services = await createServices({ entitlement }, PRO_SETTINGS);

    await reconcileEntitlement(services);

    expect(services.settings.getSettings()).toMatchObject({
      proUnlocked: false,
      purchaseRef: null,
    });
  });

  test('does not unlock a pending purchase', async () => {
    const services = await createServices({ entitlement: { status: 'pending' } });

    await reconcileEntitlement(services);

    expect(services.settings.getSettings().proUnlocked).toBe(false);
  });

  test('stores the reference of a newer purchase', async () => {
    const entitlement = { status: 'owned', purchaseRef: 'newer' };
    const services = await createServices({ entitlement }, PRO_SETTINGS);

    await reconcileEntitlement(services);

    expect(services.settings.getSettings().purchaseRef).toBe('newer');
  });
});
