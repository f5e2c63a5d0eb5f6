import type { Design, DesignErrorCode } from '../types';
import { isApiError } from './api/ApiError';
import { deduplicateByKey } from './common/async';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { RecordService } from './recordService';
import { getDesignErrorCode, type ResultService } from './resultService';
import type { ServiceContext } from './ServiceContext';

/** True while another call to the server can settle the design without the user's help. */
export function isAwaitingServer({ isRefundPending, errorCode }: Design): boolean {
  return isRefundPending && errorCode !== 'storage_full';
}

export type RefundService = ReturnType<typeof createRefundService>;

/** Ends every failed attempt in one of two states: refunded, or paid for and in the Gallery. */
export function createRefundService(
  { stores, api }: ServiceContext,
  records: RecordService,
  results: ResultService,
  entitlement: EntitlementService,
) {
  function markFailed(designId: string, errorCode: DesignErrorCode): Promise<void> {
    return records.setDesignState(designId, { status: 'failed', errorCode, isRefundPending: true });
  }

  async function recoverResult(design: Design): Promise<void> {
    try {
      await results.fetchResult(design);
    } catch (error) {
      await markFailed(design.id, getDesignErrorCode(error));
    }
    entitlement.refresh();
  }

  /** Resolves to false when the server gave no answer, so the refund is still in doubt. */
  const settleRefund = deduplicateByKey(async (designId: string): Promise<boolean> => {
    const design = records.findDesign(designId);
    if (!design?.isRefundPending) {
      return true;
    }
    if (!stores.network.getState().isOnline) {
      return false;
    }
    try {
      entitlement.setEntitlement(await api.refundCredit(designId));
      await records.setDesignState(designId, { isRefundPending: false });
    } catch (error) {
      if (!isApiError(error, 'already_committed')) {
        logError(error);
        return false;
      }
      await recoverResult(design);
    }
    return true;
  });

  async function settleRefunds(designs: readonly Design[]): Promise<void> {
    const pendingDesigns = designs.filter(design => design.isRefundPending);
    await Promise.all(pendingDesigns.map(design => settleRefund(design.id)));
  }

  return { markFailed, settleRefund, settleRefunds };
}
