import type { SupportOutcome } from '../types';
import type { SupportRequest } from './api/api';
import { isApiError } from './api/ApiError';
import { logError } from './common/logError';
import type { ServiceContext } from './ServiceContext';

export function createSupportService({ stores, api }: ServiceContext) {
  async function sendRequest(request: SupportRequest): Promise<SupportOutcome> {
    if (!stores.network.getState().isOnline) {
      return 'offline';
    }
    try {
      await api.sendSupportRequest(request);
      return 'sent';
    } catch (error) {
      logError(error);
      if (isApiError(error, 'invalid_request')) {
        return 'invalid';
      }
      return isApiError(error, 'rate_limited') ? 'rate_limited' : 'failed';
    }
  }

  return { sendRequest };
}
