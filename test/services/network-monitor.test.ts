import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from '@/services/network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('turns off the reachability request of NetInfo', () => {
  createDeviceNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('when isConnected is %s, isOffline is %s', async (isConnected, expected) => {
  (NetInfo.fetch as jest.Mock).mockResolvedValue({ isConnected });

  expect(await createDeviceNetworkMonitor().isOffline()).toBe(expected);
});
