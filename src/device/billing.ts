export interface Product {
  /** The localized price from the store. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchaseRef: string }
  | { status: 'pending' | 'cancelled' }
  | { status: 'failed'; reason: 'offline' | 'store' };

export type Entitlement =
  | { status: 'owned' | 'revoked'; purchaseRef: string }
  /** `none` is also the answer for another store account, no account or an empty store cache. */
  | { status: 'pending' | 'none' };

/** `cancelled` means that the user dismissed the store's dialog. */
export type BillingErrorReason = 'offline' | 'cancelled' | 'store';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string) {
    super(message);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** The store's one-time Pro product. Every rejection is a `BillingError`. */
export interface Billing {
  /** Rejects when the store is unreachable or lacks the product. */
  getProduct(): Promise<Product>;
  /** Never rejects. */
  purchase(): Promise<PurchaseResult>;
  /** Resolves to the owned purchase reference, or null. It can prompt for sign-in. */
  restore(): Promise<string | null>;
  /** Reads the store's records on this device. It never prompts. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports approvals, refunds and purchases made elsewhere. Returns an unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
}
