import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

const ONLINE_PROBE_INTERVAL_MILLISECONDS = 5 * 60_000;

export function createConnectivity(apiUrl: string): Connectivity {
  // iOS has no native reachability signal, so NetInfo probes a URL: by default, one of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MILLISECONDS,
  });

  return {
    subscribe: listener =>
      // Both fields are null until known, which must not delay an upload.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
