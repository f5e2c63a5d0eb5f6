import uuid from 'react-native-uuid';

import {
  PlatformError,
  type Billing,
  type BillingPurchaseResult,
  type StoreTransaction,
} from '../../../src/platform';
import { PACK_PRODUCT_ID, PRODUCT_IDS, type Product, type ProductId } from '../../../src/types';
import { createMemoryStorage, type PersistentStorage } from './memoryStorage';
import { createScenarioStore, type ScenarioStore } from './scenario';

const PURCHASES_KEY = 'lunula.storePurchases';

const TEST_PRICES: Record<ProductId, number> = {
  'lunula.weekly': 3.99,
  'lunula.monthly': 9.99,
  'lunula.yearly': 59.99,
  'lunula.pack10': 6.99,
};

interface FakePurchase {
  transaction: StoreTransaction;
  state: 'pending' | 'unfinished' | 'finished' | 'consumed';
}

interface FakeBillingOptions {
  scenario?: ScenarioStore;
  storage?: PersistentStorage;
  /** Google Play sells no pack while the previous one is unconsumed. */
  store?: StoreTransaction['store'];
  onOpenManage?: () => void;
}

/** An app store whose receipts the dev server accepts. `scenario.purchase` sets each outcome. */
export class FakeBilling implements Billing {
  private readonly options: Required<FakeBillingOptions>;
  private readonly listeners = new Set<(transaction: StoreTransaction) => void>();

  constructor(options: FakeBillingOptions = {}) {
    this.options = {
      scenario: createScenarioStore(),
      storage: createMemoryStorage(),
      store: 'app_store',
      onOpenManage: () => {},
      ...options,
    };
  }

  async getProducts(): Promise<Product[]> {
    this.assertStoreAvailable();
    if (this.options.scenario.getState().purchase === 'store_loading') {
      return new Promise(() => {});
    }
    return PRODUCT_IDS.map(id => ({
      id,
      displayPrice: `$${TEST_PRICES[id].toFixed(2)}`,
      price: TEST_PRICES[id],
      currencyCode: 'USD',
    }));
  }

  async purchase(productId: ProductId): Promise<BillingPurchaseResult> {
    this.assertStoreAvailable();
    if (productId === PACK_PRODUCT_ID && (await this.getUnconsumedPacks()).length > 0) {
      throw new PlatformError('already_owned');
    }
    switch (this.options.scenario.getState().purchase) {
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new PlatformError('store_unavailable');
      case 'not_allowed':
        throw new PlatformError('purchase_not_allowed');
      case 'pending':
        this.addPurchase(productId, 'pending');
        return { status: 'pending' };
      default:
        return { status: 'purchased', transaction: this.addPurchase(productId, 'unfinished') };
    }
  }

  /** Lists the packs that are not consumed, and the latest plan. */
  async restore(): Promise<StoreTransaction[]> {
    this.assertStoreAvailable();
    const owned = this.getTransactions('unfinished', 'finished');
    const plans = owned.filter(({ productId }) => productId !== PACK_PRODUCT_ID);
    return [...owned.filter(({ productId }) => productId === PACK_PRODUCT_ID), ...plans.slice(-1)];
  }

  async openManage(): Promise<void> {
    this.options.onOpenManage();
  }

  async getUnfinishedTransactions(): Promise<StoreTransaction[]> {
    return this.getTransactions('unfinished');
  }

  async finishTransaction(transaction: StoreTransaction): Promise<void> {
    this.setPurchaseState(transaction, 'finished');
  }

  async getUnconsumedPacks(): Promise<StoreTransaction[]> {
    return this.getTransactions('unfinished', 'finished').filter(
      ({ store, productId }) => store === 'google_play' && productId === PACK_PRODUCT_ID,
    );
  }

  async consumePack(transaction: StoreTransaction): Promise<void> {
    this.setPurchaseState(transaction, 'consumed');
  }

  addTransactionListener(listener: (transaction: StoreTransaction) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates the approval or late payment of every pending purchase. */
  approvePendingPurchases(): void {
    for (const transaction of this.getTransactions('pending')) {
      this.setPurchaseState(transaction, 'unfinished');
      this.listeners.forEach(listener => listener(transaction));
    }
  }

  private assertStoreAvailable(): void {
    const { network, purchase } = this.options.scenario.getState();
    if (network === 'offline' || purchase === 'store_unavailable') {
      throw new PlatformError('store_unavailable');
    }
  }

  private readPurchases(): FakePurchase[] {
    return JSON.parse(this.options.storage.getItem(PURCHASES_KEY) ?? '[]');
  }

  private writePurchases(purchases: FakePurchase[]): void {
    this.options.storage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
  }

  private getTransactions(...states: FakePurchase['state'][]): StoreTransaction[] {
    return this.readPurchases()
      .filter(({ state }) => states.includes(state))
      .map(({ transaction }) => transaction);
  }

  private addPurchase(productId: ProductId, state: FakePurchase['state']): StoreTransaction {
    const token = `dev-${uuid.v4()}`;
    const transaction = { id: token, store: this.options.store, productId, token };
    this.writePurchases([...this.readPurchases(), { transaction, state }]);
    return transaction;
  }

  private setPurchaseState({ id }: StoreTransaction, state: FakePurchase['state']): void {
    this.writePurchases(
      this.readPurchases().map(purchase =>
        purchase.transaction.id === id ? { ...purchase, state } : purchase,
      ),
    );
  }
}
