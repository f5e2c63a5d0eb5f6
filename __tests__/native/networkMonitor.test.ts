import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/platform/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(emit =>
    emit({ isConnected, isInternetReachable: false }),
  );

  createNetworkMonitor().addListener(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability requests to a third party', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
