import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google host. A failed API call tells the app as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
