import { createTestDevice, flushPromises } from '../support/testDevice';

it('triggers haptics by default', async () => {
  const { launchApp, platform } = createTestDevice();

  (await launchApp()).settings.triggerHaptic('success');

  expect(platform.calls.hapticFeedbacks).toEqual(['success']);
});

it('keeps haptics off across launches', async () => {
  const { launchApp, platform } = createTestDevice();
  (await launchApp()).settings.setHapticsEnabled(false);
  await flushPromises();

  (await launchApp()).settings.triggerHaptic('success');

  expect(platform.calls.hapticFeedbacks).toEqual([]);
});
