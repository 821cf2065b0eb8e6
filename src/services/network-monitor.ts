import NetInfo from '@react-native-community/netinfo';

export type NetworkMonitor = { isOffline: () => Promise<boolean> };

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a Google address. The library server is the only host contacted.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isOffline: async () => (await NetInfo.fetch()).isConnected === false };
}
