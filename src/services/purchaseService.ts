import { isPlatformError, type BillingPurchaseResult } from '../platform';
import {
  PACK_PRODUCT_ID,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../types';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { ServiceContext } from './ServiceContext';
import type { TransactionService } from './transactionService';

function getFailureOutcome(error: unknown): PurchaseOutcome {
  if (isPlatformError(error, 'purchase_not_allowed')) {
    return 'not_allowed';
  }
  return isPlatformError(error, 'already_owned') ? 'already_owned' : 'failed';
}

export function createPurchaseService(
  { platform, stores }: ServiceContext,
  transactions: TransactionService,
  entitlement: EntitlementService,
) {
  const { billing } = platform;

  function isBusy(): boolean {
    const { purchasingProductId, isRestoring } = stores.purchase.getState();
    return purchasingProductId !== null || isRestoring;
  }

  /** Prices that are already loaded stay visible while they refresh, and if that fails. */
  async function loadProducts(): Promise<void> {
    if (stores.purchase.getState().products.length === 0) {
      stores.purchase.setState({ productsStatus: 'loading' });
    }
    const loadedProducts = await billing.getProducts().catch(logError);
    const products = [...(loadedProducts ?? stores.purchase.getState().products)].sort(
      (first, second) => PRODUCT_IDS.indexOf(first.id) - PRODUCT_IDS.indexOf(second.id),
    );
    stores.purchase.setState({ products, productsStatus: products.length ? 'loaded' : 'failed' });
  }

  /**
   * Google Play sells a pack only once the last one is consumed, and never lists a consumed pack
   * again. Posting it first links this user to its credits, which matters after a reinstall.
   * Resolves to the outcome that stops the purchase, or to null.
   */
  async function consumeOwnedPacks(): Promise<PurchaseOutcome | null> {
    for (const pack of await billing.getUnconsumedPacks()) {
      const outcome = await transactions.recordTransaction(pack);
      if (outcome !== 'recorded') {
        return outcome === 'rejected' ? 'rejected' : 'unreachable';
      }
      await billing.consumePack(pack);
    }
    return null;
  }

  async function completePurchase(
    productId: ProductId,
    result: BillingPurchaseResult,
  ): Promise<PurchaseOutcome> {
    if (result.status === 'pending') {
      stores.purchase.setState(state => ({
        pendingProductIds: [...new Set([...state.pendingProductIds, productId])],
      }));
      return 'pending';
    }
    if (result.status === 'cancelled') {
      return 'cancelled';
    }
    const outcome = await transactions.recordTransaction(result.transaction);
    return outcome === 'recorded' ? result.status : outcome;
  }

  async function runPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    // No payment starts before the user exists and the server answers.
    const isReachable = await entitlement.refreshEntitlement();
    const publicId = stores.entitlement.getState().entitlement?.publicId;
    if (!isReachable || !publicId) {
      return 'unreachable';
    }
    const blockingOutcome = productId === PACK_PRODUCT_ID ? await consumeOwnedPacks() : null;
    return (
      blockingOutcome ?? completePurchase(productId, await billing.purchase(productId, publicId))
    );
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    if (isBusy()) {
      return 'ignored';
    }
    if (!stores.network.getState().isOnline) {
      return 'offline';
    }
    stores.purchase.setState({ purchasingProductId: productId });
    try {
      return await runPurchase(productId);
    } catch (error) {
      logError(error);
      return getFailureOutcome(error);
    } finally {
      stores.purchase.setState({ purchasingProductId: null });
    }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    if (isBusy()) {
      return 'ignored';
    }
    if (!stores.network.getState().isOnline) {
      return 'offline';
    }
    stores.purchase.setState({ isRestoring: true });
    try {
      const outcomes = await transactions.recordTransactions(await billing.restore());
      if (outcomes.length === 0) {
        return 'nothing';
      }
      return outcomes.includes('recorded') && !outcomes.includes('unrecorded')
        ? 'restored'
        : 'failed';
    } catch (error) {
      logError(error);
      return 'failed';
    } finally {
      stores.purchase.setState({ isRestoring: false });
    }
  }

  async function openManage(): Promise<'opened' | 'failed'> {
    try {
      await billing.openManage();
      entitlement.refreshEntitlement();
      return 'opened';
    } catch (error) {
      logError(error);
      return 'failed';
    }
  }

  return { loadProducts, purchaseProduct, restorePurchases, openManage };
}
