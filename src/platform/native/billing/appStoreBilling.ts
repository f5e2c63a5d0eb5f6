import type { Billing } from '../../billing';
import NativeBilling from '../specs/NativeBilling';
import {
  awaitStoreCall,
  completeTransaction,
  createSharedBilling,
  getOwnedTransactions,
  requestPurchase,
} from './storeCalls';

const STORE = 'app_store';

export const appStoreBilling: Billing = {
  ...createSharedBilling(STORE),
  purchase: (productId, publicId) => requestPurchase(STORE, { productId, accountId: publicId }),
  async restore() {
    await awaitStoreCall(NativeBilling.syncPurchases());
    return getOwnedTransactions(STORE);
  },
  finishTransaction: completeTransaction,
  // Finishing a pack consumes it, so the App Store never has one left to consume.
  getUnconsumedPacks: async () => [],
};
