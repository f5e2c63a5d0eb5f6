import type { Entitlement } from '../types';
import { logError } from './common/logError';
import type { ServiceContext } from './ServiceContext';

export type EntitlementService = ReturnType<typeof createEntitlementService>;

export function createEntitlementService({ stores, repositories, api }: ServiceContext) {
  // Responses can arrive out of order. A read is numbered when it is sent and any other update
  // when it arrives, and an update never replaces one with a higher number.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function applyUpdate(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber > appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      stores.entitlement.setState({ entitlement, hasSyncFailed: false });
      repositories.entitlement.writeValue(entitlement).catch(logError);
    }
  }

  /** Takes an entitlement that the server pushed, or returned after changing it. */
  function setEntitlement(entitlement: Entitlement): void {
    applyUpdate(entitlement, ++lastSequenceNumber);
  }

  async function loadCache(): Promise<void> {
    const cached = await repositories.entitlement.readValue().catch(logError);
    stores.entitlement.setState(state => ({
      entitlement: state.entitlement ?? cached ?? null,
      isCacheLoaded: true,
    }));
  }

  /** Resolves to whether the server answered. Creates the user on first launch. */
  async function refreshEntitlement(): Promise<boolean> {
    const sequenceNumber = ++lastSequenceNumber;
    try {
      applyUpdate(await api.getEntitlement(), sequenceNumber);
      return true;
    } catch (error) {
      logError(error);
      stores.entitlement.setState({ hasSyncFailed: true });
      return false;
    }
  }

  return { setEntitlement, loadCache, refreshEntitlement };
}
