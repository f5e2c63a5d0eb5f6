import type { Design, DesignErrorCode } from '../types';
import { isApiError } from './api/ApiError';
import { deduplicateByKey } from './common/async';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { RecordService } from './recordService';
import { getDesignErrorCode, type ResultService } from './resultService';
import type { ServiceContext } from './ServiceContext';

const TRANSIENT_ERROR_CODES: readonly DesignErrorCode[] = ['network', 'server', 'timeout'];

export type RefundService = ReturnType<typeof createRefundService>;

/** Ends every failed attempt in one of two states: refunded, or paid for and in the Gallery. */
export function createRefundService(
  { stores, api }: ServiceContext,
  records: RecordService,
  results: ResultService,
  entitlement: EntitlementService,
) {
  /** Paid designs whose image cannot be fetched until the user acts, such as by freeing space. */
  const blockedDesignIds = new Set<string>();

  function markFailed(designId: string, errorCode: DesignErrorCode): Promise<void> {
    return records.tryUpdateDesign(designId, {
      status: 'failed',
      errorCode,
      isRefundPending: true,
    });
  }

  async function recoverResult(design: Design): Promise<void> {
    blockedDesignIds.delete(design.id);
    try {
      await results.fetchResult(design);
    } catch (error) {
      const errorCode = getDesignErrorCode(error);
      if (!TRANSIENT_ERROR_CODES.includes(errorCode) || isApiError(error, 'design_conflict')) {
        blockedDesignIds.add(design.id);
      }
      await markFailed(design.id, errorCode);
    }
    entitlement.refreshEntitlement();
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
      await records.tryUpdateDesign(designId, { isRefundPending: false });
    } catch (error) {
      if (!isApiError(error, 'already_committed')) {
        logError(error);
        return false;
      }
      await recoverResult(design);
    }
    return true;
  });

  /** True while a later attempt may still refund the design, or fetch its paid image. */
  function canSettleLater(design: Design): boolean {
    return design.isRefundPending && !blockedDesignIds.has(design.id);
  }

  async function settlePendingRefunds(): Promise<void> {
    const pendingDesigns = records.getDesigns().filter(canSettleLater);
    await Promise.all(pendingDesigns.map(design => settleRefund(design.id)));
  }

  return { markFailed, settleRefund, canSettleLater, settlePendingRefunds };
}
