import type { Billing } from '../../src/device/billing';

export const BILLING_OUTCOMES = ['purchased', 'cancelled'] as const;

export interface FakeBilling extends Billing {
  outcome: (typeof BILLING_OUTCOMES)[number];
}

export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'purchased',
    getProduct: async () => ({ displayPrice: '$9.99' }),
    purchase: async () =>
      billing.outcome === 'purchased'
        ? { status: 'purchased', purchaseRef: 'sandbox' }
        : { status: 'cancelled' },
    restore: async () => null,
  };
  return billing;
}
