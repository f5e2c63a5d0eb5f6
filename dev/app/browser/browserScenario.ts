import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEFAULT_SCENARIO, type Scenario } from '../fakes/scenario';

/** Kept in localStorage, through which the panel's window and the app's frame share it. */
export const browserScenario = createStore<Scenario>()(
  persist(() => DEFAULT_SCENARIO, { name: 'lunula.scenario' }),
);

window.addEventListener('storage', () => browserScenario.persist.rehydrate());
