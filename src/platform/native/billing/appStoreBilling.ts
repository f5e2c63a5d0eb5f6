import type { Billing } from '../../billing';
import NativeBilling from '../specs/NativeBilling';
import {
  addTransactionListener,
  awaitStoreCall,
  completeTransaction,
  getOwnedTransactions,
  getProducts,
  getUnfinishedTransactions,
  openSubscriptionManagement,
  requestPurchase,
} from './storeCalls';

const STORE = 'app_store';

export const appStoreBilling: Billing = {
  getProducts,
  purchase: (productId, publicId) => requestPurchase(STORE, { productId, accountId: publicId }),
  async restore() {
    await awaitStoreCall(NativeBilling.syncPurchases());
    return getOwnedTransactions(STORE);
  },
  openManage: openSubscriptionManagement,
  getUnfinishedTransactions: () => getUnfinishedTransactions(STORE),
  finishTransaction: completeTransaction,
  // Finishing a pack consumes it, so the App Store never has one left to consume.
  getUnconsumedPacks: async () => [],
  consumePack: completeTransaction,
  addTransactionListener: listener => addTransactionListener(STORE, listener),
};
