import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { API_URL } from '@/constants/config';
import { reportRequestFailure } from '@/services/api/connection';
import type { Credentials } from '@/services/api/credentials';
import { ApiError } from '@/services/api/http';
import type { StreamEvent } from '@/types/models';
import { getBackoffDelayMs } from '@/utils/backoff';

/** The server pings every 15 s, so a longer silence is a dead connection. */
const IDLE_TIMEOUT_MS = 40_000;

interface EventStreamOptions {
  credentials: Credentials;
  onEvent: (event: StreamEvent) => void;
  /** Called when the stream opens after a gap, in which events may have been missed. */
  onReconnect: () => void;
}

async function requestStream(
  credentials: Credentials,
  signal: AbortSignal,
  isRetry = false,
): Promise<ReadableStream<Uint8Array>> {
  const { authorizationHeader } = credentials;
  const { ok, status, body } = await fetch(`${API_URL}/events`, {
    headers: { Accept: 'text/event-stream', Authorization: authorizationHeader },
    signal,
  });
  if (ok && body) return body;
  if (status !== 401 || isRetry) throw new ApiError({ status, code: 'unknown_error' });
  await credentials.refreshTokens(authorizationHeader);
  return requestStream(credentials, signal, true);
}

/** Reads `/events`, reconnecting with backoff, until the returned function is called. */
export function openEventStream({
  credentials,
  onEvent,
  onReconnect,
}: EventStreamOptions): () => void {
  let controller: AbortController;
  // Either the idle timeout of the open connection, or the delay before the next one.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  }

  function restartIdleTimer(): void {
    restartTimer(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  async function readStream(): Promise<void> {
    controller = new AbortController();
    restartIdleTimer();
    const reader = (await requestStream(credentials, controller.signal)).getReader();
    if (failureCount > 0) onReconnect();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => onEvent(JSON.parse(data) as StreamEvent),
    });
    for (let chunk = await reader.read(); !chunk.done && !isClosed; chunk = await reader.read()) {
      failureCount = 0;
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function connect(): void {
    void readStream()
      .catch(() => {
        if (!isClosed) reportRequestFailure();
      })
      .then(() => {
        failureCount += 1;
        restartTimer(connect, getBackoffDelayMs(failureCount));
      });
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
}
