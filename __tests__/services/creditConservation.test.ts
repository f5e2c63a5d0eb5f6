import fc from 'fast-check';

import { SCENARIO_OPTIONS } from '../../dev/app/fakes/scenario';
import { NAIL_SHAPES } from '../../src/types';
import { createTestDevice, flushPromises, resetTestDevices } from '../support/testDevice';

const INITIAL_CREDITS = 3;

const stepArbitrary = fc.record({
  action: fc.constantFrom('start', 'retry', 'cancel', 'restart'),
  shape: fc.constantFrom(...NAIL_SHAPES),
  model: fc.constantFrom('succeed', 'slow', 'model_error'),
  network: fc.constantFrom('online', ...SCENARIO_OPTIONS.network),
  storage: fc.constantFrom('available', ...SCENARIO_OPTIONS.storage),
});

async function runSteps(steps) {
  const { launchApp, server, scenario } = createTestDevice({ packCredits: INITIAL_CREDITS });
  let app = await launchApp();
  await app.prepareDraft();

  async function restartApp() {
    app.killApp();
    app = await launchApp();
  }

  for (const { action, shape, model, ...conditions } of steps) {
    server.model = model;
    scenario.setState(conditions);
    const designId = app.getDesigns().find(design => design.shape === shape)?.id;
    app.draft.setOptions({ shape });
    const actions = {
      start: app.generation.startDesign,
      retry: app.generation.retryDesign,
      cancel: app.generation.cancelDesign,
      restart: restartApp,
    };
    const result = actions[action](designId);
    await (action === 'restart' ? result : flushPromises());
  }

  app.killApp();
  server.model = 'succeed';
  scenario.setState({ network: 'online', storage: 'available' });
  await restartApp();
  return { designs: app.getDesigns(), packCredits: server.ledger.packCredits };
}

it('spends one credit for each delivered design after any sequence of faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { size: 'medium', maxLength: 25 }),
    async steps => {
      const { designs, packCredits } = await runSteps(steps);

      const doneCount = designs.filter(({ status }) => status === 'done').length;
      expect(packCredits).toBe(INITIAL_CREDITS - doneCount);
      expect(designs.filter(({ isRefundPending }) => isRefundPending)).toEqual([]);
    },
  );

  await fc.assert(property.afterEach(resetTestDevices), { seed: 1, numRuns: 100 });
});
