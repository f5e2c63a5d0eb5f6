import type { Product, ProductId } from '../types';

/** A paid purchase. One that still awaits payment or approval is never reported as a transaction. */
export interface StoreTransaction {
  /** The App Store's transaction id, or Google Play's purchase token. */
  id: string;
  store: 'app_store' | 'google_play';
  productId: ProductId;
  /** What the server verifies: the App Store's signed transaction, or the purchase token. */
  token: string;
}

export type BillingPurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** A plan change that takes effect at the next renewal. */
  | { status: 'deferred'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

/**
 * The platform's app store. A method rejects when the store fails, with a `PlatformError` for
 * `store_unavailable`, `purchase_not_allowed` and `already_owned`.
 */
export interface Billing {
  /** Omits any product that the store does not offer. */
  getProducts(): Promise<Product[]>;
  /**
   * Shows the store's purchase sheet. A plan replaces the current one. `publicId` is a UUID that
   * the store attaches to the purchase.
   */
  purchase(productId: ProductId, publicId: string): Promise<BillingPurchaseResult>;
  /** Every purchase that the store account still owns. May ask the user to sign in. */
  restore(): Promise<StoreTransaction[]>;
  openManage(): Promise<void>;
  /** Purchases that are unfinished (App Store) or unacknowledged (Google Play). */
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Call only after the server has recorded it. On Google Play the server acknowledges instead. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Packs that Google Play still lists as owned, which block the next. Empty on the App Store. */
  getUnconsumedPacks(): Promise<StoreTransaction[]>;
  /** Removes a pack from the store's list. Call only after the server has recorded it. */
  consumePack(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions that arrive outside `purchase`. Returns the unsubscribe function. */
  addTransactionListener(listener: (transaction: StoreTransaction) => void): () => void;
}
