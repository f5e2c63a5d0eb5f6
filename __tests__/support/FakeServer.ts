import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { Buffer } from 'buffer';

import type { components } from '../../src/services/api/schema';

type Schemas = components['schemas'];
type ErrorCode = Schemas['ErrorCode'];

const PLAN_LIMITS = { none: 0, weekly: 5, monthly: 20, yearly: 20 };
const NAIL_OUTLINE = [
  { x: 500, y: 400 },
  { x: 560, y: 400 },
  { x: 530, y: 480 },
];

class ErrorResponse extends Error {
  constructor(readonly code: ErrorCode) {
    super(`The fake server answered code=${code}`);
  }
}

/**
 * A small in-memory stand-in for the API, installed as an axios adapter. It shows how the app
 * handles each answer. The end-to-end tests show that the calls match the real server.
 */
export class FakeServer {
  ledger = { plan: 'none' as keyof typeof PLAN_LIMITS, planUsed: 0, packCredits: 0 };
  /** `slow` never answers `POST /designs/generate`. An error code is answered as that error. */
  model: 'succeed' | 'slow' | ErrorCode = 'succeed';
  /** Errors to answer, by path. */
  readonly errorCodesByPath = new Map<string, ErrorCode>();
  readonly appUserIds = new Set<string>();
  readonly requests: { path: string; body: unknown }[] = [];

  private readonly usageByDesignId = new Map<
    string,
    { source: 'plan' | 'pack'; isCommitted: boolean }
  >();
  private readonly receiptTokens = new Set<string>();
  private readonly timers: ReturnType<typeof setTimeout>[] = [];
  private createdUserCount = 0;

  readonly adapter: AxiosAdapter = async config => {
    const response = { status: 200, statusText: '', config, headers: {}, data: null };
    try {
      return { ...response, ...(await this.handleRequest(config)) };
    } catch (error) {
      if (!(error instanceof ErrorResponse)) {
        throw error;
      }
      const json = JSON.stringify({ code: error.code, message: error.message });
      const isBinary = config.responseType === 'arraybuffer';
      const data = isBinary ? new Uint8Array(Buffer.from(json)).buffer : json;
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: 400,
        data,
      });
    }
  };

  countRequests(path: string): number {
    return this.requests.filter(request => request.path.endsWith(path)).length;
  }

  getEntitlement(): Schemas['Entitlement'] {
    const { plan, planUsed, packCredits } = this.ledger;
    const periodEnd = plan === 'none' ? null : '2030-02-01T12:00:00Z';
    return {
      ...this.ledger,
      publicId: '5b1d7c52-6f0e-4c55-9a53-0c7f6f1d2e3a',
      periodStart: plan === 'none' ? null : '2030-01-01T12:00:00Z',
      periodEnd,
      quotaResetsAt: periodEnd,
      willRenew: plan !== 'none',
      isInGracePeriod: false,
      planLimit: PLAN_LIMITS[plan],
      balance: PLAN_LIMITS[plan] - planUsed + packCredits,
    };
  }

  clearTimers(): void {
    this.timers.forEach(timer => clearTimeout(timer));
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<Partial<AxiosResponse>> {
    const path = config.url ?? '';
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ path, body });
    const errorCode = this.errorCodesByPath.get(path);
    if (errorCode) {
      throw new ErrorResponse(errorCode);
    }
    if (path === '/users') {
      const appUserId = `user-${++this.createdUserCount}`;
      this.appUserIds.add(appUserId);
      return { data: { appUserId, publicId: this.getEntitlement().publicId } };
    }
    if (!this.appUserIds.has(String(config.headers.Authorization).replace('Bearer ', ''))) {
      throw new ErrorResponse('unknown_user');
    }

    switch (path) {
      case '/entitlement':
        return { data: this.getEntitlement() };
      case '/photos/detect-nails':
        return {
          data: {
            nails: this.model === 'no_nails' ? [] : Array(5).fill({ outline: NAIL_OUTLINE }),
          },
        };
      case '/designs/reserve':
        return { data: this.reserveCredit(body.designId) };
      case '/designs/generate':
        return this.generateDesign(body.get('designId'), config);
      case '/purchases':
        return { data: this.recordPurchase(body.receipt) };
      case '/support-requests':
        return { status: 202 };
      default:
        return { data: this.refundCredit(path.replace(/^\/designs\/(.+)\/refund$/, '$1')) };
    }
  }

  private spendCredits(source: 'plan' | 'pack', count: number): void {
    if (source === 'plan') {
      this.ledger.planUsed += count;
    } else {
      this.ledger.packCredits -= count;
    }
  }

  private reserveCredit(designId: string): Schemas['Reservation'] {
    let usage = this.usageByDesignId.get(designId);
    if (!usage) {
      if (this.getEntitlement().balance === 0) {
        throw new ErrorResponse('insufficient_credits');
      }
      const hasPlanCredit = this.ledger.planUsed < PLAN_LIMITS[this.ledger.plan];
      usage = { source: hasPlanCredit ? 'plan' : 'pack', isCommitted: false };
      this.usageByDesignId.set(designId, usage);
      this.spendCredits(usage.source, 1);
    }
    return { source: usage.source, balance: this.getEntitlement().balance };
  }

  private async generateDesign(designId: string, config: InternalAxiosRequestConfig) {
    const usage = this.usageByDesignId.get(designId);
    if (!usage) {
      throw new ErrorResponse('reservation_not_found');
    }
    if (this.model === 'slow') {
      return this.waitForAbortOrTimeout(config);
    }
    if (this.model !== 'succeed') {
      throw new ErrorResponse(this.model);
    }
    usage.isCommitted = true;
    const headers = { 'x-nail-count': '5', 'x-nail-bounds': '200,300,700,400' };
    return { data: new ArrayBuffer(8), headers };
  }

  private waitForAbortOrTimeout(config: InternalAxiosRequestConfig): Promise<never> {
    return new Promise((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      const timeoutError = new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
      this.timers.push(setTimeout(() => reject(timeoutError), config.timeout));
    });
  }

  private refundCredit(designId: string): Schemas['Entitlement'] {
    const usage = this.usageByDesignId.get(designId);
    if (usage?.isCommitted) {
      throw new ErrorResponse('already_committed');
    }
    if (usage) {
      this.usageByDesignId.delete(designId);
      this.spendCredits(usage.source, -1);
    }
    return this.getEntitlement();
  }

  private recordPurchase({ productId, token }: { productId: string; token: string }) {
    if (!this.receiptTokens.has(token)) {
      this.receiptTokens.add(token);
      if (productId === 'lunula.pack10') {
        this.ledger.packCredits += 10;
      } else {
        this.ledger.plan = productId.replace('lunula.', '') as keyof typeof PLAN_LIMITS;
        this.ledger.planUsed = 0;
      }
    }
    return this.getEntitlement();
  }
}
