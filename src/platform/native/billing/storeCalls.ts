import { PRODUCT_IDS, type Product, type ProductId } from '../../../types';
import type { Billing, BillingPurchaseResult, StoreTransaction } from '../../billing';
import { PlatformError } from '../../PlatformError';
import { getNativeErrorCode } from '../nativeError';
import NativeBilling, {
  type NativePurchase,
  type NativePurchaseRequest,
} from '../specs/NativeBilling';

type Store = StoreTransaction['store'];

const HANDLED_ERROR_CODES = ['store_unavailable', 'purchase_not_allowed', 'already_owned'] as const;

/** Awaits a `NativeBilling` call, and converts the rejections that the app handles. */
export async function awaitStoreCall<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const code = HANDLED_ERROR_CODES.find(candidate => candidate === getNativeErrorCode(error));
    throw code === undefined ? error : new PlatformError(code, { cause: error });
  }
}

function isProductId(id: string): id is ProductId {
  return PRODUCT_IDS.some(productId => productId === id);
}

/** Keeps the paid purchases of products that this version knows. */
function toTransactions(store: Store, purchases: NativePurchase[]): StoreTransaction[] {
  return purchases.flatMap(({ id, productId, token, state }) =>
    state === 'purchased' && isProductId(productId) ? [{ id, store, productId, token }] : [],
  );
}

async function getProducts(): Promise<Product[]> {
  const products = await awaitStoreCall(NativeBilling.getProducts(PRODUCT_IDS));
  return PRODUCT_IDS.flatMap(id => {
    const product = products.find(candidate => candidate.id === id);
    return product === undefined ? [] : [{ ...product, id }];
  });
}

export async function requestPurchase(
  store: Store,
  request: NativePurchaseRequest,
): Promise<BillingPurchaseResult> {
  const { status, purchase } = await awaitStoreCall(NativeBilling.purchase(request));
  if (status !== 'purchased') {
    return { status };
  }
  const [transaction] = toTransactions(store, purchase === undefined ? [] : [purchase]);
  if (transaction === undefined) {
    throw new Error(`The store returned no transaction for productId=${request.productId}`);
  }
  // Both stores answer a change that starts at the next renewal with the current plan's product.
  const isDeferred = transaction.productId !== request.productId;
  return { status: isDeferred ? 'deferred' : 'purchased', transaction };
}

export async function getOwnedTransactions(store: Store): Promise<StoreTransaction[]> {
  return toTransactions(store, await awaitStoreCall(NativeBilling.getOwnedPurchases()));
}

export function completeTransaction(transaction: StoreTransaction): Promise<void> {
  return awaitStoreCall(NativeBilling.completePurchase(transaction.id));
}

function addTransactionListener(
  store: Store,
  listener: (transaction: StoreTransaction) => void,
): () => void {
  const subscription = NativeBilling.onPurchaseUpdated(purchase => {
    toTransactions(store, [purchase]).forEach(transaction => listener(transaction));
  });
  // StoreKit delivers unfinished transactions once a launch, so the subscription comes first.
  NativeBilling.observePurchases();
  return () => subscription.remove();
}

/** The `Billing` methods that are the same for both stores. */
export function createSharedBilling(store: Store) {
  return {
    getProducts,
    openManage: () => awaitStoreCall(NativeBilling.openSubscriptionManagement()),
    getUnfinishedTransactions: async () =>
      toTransactions(store, await awaitStoreCall(NativeBilling.getUnfinishedPurchases())),
    consumePack: completeTransaction,
    addTransactionListener: listener => addTransactionListener(store, listener),
  } satisfies Partial<Billing>;
}
