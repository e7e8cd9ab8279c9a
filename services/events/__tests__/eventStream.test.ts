import { fetch } from 'expo/fetch';

import { Credentials, setActiveCredentials } from '@/services/api/credentials';
import { openEventStream } from '@/services/events/eventStream';
import { FakeApi } from '@/test/fakeApi/FakeApi';

let server;
let listeners;
let closeStream;

function openStream() {
  const credentials = new Credentials({
    tokens: server.issueTokens(),
    saveTokens: async () => {},
    onRevoked: jest.fn(),
  });
  setActiveCredentials(credentials);
  closeStream = openEventStream({ credentials, ...listeners });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(fetch).mockClear();
  server = new FakeApi();
  listeners = { onEvent: jest.fn(), onGap: jest.fn() };
});

afterEach(() => closeStream());

test('an unreachable stream is retried after 1, 2 and 4 seconds', async () => {
  server.setOffline(true);
  openStream();
  await jest.advanceTimersByTimeAsync(6999);
  expect(fetch).toHaveBeenCalledTimes(3);

  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(fetch).toHaveBeenCalledTimes(4);
});

test('a gap is reported after the first failure, and again once the stream opens', async () => {
  server.setOffline(true);
  openStream();
  await jest.advanceTimersByTimeAsync(6999);
  expect(listeners.onGap).toHaveBeenCalledTimes(1);

  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(listeners.onGap).toHaveBeenCalledTimes(2);
});

test('an announced expiry moves to a new token without a gap', async () => {
  openStream();
  await jest.advanceTimersByTimeAsync(0);
  listeners.onGap.mockClear();

  server.announceStreamExpiry();
  await jest.advanceTimersByTimeAsync(60_000);
  server.emit('data.changed', 'services', 'id');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('POST', '/auth/refresh')).toHaveLength(1);
  expect(listeners.onEvent).toHaveBeenCalledTimes(1);
  expect(listeners.onGap).not.toHaveBeenCalled();
});

test('a failed renewal is a gap', async () => {
  openStream();
  await jest.advanceTimersByTimeAsync(0);
  listeners.onGap.mockClear();

  server.fail('POST', '/auth/refresh', 503, 'service_unavailable');
  server.announceStreamExpiry();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listeners.onGap).toHaveBeenCalledTimes(1);
});

test('a stream that ends with its token resumes with a new one', async () => {
  openStream();
  server.expireAccessToken();
  server.closeStreams();
  await jest.advanceTimersByTimeAsync(1000);
  server.emit('data.changed', 'services', 'id');
  await jest.advanceTimersByTimeAsync(0);
  expect(listeners.onEvent).toHaveBeenCalledWith({
    type: 'data.changed',
    resource: 'services',
    id: 'id',
  });
});

test('pings keep one connection open', async () => {
  openStream();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a silent connection is replaced', async () => {
  jest
    .mocked(fetch)
    .mockImplementationOnce(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  openStream();
  await jest.advanceTimersByTimeAsync(41_000);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a closed stream does not reconnect', async () => {
  openStream();
  closeStream();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(fetch).toHaveBeenCalledTimes(1);
});
