import type NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../DeviceServices';

export function createConnectivity(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Connectivity {
  // By default NetInfo polls a Google address. ConnectionMonitor checks our server instead.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown.
      netInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
