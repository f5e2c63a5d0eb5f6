import { createStore, type StoreApi } from 'zustand';

/** The values of each simulated device condition. The first is the default. */
export const SCENARIO_OPTIONS = {
  network: ['online', 'offline', 'server_down', 'generation_timeout', 'lost_response'],
  purchase: [
    'succeed',
    'cancel',
    'fail',
    'pending',
    'not_allowed',
    'store_unavailable',
    'store_loading',
  ],
  cameraPermission: ['granted', 'denied', 'unavailable'],
  cameraView: ['working', 'failing', 'render_error'],
  libraryPermission: ['granted', 'blocked'],
  savePermission: ['granted', 'denied'],
  storage: ['available', 'full'],
  keychain: ['readable', 'locked'],
} as const;

export type Scenario = {
  -readonly [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

export type ScenarioStore = StoreApi<Scenario>;

export const DEFAULT_SCENARIO = Object.fromEntries(
  Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [name, values[0]]),
) as Scenario;

export function createScenarioStore(): ScenarioStore {
  return createStore<Scenario>(() => DEFAULT_SCENARIO);
}
