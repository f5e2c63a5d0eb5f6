import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type NativePurchase = {
  /** The App Store's transaction id, or Google Play's purchase token. */
  id: string;
  productId: string;
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  token: string;
  /** `suspended` is a Google Play subscription that is paused or on hold. */
  state: 'purchased' | 'pending' | 'suspended';
  /** Google Play only: the `accountId` of the request that made this purchase. */
  accountId?: string;
};

export type NativePurchaseRequest = {
  productId: string;
  /** A UUID: the App Store's `appAccountToken`, or Google Play's obfuscated account id. */
  accountId?: string;
  /** Google Play only. The App Store replaces a plan within its subscription group by itself. */
  replacement?: {
    productId: string;
    token: string;
    /** Selects `DEFERRED` when true and `CHARGE_FULL_PRICE` when false. */
    isDeferred: boolean;
  };
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  purchase?: NativePurchase;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android. A rejection's `code` is `store_unavailable`,
 * `purchase_not_allowed`, `already_owned` or `store_error`.
 */
export interface Spec extends TurboModule {
  getProducts(productIds: ReadonlyArray<string>): Promise<NativeProduct[]>;
  purchase(request: NativePurchaseRequest): Promise<NativePurchaseResult>;
  /** Current subscriptions, and the packs that the store still lists. */
  getOwnedPurchases(): Promise<NativePurchase[]>;
  /** Paid purchases that are unfinished (App Store) or unacknowledged (Google Play). */
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  /** Finishes an App Store transaction, or consumes a Google Play pack. */
  completePurchase(purchaseId: string): Promise<void>;
  /** Refreshes the device's purchase list from the App Store. Google Play needs no such call. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Starts `onPurchaseUpdated`. Later calls have no effect. */
  observePurchases(): void;
  /** A purchase that changed outside a `purchase` call. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
