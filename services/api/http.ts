import { create, isAxiosError, type AxiosInstance } from 'axios';

import { API_URL } from '@/constants/config';
import type { ErrorBody } from '@/types/models';

const REQUEST_TIMEOUT_MS = 10_000;

/** `network_error`: no response. `unknown_error`: a failure without the API's error body. */
export type ApiErrorCode = ErrorBody['code'] | 'network_error' | 'unknown_error';
export type FieldErrors = NonNullable<ErrorBody['fields']>;

interface ApiErrorDetails {
  code: ApiErrorCode;
  status?: number;
  fields?: FieldErrors;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null without a response. */
  readonly status: number | null;
  readonly fields: FieldErrors;

  constructor({ code, status, fields = {}, cause }: ApiErrorDetails) {
    super(`API request failed: code=${code}, status=${status ?? 'none'}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fields = fields;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<unknown>(error)) return new ApiError({ code: 'unknown_error', cause: error });
  // No `cause` from here on: an axios error holds the request's token and body.
  if (!error.response) return new ApiError({ code: 'network_error' });

  const { status, data, headers } = error.response;
  // A download receives its error body as bytes too.
  const isBinaryJson =
    data instanceof ArrayBuffer && headers['content-type'] === 'application/json';
  const body: unknown = isBinaryJson ? JSON.parse(new TextDecoder().decode(data)) : data;
  return isErrorBody(body)
    ? new ApiError({ status, code: body.code, fields: body.fields ?? {} })
    : new ApiError({ status, code: 'unknown_error' });
}

export function createHttpClient(): AxiosInstance {
  return create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });
}

/** The client for routes that need no account. It rejects with `ApiError`. */
export const http = createHttpClient();
http.interceptors.response.use(undefined, (error: unknown) => Promise.reject(toApiError(error)));
