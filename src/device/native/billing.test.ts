import { nativeBilling, PRO_PRODUCT_ID } from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getDisplayPrice: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  getEntitlement: jest.fn(),
  onPurchaseUpdated: jest.fn(),
}));

const OWNED = { status: 'owned', purchaseRef: '2001' };
const REVOKED = { status: 'revoked', purchaseRef: '2001' };
const PENDING = { status: 'pending', purchaseRef: '' };
const NONE = { status: 'none', purchaseRef: '' };

const createNativeError = code => Object.assign(new Error('Store error'), { code });

beforeEach(() => jest.clearAllMocks());

test('getProduct returns the price of the Pro product', async () => {
  NativeBilling.getDisplayPrice.mockResolvedValue('9,99 €');

  expect(await nativeBilling.getProduct()).toEqual({ displayPrice: '9,99 €' });
  expect(NativeBilling.getDisplayPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID);
});

test.each([
  [OWNED, { status: 'purchased', purchaseRef: '2001' }],
  [PENDING, { status: 'pending' }],
  [NONE, { status: 'failed', reason: 'store' }],
  [REVOKED, { status: 'failed', reason: 'store' }],
])('purchase converts %j to %j', async (entitlement, expected) => {
  NativeBilling.purchase.mockResolvedValue(entitlement);

  expect(await nativeBilling.purchase()).toEqual(expected);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['offline', { status: 'failed', reason: 'offline' }],
  ['store', { status: 'failed', reason: 'store' }],
  ['EUNSPECIFIED', { status: 'failed', reason: 'store' }],
])('purchase converts the error code %s to %j', async (code, expected) => {
  NativeBilling.purchase.mockRejectedValue(createNativeError(code));

  expect(await nativeBilling.purchase()).toEqual(expected);
});

test.each([
  [OWNED, '2001'],
  [REVOKED, null],
  [PENDING, null],
  [NONE, null],
])('restore converts %j to %j', async (entitlement, expected) => {
  NativeBilling.restore.mockResolvedValue(entitlement);

  expect(await nativeBilling.restore()).toBe(expected);
});

test.each([
  [OWNED, OWNED],
  [REVOKED, REVOKED],
  [NONE, { status: 'none' }],
])('getEntitlement converts %j to %j', async (entitlement, expected) => {
  NativeBilling.getEntitlement.mockResolvedValue(entitlement);

  expect(await nativeBilling.getEntitlement()).toEqual(expected);
});

test.each([
  ['getProduct', 'getDisplayPrice'],
  ['restore', 'restore'],
  ['getEntitlement', 'getEntitlement'],
])('%s rejects with a BillingError', async (method, nativeMethod) => {
  NativeBilling[nativeMethod].mockRejectedValue(createNativeError('offline'));

  await expect(nativeBilling[method]()).rejects.toMatchObject({
    name: 'BillingError',
    reason: 'offline',
  });
});

test('subscribeToUpdates reports only the Pro product', () => {
  const listener = jest.fn();
  nativeBilling.subscribeToUpdates(listener);
  const [emitUpdate] = NativeBilling.onPurchaseUpdated.mock.lastCall;

  emitUpdate('other.product');
  emitUpdate(PRO_PRODUCT_ID);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  NativeBilling.onPurchaseUpdated.mockReturnValue({ remove });

  nativeBilling.subscribeToUpdates(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
