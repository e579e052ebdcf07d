export interface Product {
  /** The localized price from the store. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchaseRef: string }
  | { status: 'pending' | 'cancelled' }
  | { status: 'failed'; reason: 'offline' | 'store' };

/** The store's one-time Pro product. */
export interface Billing {
  /** Rejects when the store is unreachable or lacks the product. */
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to the owned purchase reference, or null. Rejects when the query fails. */
  restore(): Promise<string | null>;
}
