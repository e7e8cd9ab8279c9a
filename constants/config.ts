import Constants from 'expo-constants';

interface AppConfigExtra {
  apiUrl?: string;
  apiPort?: number;
}

function resolveApiUrl(): string {
  const { apiUrl, apiPort }: AppConfigExtra = Constants.expoConfig?.extra ?? {};
  if (apiUrl) {
    return apiUrl;
  }
  const hostUri = Constants.expoConfig?.hostUri;
  const bundleUrl = new URL(hostUri ? `http://${hostUri}` : window.location.origin);
  return apiPort ? `${bundleUrl.protocol}//${bundleUrl.hostname}:${apiPort}` : bundleUrl.origin;
}

/**
 * The app config's `extra.apiUrl`. Without one, the API is on the host that served the bundle:
 * at `extra.apiPort`, or else at the same origin.
 */
export const API_URL = resolveApiUrl();
