import type { Plan } from '../../src/types/entitlement';
import type { Scenario } from './fakes/scenario';

export const MODEL_SCENARIOS = [
  'real',
  'fixed_image',
  'error',
  'slow',
  'no_nails',
  'refusal',
] as const;
export const SUBSCRIPTION_EVENTS = ['cancel', 'expire', 'grace_period', 'refund'] as const;

export type ModelScenario = (typeof MODEL_SCENARIOS)[number];

export interface Ledger {
  plan?: Plan;
  planUsed?: number;
  packCredits?: number;
  willRenew?: boolean;
}

/** What the scenario panel and the end-to-end tests control, as `window.lunulaPreview`. */
export interface PreviewControls {
  getAppUserId(): string | null;
  setScenario(changes: Partial<Scenario>): void;
  setModelScenario(scenario: ModelScenario, delaySeconds?: number): Promise<void>;
  setLedger(ledger: Ledger): Promise<void>;
  sendSubscriptionEvent(event: (typeof SUBSCRIPTION_EVENTS)[number]): Promise<void>;
  approvePendingPurchases(): void;
  listFileNames(): Promise<string[]>;
  deleteFiles(prefix: 'design-' | 'photo-'): Promise<void>;
  /** Copies the oldest done design until `totalCount` are stored. They show after a reload. */
  duplicateDesigns(totalCount: number): Promise<void>;
  /** Erases the app's data and keychain entry. The store account keeps its purchases. */
  uninstallApp(): Promise<void>;
}

declare global {
  interface Window {
    lunulaPreview: PreviewControls;
  }
}
