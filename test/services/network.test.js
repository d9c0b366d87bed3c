import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/services/network';

const apiUrl = 'https://api.example.org';

it("tests reachability with a 200 from the API's /health", async () => {
  createNetworkMonitor({ apiUrl });

  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.example.org/health');
  expect(await reachabilityTest({ status: 200 })).toBe(true);
  expect(await reachabilityTest({ status: 503 })).toBe(false);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (netInfoState, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor({ apiUrl }).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(netInfoState);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
