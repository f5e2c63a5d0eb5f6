import { AppState } from 'react-native';

import { openEntitlementSocket } from './api/entitlementSocket';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { RecordService } from './recordService';
import type { RefundService } from './refundService';
import type { ServiceContext } from './ServiceContext';
import type { TransactionService } from './transactionService';

export const SYNC_RETRY_INTERVAL_MS = 15_000;

/** Brings the device and the server into agreement whenever the app is open and online. */
export function createSyncService(
  { platform, stores, api }: ServiceContext,
  records: RecordService,
  refunds: RefundService,
  transactions: TransactionService,
  entitlement: EntitlementService,
) {
  function retryFailedWork(): void {
    if (stores.entitlement.getState().hasSyncFailed) {
      entitlement.refreshEntitlement();
    }
    if (stores.purchase.getState().hasUnrecordedPurchase) {
      transactions.recordUnfinishedTransactions();
    }
    refunds.settlePendingRefunds();
  }

  /** Returns the function that disconnects. */
  function connectToServer(): () => void {
    entitlement.refreshEntitlement();
    transactions.recordUnfinishedTransactions();
    records.ensureLoaded().then(refunds.settlePendingRefunds, logError);

    const retryTimer = setInterval(retryFailedWork, SYNC_RETRY_INTERVAL_MS);
    const closeSocket = openEntitlementSocket(
      platform.config.apiUrl,
      api.getAppUserId,
      entitlement.setEntitlement,
    );
    return () => {
      clearInterval(retryTimer);
      closeSocket();
    };
  }

  /** Connects at launch, on foreground and on reconnect. Returns the function that stops. */
  function startSync(): () => void {
    let isForeground = AppState.currentState !== 'background';
    let disconnect: (() => void) | null = null;

    function updateConnection(): void {
      if (isForeground && stores.network.getState().isOnline) {
        disconnect ??= connectToServer();
      } else {
        disconnect?.();
        disconnect = null;
      }
    }

    const appStateSubscription = AppState.addEventListener('change', appState => {
      isForeground = appState !== 'background';
      updateConnection();
    });
    const removeNetworkListener = platform.network.addListener(isOnline => {
      stores.network.setState({ isOnline });
      updateConnection();
    });
    const removeTransactionListener = platform.billing.addTransactionListener(
      transactions.recordTransaction,
    );
    updateConnection();

    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
      removeTransactionListener();
      disconnect?.();
    };
  }

  return { startSync };
}
