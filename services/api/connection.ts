import NetInfo from '@react-native-community/netinfo';

import { API_URL } from '@/constants/config';
import { http } from '@/services/api/http';
import { useSyncStore } from '@/stores/sync';

const HEALTH_TIMEOUT_MS = 4_000;
const HEALTH_POLL_INTERVAL_MS = 3_000;

let healthCheck: Promise<boolean> | null = null;

function setServerReachable(isServerReachable: boolean): void {
  if (useSyncStore.getState().isServerReachable === isServerReachable) return;
  useSyncStore.setState({ isServerReachable });
}

/** Requests `/health` and records the result. Concurrent callers share one request. */
export function checkServerHealth(): Promise<boolean> {
  healthCheck ??= http
    .get('/health', { timeout: HEALTH_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    )
    .then((isHealthy) => {
      healthCheck = null;
      setServerReachable(isHealthy);
      return isHealthy;
    });
  return healthCheck;
}

export function reportRequestSuccess(): void {
  setServerReachable(true);
}

/** One failing route is not an outage, so `/health` decides. */
export function reportRequestFailure(): void {
  if (useSyncStore.getState().isServerReachable) void checkServerHealth();
}

/** Keeps `isServerReachable` current until the returned function is called. */
export function startConnectionMonitor(): () => void {
  const checkRecovery = (): void => {
    if (!useSyncStore.getState().isServerReachable) void checkServerHealth();
  };

  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setServerReachable(false);
    else if (isInternetReachable === false) reportRequestFailure();
    else checkRecovery();
  });
  const pollTimer = setInterval(checkRecovery, HEALTH_POLL_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(pollTimer);
  };
}
