import { isAxiosError } from 'axios';

import { reportRequestFailure, reportRequestSuccess } from '@/services/api/connection';
import { getActiveCredentials, type Credentials } from '@/services/api/credentials';
import { ApiError, createHttpClient, toApiError } from '@/services/api/http';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Binds a request to its sign-in, so that a retry never carries another account's token. */
    credentials?: Credentials | null;
    isRetry?: boolean;
  }
}

/** The client for practitioner routes. It refreshes an expired token and rejects with `ApiError`. */
export const api = createHttpClient();

api.interceptors.request.use((config) => {
  config.credentials ??= getActiveCredentials();
  if (!config.credentials || config.credentials !== getActiveCredentials()) {
    throw new ApiError({ status: 401, code: 'unknown_error' });
  }
  config.headers.Authorization = config.credentials.authorizationHeader;
  return config;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!config?.credentials || config.isRetry) throw error;
  await config.credentials.refreshTokens(config.headers.Authorization);
  return api.request({ ...config, isRetry: true });
});

api.interceptors.response.use(
  (response) => {
    reportRequestSuccess();
    const activeCredentials = getActiveCredentials();
    // The cache now belongs to a later sign-in, possibly of another account.
    if (activeCredentials && activeCredentials !== response.config.credentials)
      throw new ApiError({ status: 401, code: 'unknown_error' });
    return response;
  },
  (error: unknown) => {
    const apiError = toApiError(error);
    if (apiError.isTransient) reportRequestFailure();
    throw apiError;
  },
);
