import uuid from 'react-native-uuid';

import { isPlatformError } from '../platform';
import { findDesignForDraft, getBalance, getDraftOptions } from '../store/selectors';
import type { CreditSource, Design, DesignOptions, Photo, StartOutcome } from '../types';
import { ApiError, isApiError } from './api/ApiError';
import { logError } from './common/logError';
import type { EntitlementService } from './entitlementService';
import type { RecordService } from './recordService';
import type { RefundService } from './refundService';
import { getDesignErrorCode, type ResultService } from './resultService';
import type { ServiceContext } from './ServiceContext';

interface Attempt {
  abortController: AbortController;
  /** Resolves once the design is done, or has failed and its refund has been requested. */
  completion: Promise<void>;
}

function createDesign(photo: Photo, options: DesignOptions): Design {
  return {
    id: uuid.v4(),
    photoId: photo.id,
    kind: photo.kind,
    ...options,
    status: 'generating',
    result: null,
    errorCode: null,
    isRefundPending: false,
    isFavorite: false,
    briefText: null,
    creditSource: null,
    createdAt: new Date().toISOString(),
  };
}

export type GenerationService = ReturnType<typeof createGenerationService>;

export function createGenerationService(
  { stores, api }: ServiceContext,
  records: RecordService,
  results: ResultService,
  refunds: RefundService,
  entitlement: EntitlementService,
) {
  const latestAttemptsByDesignId = new Map<string, Attempt>();
  let isStarting = false;

  function hasCachedCredit(): boolean {
    return getBalance(stores.entitlement.getState().entitlement).total > 0;
  }

  async function completeAttempt(
    design: Design,
    reservation: Promise<CreditSource>,
    signal: AbortSignal,
  ) {
    try {
      records.tryUpdateDesign(design.id, { creditSource: await reservation });
      await results.fetchResult(design, signal);
      entitlement.refreshEntitlement();
    } catch (error) {
      if (!isApiError(error, 'insufficient_credits')) {
        await refunds.markFailed(design.id, getDesignErrorCode(error));
        await refunds.settleRefund(design.id);
      }
    }
  }

  /**
   * Takes a design that is stored as generating, so that a kill from here on is recovered.
   * Resolves after the reservation, to false if the balance is 0. Rendering continues afterwards.
   */
  async function beginAttempt(design: Design): Promise<boolean> {
    const reservation = api.reserveCredit(design.id);
    const abortController = new AbortController();
    const completion = completeAttempt(design, reservation, abortController.signal);
    latestAttemptsByDesignId.set(design.id, { abortController, completion });

    try {
      await reservation;
    } catch (error) {
      if (isApiError(error, 'insufficient_credits')) {
        entitlement.refreshEntitlement();
        return false;
      }
    }
    return true;
  }

  async function startNewDesign(photo: Photo, options: DesignOptions): Promise<StartOutcome> {
    if (!stores.network.getState().isOnline) {
      return { status: 'offline' };
    }
    await api.getAppUserId();
    if (!hasCachedCredit()) {
      // A credit that a failed design still holds is returned first, and the cache may be stale.
      await refunds.settlePendingRefunds();
      if (!(await entitlement.refreshEntitlement())) {
        return { status: 'unreachable' };
      }
      if (!hasCachedCredit()) {
        return { status: 'no_credits' };
      }
    }

    const design = createDesign(photo, options);
    await records.addDesign(design);
    if (await beginAttempt(design)) {
      return { status: 'started', designId: design.id };
    }
    await records.removeDesign(design);
    return { status: 'no_credits' };
  }

  /** Uses the same design id again, so the server charges for it at most once. */
  async function restartDesign(design: Design): Promise<StartOutcome> {
    const { status, errorCode } = design;
    let hasBegun = false;
    try {
      await records.updateDesign(design.id, { status: 'generating', errorCode: null });
      hasBegun = await beginAttempt(design);
    } finally {
      if (!hasBegun) {
        await records.tryUpdateDesign(design.id, { status, errorCode });
      }
    }
    return hasBegun ? { status: 'started', designId: design.id } : { status: 'no_credits' };
  }

  async function resumeDesign(designId: string): Promise<StartOutcome> {
    const isSettled = await refunds.settleRefund(designId);
    const design = records.findDesign(designId);
    if (!design) {
      return { status: 'ignored' };
    }
    if (design.status === 'generating') {
      return { status: 'started', designId };
    }
    if (design.status === 'done' && (await results.hasResultFiles(design))) {
      return { status: 'existing', designId };
    }
    if (!stores.network.getState().isOnline) {
      return { status: 'offline' };
    }
    if (!isSettled) {
      return { status: 'unreachable' };
    }
    if (design.isRefundPending) {
      // The design is paid for, and fetching it has just failed again.
      return design.errorCode === 'storage_full'
        ? { status: 'storage_full' }
        : { status: 'started', designId };
    }

    return restartDesign(design);
  }

  /** Ignores a second tap while the first is being handled. */
  async function runStart(task: () => Promise<StartOutcome>): Promise<StartOutcome> {
    if (isStarting) {
      return { status: 'ignored' };
    }
    isStarting = true;
    try {
      await records.ensureLoaded();
      return await task();
    } catch (error) {
      logError(error);
      if (error instanceof ApiError) {
        return { status: 'unreachable' };
      }
      return { status: isPlatformError(error, 'storage_full') ? 'storage_full' : 'failed' };
    } finally {
      isStarting = false;
    }
  }

  function startDesign(): Promise<StartOutcome> {
    return runStart(async () => {
      const draft = stores.draft.getState();
      const photo = records.findPhoto(draft.photoId);
      const options = getDraftOptions(draft);
      if (!photo || !options) {
        return { status: 'ignored' };
      }
      const design = findDesignForDraft(records.getDesigns(), draft);
      return design ? resumeDesign(design.id) : startNewDesign(photo, options);
    });
  }

  function retryDesign(designId: string): Promise<StartOutcome> {
    return runStart(() => resumeDesign(designId));
  }

  /** Does nothing unless the design is generating. */
  async function cancelDesign(designId: string): Promise<void> {
    const attempt = latestAttemptsByDesignId.get(designId);
    attempt?.abortController.abort();
    await attempt?.completion;
  }

  return { startDesign, retryDesign, cancelDesign };
}
