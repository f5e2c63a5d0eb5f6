import type { AxiosResponse } from 'axios';

import type { Entitlement, Rectangle } from '../../types';
import { ApiError } from './ApiError';
import type { components } from './schema';

export interface GeneratedImage {
  data: ArrayBuffer;
  nailCount: number;
  nailBounds: Rectangle;
}

/** Throws for a body that is not an entitlement, such as a captive portal's page. */
export function parseEntitlement(body: components['schemas']['Entitlement']): Entitlement {
  if (typeof body.packCredits !== 'number') {
    throw new ApiError('bad_response');
  }
  return {
    plan: body.plan,
    periodStart: body.periodStart,
    periodEnd: body.periodEnd,
    quotaResetsAt: body.quotaResetsAt,
    willRenew: body.willRenew,
    isInGracePeriod: body.isInGracePeriod,
    planUsed: body.planUsed,
    planLimit: body.planLimit,
    packCredits: body.packCredits,
    publicId: body.publicId,
    syncedAt: new Date().toISOString(),
  };
}

export function parseGeneratedImage({ data, headers }: AxiosResponse<ArrayBuffer>): GeneratedImage {
  const match = /^(\d+),(\d+),(\d+),(\d+)$/.exec(String(headers['x-nail-bounds']));
  if (match === null) {
    throw new ApiError('bad_response');
  }
  const [, left, top, width, height] = match;
  return {
    data,
    nailCount: Number(headers['x-nail-count']),
    nailBounds: {
      left: Number(left),
      top: Number(top),
      width: Number(width),
      height: Number(height),
    },
  };
}
