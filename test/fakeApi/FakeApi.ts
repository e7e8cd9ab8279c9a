import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AxiosError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { fetch } from 'expo/fetch';

import { api } from '@/services/api/client';
import { http, type ApiErrorCode, type FieldErrors } from '@/services/api/http';
import {
  ACCOUNT_ID,
  buildAvailabilityRule,
  buildPractitioner,
  buildService,
  DEFAULT_SERVICE_ID,
} from '@/test/factories';
import { FakeEventStream } from '@/test/fakeApi/FakeEventStream';
import { addRecordRoutes } from '@/test/fakeApi/recordRoutes';
import {
  buildErrorResponse,
  type FakeData,
  type FakeRequest,
  type FakeResponse,
  type Handler,
  type Method,
} from '@/test/fakeApi/types';
import type { ChangedResource, StreamEvent, TokenPair } from '@/types/models';

export const TEST_PASSWORD = 'correct horse battery';

const UNAUTHORIZED = buildErrorResponse(401, 'invalid_token');

/** The app and the fake share no object, as with a real server. */
function cloneJson<T>(value: T): T {
  const isJson = Array.isArray(value) || value?.constructor === Object;
  return isJson ? JSON.parse(JSON.stringify(value)) : value;
}

/** An in-memory server behind both axios clients and the event stream. */
export class FakeApi {
  readonly data: FakeData;
  /** Every request that arrived, in order. */
  readonly requests: FakeRequest[] = [];
  /** The account that the next sign-in gets. */
  accountId = ACCOUNT_ID;
  private routes: { method: Method; pattern: RegExp; handler: Handler }[] = [];
  private streams: FakeEventStream[] = [];
  private tokenCount = 0;
  private validTokens: Partial<TokenPair> = {};
  private isOffline = false;

  constructor(data: Partial<FakeData> = {}) {
    this.data = cloneJson({
      practitioner: buildPractitioner(),
      services: [buildService({ id: DEFAULT_SERVICE_ID })],
      availability: [0, 1, 2, 3, 4].map((weekday) => buildAvailabilityRule({ weekday })),
      clients: [],
      appointments: [],
      timeOff: [],
      extraHours: [],
      payments: [],
      ...data,
    });
    this.addSessionRoutes();
    addRecordRoutes((...route) => this.on(...route), this.data);

    new MockAdapter(http).onAny().reply((config) => this.handleRequest(config, false));
    new MockAdapter(api).onAny().reply((config) => this.handleRequest(config, true));
    jest
      .mocked(fetch)
      .mockImplementation((_url, init) => this.openStream(init as RequestInit) as never);
  }

  /** Adds or overrides a route, such as `/clients/:id`. Returns the function that removes it. */
  on(method: Method, path: string, handler: Handler) {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const route = { method, pattern, handler };
    this.routes.unshift(route);
    return () => {
      this.routes = this.routes.filter((other) => other !== route);
    };
  }

  /** Answers a route with an error until the returned function is called. */
  fail(method: Method, path: string, status: number, code: ApiErrorCode, fields?: FieldErrors) {
    return this.on(method, path, () => buildErrorResponse(status, code, fields));
  }

  getRequests(method: Method, url: string) {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  /** Also tells NetInfo's listeners, so call it inside `act` once the app is rendered. */
  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    if (isOffline) this.closeStreams();
    const state = { isConnected: !isOffline, isInternetReachable: !isOffline } as NetInfoState;
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
  }

  emit(type: StreamEvent['type'], resource: ChangedResource, id: string | null) {
    const text = `event: ${type}\ndata: ${JSON.stringify({ type, resource, id })}\n\n`;
    this.streams.forEach((stream) => stream.send(text));
  }

  announceStreamExpiry() {
    this.streams.forEach((stream) => stream.announceExpiry());
  }

  closeStreams() {
    this.streams.forEach((stream) => stream.close());
    this.streams = [];
  }

  issueTokens(): TokenPair {
    this.tokenCount += 1;
    const tokens = {
      account_id: this.accountId,
      access_token: `access-${this.tokenCount}`,
      refresh_token: `refresh-${this.tokenCount}`,
    };
    this.validTokens = { ...tokens };
    return tokens;
  }

  expireAccessToken() {
    delete this.validTokens.access_token;
  }

  revokeSession() {
    this.validTokens = {};
    this.closeStreams();
  }

  private addSessionRoutes() {
    this.on('GET', '/health', () => [200, { status: 'ok' }]);
    this.on('POST', '/auth/signup', () => {
      this.data.practitioner = null;
      return [201, this.issueTokens()];
    });
    this.on('POST', '/auth/login', ({ body }) =>
      body.password === TEST_PASSWORD
        ? [200, this.issueTokens()]
        : buildErrorResponse(403, 'invalid_credentials'),
    );
    this.on('POST', '/auth/refresh', ({ body }) =>
      body.refresh_token === this.validTokens.refresh_token
        ? [200, this.issueTokens()]
        : UNAUTHORIZED,
    );
    this.on('POST', '/auth/logout', () => {
      this.revokeSession();
      return [204];
    });
  }

  private isAuthorized(headers: unknown) {
    const { Authorization } = headers as Record<string, string>;
    return Authorization === `Bearer ${this.validTokens.access_token}`;
  }

  private async openStream({ headers, signal }: RequestInit) {
    if (this.isOffline) throw new TypeError('Network request failed');
    if (!this.isAuthorized(headers)) return { ok: false, status: 401, body: null };
    const stream = new FakeEventStream(signal as AbortSignal);
    this.streams.push(stream);
    return { ok: true, status: 200, body: stream.body };
  }

  private async handleRequest(config: AxiosRequestConfig, needsToken: boolean) {
    if (this.isOffline) throw createNetworkError();
    if (needsToken && !this.isAuthorized(config.headers)) return UNAUTHORIZED;
    const request: FakeRequest = {
      method: config.method?.toUpperCase() as Method,
      url: config.url ?? '',
      params: cloneJson({ ...config.params }),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
    };
    this.requests.push(request);
    return cloneResponse(await this.runHandler(request, this.routes));
  }

  private async runHandler(
    request: FakeRequest,
    routes: typeof this.routes,
  ): Promise<FakeResponse> {
    const index = routes.findIndex(
      ({ method, pattern }) => method === request.method && pattern.test(request.url),
    );
    const route = routes[index];
    if (!route) return buildErrorResponse(404, 'not_found');
    const params = { ...request.params, ...route.pattern.exec(request.url)?.groups };
    return route.handler({ ...request, params }, () =>
      this.runHandler(request, routes.slice(index + 1)),
    );
  }
}

function cloneResponse([status, body, headers]: FakeResponse): FakeResponse {
  return [status, cloneJson(body), headers];
}

/** Thrown from a handler, it drops the request, or the response if `next` ran first. */
export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
