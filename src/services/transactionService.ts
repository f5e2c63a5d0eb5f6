import type { StoreTransaction } from '../platform';
import { isApiError } from './api/ApiError';
import { deduplicateByKey } from './common/async';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { ServiceContext } from './ServiceContext';

export type RecordOutcome = 'recorded' | 'pending' | 'rejected' | 'unrecorded';

function getRecordOutcome(error: unknown): RecordOutcome {
  if (isApiError(error, 'purchase_pending')) {
    return 'pending';
  }
  return isApiError(error, 'invalid_receipt') ? 'rejected' : 'unrecorded';
}

export type TransactionService = ReturnType<typeof createTransactionService>;

/**
 * Carries paid transactions from the store to the server. The store keeps each one until it is
 * finished, so the app stores nothing and a kill at any point loses nothing.
 */
export function createTransactionService(
  { platform, stores, api }: ServiceContext,
  entitlement: EntitlementService,
) {
  const { billing } = platform;
  const unrecordedTransactionsById = new Map<string, StoreTransaction>();

  async function postTransaction(transaction: StoreTransaction): Promise<RecordOutcome> {
    try {
      entitlement.setEntitlement(await api.recordPurchase(transaction));
    } catch (error) {
      logError(error);
      return getRecordOutcome(error);
    }
    // If finishing fails, the store reports the transaction again and the server ignores the repeat.
    await billing.finishTransaction(transaction).catch(logError);
    return 'recorded';
  }

  const recordTransaction = deduplicateByKey(
    async (transaction: StoreTransaction): Promise<RecordOutcome> => {
      const outcome = await postTransaction(transaction);
      if (outcome === 'unrecorded' || outcome === 'pending') {
        unrecordedTransactionsById.set(transaction.id, transaction);
      } else {
        unrecordedTransactionsById.delete(transaction.id);
      }
      stores.purchase.setState(state => ({
        hasUnrecordedPurchase: unrecordedTransactionsById.size > 0,
        pendingProductIds: state.pendingProductIds.filter(id => id !== transaction.productId),
      }));
      return outcome;
    },
    transaction => transaction.id,
  );

  /** Posts them one at a time, because each can move the user to another billing account. */
  async function recordTransactions(transactions: Iterable<StoreTransaction>) {
    const outcomes: RecordOutcome[] = [];
    for (const transaction of transactions) {
      outcomes.push(await recordTransaction(transaction));
    }
    return outcomes;
  }

  async function recordUnfinishedTransactions(): Promise<void> {
    const transactionsById = new Map(unrecordedTransactionsById);
    const unfinishedTransactions = await billing.getUnfinishedTransactions().catch(logError);
    unfinishedTransactions?.forEach(transaction =>
      transactionsById.set(transaction.id, transaction),
    );
    await recordTransactions(transactionsById.values());
  }

  return { recordTransaction, recordTransactions, recordUnfinishedTransactions };
}
