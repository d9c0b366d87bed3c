import NetInfo from '@react-native-community/netinfo';

/** `subscribe(listener)` calls `listener(isOnline)` and returns the unsubscribe function. */
export function createNetworkMonitor({ apiUrl }) {
  // Without reachabilityUrl, NetInfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe(listener) {
      // Both fields are null while unknown, which counts as online.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
