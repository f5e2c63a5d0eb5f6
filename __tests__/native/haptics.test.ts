import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../src/platform/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('triggers %s as %s', (feedback, expectedType) => {
  haptics.trigger(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
