import { PACK_PRODUCT_ID, type ProductId } from '../../../types';
import type { Billing, BillingPurchaseResult } from '../../billing';
import { PlatformError } from '../../PlatformError';
import NativeBilling, {
  type NativePurchase,
  type NativePurchaseRequest,
} from '../specs/NativeBilling';
import {
  awaitStoreCall,
  createSharedBilling,
  getOwnedTransactions,
  requestPurchase,
} from './storeCalls';

const STORE = 'google_play';

/** A change to a later entry is an upgrade. */
const PLANS_BY_PERIOD: readonly string[] = [
  'lunula.weekly',
  'lunula.monthly',
  'lunula.yearly',
] satisfies ProductId[];

function createPlanRequest(productId: ProductId, current: NativePurchase): NativePurchaseRequest {
  // Google Play refuses a change whose account id differs from the current subscription's, and a
  // reinstall issues a new publicId. The server links the purchase to the user who posts it.
  const request = { productId, accountId: current.accountId };
  if (current.productId === productId) {
    // Resubscribes to a cancelled plan. For one that still renews, Play answers `already_owned`.
    return request;
  }
  const isUpgrade = PLANS_BY_PERIOD.indexOf(productId) > PLANS_BY_PERIOD.indexOf(current.productId);
  return {
    ...request,
    replacement: { productId: current.productId, token: current.token, isDeferred: !isUpgrade },
  };
}

/** Google Play has no subscription groups: without a replacement it sells a second plan. */
async function purchaseProduct(
  productId: ProductId,
  publicId: string,
): Promise<BillingPurchaseResult> {
  const isPack = productId === PACK_PRODUCT_ID;
  const ownedPurchases = await awaitStoreCall(NativeBilling.getOwnedPurchases());
  const sameTypePurchases = ownedPurchases.filter(
    purchase => (purchase.productId === PACK_PRODUCT_ID) === isPack,
  );
  if (sameTypePurchases.some(purchase => purchase.state === 'pending')) {
    return { status: 'pending' };
  }
  if (sameTypePurchases.some(purchase => purchase.state === 'suspended')) {
    // A paused or on-hold plan can resume by itself, and would then bill beside the new one.
    throw new PlatformError('already_owned');
  }
  const currentPlan = isPack ? undefined : sameTypePurchases[0];
  return requestPurchase(
    STORE,
    currentPlan === undefined
      ? { productId, accountId: publicId }
      : createPlanRequest(productId, currentPlan),
  );
}

export const googlePlayBilling: Billing = {
  ...createSharedBilling(STORE),
  purchase: purchaseProduct,
  restore: () => getOwnedTransactions(STORE),
  // The server's acknowledgement finishes a purchase. A pack stays owned, and so restorable.
  finishTransaction: async () => {},
  async getUnconsumedPacks() {
    const transactions = await getOwnedTransactions(STORE);
    return transactions.filter(transaction => transaction.productId === PACK_PRODUCT_ID);
  },
};
