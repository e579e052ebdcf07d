import { BillingError, type Entitlement, type Product } from '../device/billing';
import type { AppServices } from './appServices';

export const PRODUCT_TIMEOUT_MS = 15_000;

/** `notSaved` means that the store granted Pro and the settings write failed. */
type UnlockOutcome = 'unlocked' | 'notSaved';
export type PurchaseOutcome = UnlockOutcome | 'pending' | 'cancelled' | 'offline' | 'failed';
export type RestoreOutcome =
  UnlockOutcome | 'notFound' | 'restoreCancelled' | 'offline' | 'restoreFailed';
export type ReconcileOutcome = UnlockOutcome | 'revoked' | 'unchanged';

const RESTORE_FAILURES = {
  offline: 'offline',
  cancelled: 'restoreCancelled',
  store: 'restoreFailed',
} as const;

/** Rejects with a `BillingError`, at the latest after `PRODUCT_TIMEOUT_MS`. */
export function loadProduct({ billing }: AppServices): Promise<Product> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new BillingError('store', `getProduct exceeded ${PRODUCT_TIMEOUT_MS} ms`)),
      PRODUCT_TIMEOUT_MS,
    );
    billing
      .getProduct()
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}

/** Has no timeout, because the store's dialog can stay open for minutes. */
export async function purchasePro(services: AppServices): Promise<PurchaseOutcome> {
  const result = await services.billing.purchase();
  if (result.status === 'purchased') return unlockPro(services, result.purchaseRef);
  if (result.status === 'failed') return result.reason === 'offline' ? 'offline' : 'failed';
  return result.status;
}

export async function restorePro(services: AppServices): Promise<RestoreOutcome> {
  try {
    const purchaseRef = await services.billing.restore();
    return purchaseRef === null ? 'notFound' : await unlockPro(services, purchaseRef);
  } catch (error) {
    return RESTORE_FAILURES[error instanceof BillingError ? error.reason : 'store'];
  }
}

/**
 * Applies the store's records to the settings. Only an explicit revocation of the stored purchase
 * removes Pro: a failed query or an empty result does not show that the user was refunded.
 */
export async function reconcileEntitlement(services: AppServices): Promise<ReconcileOutcome> {
  const entitlement = await findEntitlement(services);
  const { proUnlocked, purchaseRef } = services.settings.getSettings();

  if (entitlement?.status === 'owned') {
    if (!proUnlocked) return unlockPro(services, entitlement.purchaseRef);
    if (entitlement.purchaseRef !== purchaseRef) {
      await services.settings.updateSettings({ purchaseRef: entitlement.purchaseRef });
    }
  } else if (entitlement?.status === 'revoked' && entitlement.purchaseRef === purchaseRef) {
    await services.settings.updateSettings({ proUnlocked: false, purchaseRef: null });
    return 'revoked';
  }
  return 'unchanged';
}

/** Resolves to null when the store cannot answer, which is routine for an offline app. */
async function findEntitlement({ billing }: AppServices): Promise<Entitlement | null> {
  try {
    return await billing.getEntitlement();
  } catch (error) {
    if (error instanceof BillingError) return null;
    throw error;
  }
}

function unlockPro({ settings }: AppServices, purchaseRef: string): Promise<UnlockOutcome> {
  return settings.updateSettings({ proUnlocked: true, purchaseRef }).then(
    () => 'unlocked',
    () => 'notSaved',
  );
}
