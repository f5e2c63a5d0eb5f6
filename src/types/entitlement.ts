export type Plan = 'none' | 'weekly' | 'monthly' | 'yearly';
export type CreditSource = 'plan' | 'pack';

/** The server's balance, cached for display. Dates are ISO 8601 and null without a plan. */
export interface Entitlement {
  plan: Plan;
  periodStart: string | null;
  periodEnd: string | null;
  /** When `planUsed` next returns to 0. */
  quotaResetsAt: string | null;
  willRenew: boolean;
  /** The renewal payment failed, and the store keeps the plan active while it retries. */
  isInGracePeriod: boolean;
  planUsed: number;
  planLimit: number;
  packCredits: number;
  /** Identifies the user to the stores and to support. Not a secret. */
  publicId: string;
  syncedAt: string;
}

export interface Balance {
  planRemaining: number;
  packCredits: number;
  total: number;
}
