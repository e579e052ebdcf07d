import { BillingError, type Billing, type Entitlement } from '../../src/device/billing';

export const BILLING_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'offline',
  'priceUnavailable',
  'alreadyOwned',
  'slow',
  'timeout',
] as const;

type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const PURCHASE_REF = 'sandbox';

const OWNED: Entitlement = { status: 'owned', purchaseRef: PURCHASE_REF };

export interface FakeBilling extends Billing {
  /** `slow` succeeds after its delay. `timeout` fails after its delay, as `offline` does. */
  outcome: BillingOutcome;
  /** How long each request takes under an outcome. */
  delaysMs: Partial<Record<BillingOutcome, number>>;
  /** What the store has recorded for this account. */
  entitlement: Entitlement;
  /** Changes `entitlement` and notifies subscribers, as an approval or a refund does. */
  emitUpdate(entitlement: Entitlement): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();

  /** Waits for the outcome's delay and resolves to whether the store answered. */
  async function contactStore(): Promise<boolean> {
    const { outcome } = billing;
    const delayMs = billing.delaysMs[outcome];
    if (delayMs) await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    return outcome !== 'offline' && outcome !== 'timeout';
  }

  async function requireStore(): Promise<void> {
    if (!(await contactStore())) throw new BillingError('offline', 'The store is unreachable');
  }

  const billing: FakeBilling = {
    outcome: 'purchased',
    delaysMs: { slow: 3000, timeout: 30_000 },
    entitlement: { status: 'none' },

    getProduct: async () => {
      await requireStore();
      if (billing.outcome === 'priceUnavailable') throw new BillingError('store', 'No product');
      return { displayPrice: '$9.99' };
    },

    purchase: async () => {
      if (!(await contactStore())) return { status: 'failed', reason: 'offline' };
      switch (billing.outcome) {
        case 'cancelled':
          return { status: 'cancelled' };
        case 'failed':
        case 'priceUnavailable':
          return { status: 'failed', reason: 'store' };
        case 'pending':
          billing.entitlement = { status: 'pending' };
          return { status: 'pending' };
        default:
          billing.entitlement = OWNED;
          return { status: 'purchased', purchaseRef: PURCHASE_REF };
      }
    },

    restore: async () => {
      await requireStore();
      if (billing.outcome === 'cancelled') throw new BillingError('cancelled', 'Sign-in cancelled');
      if (billing.outcome === 'failed') throw new BillingError('store', 'The query failed');
      // The purchase was made on another device, so only a restore finds it.
      if (billing.outcome === 'alreadyOwned') billing.entitlement = OWNED;
      return billing.entitlement.status === 'owned' ? billing.entitlement.purchaseRef : null;
    },

    getEntitlement: async () => {
      await requireStore();
      if (billing.outcome === 'failed') throw new BillingError('store', 'The query failed');
      return billing.entitlement;
    },

    subscribeToUpdates: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitUpdate: entitlement => {
      billing.entitlement = entitlement;
      listeners.forEach(listener => listener());
    },
  };
  return billing;
}
