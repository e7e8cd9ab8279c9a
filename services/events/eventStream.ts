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
/** The server sends this comment shortly before a connection ends with its access token. */
const EXPIRY_NOTICE = 'expiring';

interface EventStreamOptions {
  credentials: Credentials;
  onEvent: (event: StreamEvent) => void;
  /**
   * Called when events may have been missed: when the first attempt fails, and when a connection
   * opens while no other is open. What is fetched from then on misses nothing.
   */
  onGap: () => void;
}

async function requestStream(
  credentials: Credentials,
  signal: AbortSignal,
  isRetry = false,
): Promise<{ body: ReadableStream<Uint8Array>; authorizationHeader: string }> {
  const { authorizationHeader } = credentials;
  const { ok, status, body } = await fetch(`${API_URL}/events`, {
    headers: { Accept: 'text/event-stream', Authorization: authorizationHeader },
    signal,
  });
  if (ok && body) return { body, authorizationHeader };
  if (status !== 401 || isRetry) throw new ApiError({ status, code: 'unknown_error' });
  await credentials.refreshTokens(authorizationHeader);
  return requestStream(credentials, signal, true);
}

/**
 * Reads `/events`, reconnecting with backoff, until the returned function is called. A connection
 * that is about to expire overlaps with its successor, so an event may then arrive twice.
 */
export function openEventStream({ credentials, onEvent, onGap }: EventStreamOptions): () => void {
  /** The open and opening connections, each with its idle timer. */
  const idleTimers = new Map<AbortController, ReturnType<typeof setTimeout>>();
  const openConnections = new Set<AbortController>();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasReportedGap = false;
  let isClosed = false;

  function reportGap(): void {
    hasReportedGap = true;
    onGap();
  }

  function restartIdleTimer(connection: AbortController): void {
    clearTimeout(idleTimers.get(connection));
    idleTimers.set(
      connection,
      setTimeout(() => connection.abort(), IDLE_TIMEOUT_MS),
    );
  }

  async function readStream(connection: AbortController, expiringHeader?: string): Promise<void> {
    restartIdleTimer(connection);
    if (expiringHeader) await credentials.refreshTokens(expiringHeader);
    const { body, authorizationHeader } = await requestStream(credentials, connection.signal);
    if (isClosed) return;
    if (openConnections.size === 0) reportGap();
    openConnections.add(connection);

    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => onEvent(JSON.parse(data) as StreamEvent),
      onComment: (comment) => {
        if (comment === EXPIRY_NOTICE) connect(authorizationHeader);
      },
    });
    for (let chunk = await reader.read(); !chunk.done && !isClosed; chunk = await reader.read()) {
      failureCount = 0;
      restartIdleTimer(connection);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function endConnection(connection: AbortController): void {
    connection.abort();
    clearTimeout(idleTimers.get(connection));
    idleTimers.delete(connection);
    openConnections.delete(connection);
    if (isClosed || idleTimers.size > 0) return;
    if (!hasReportedGap) reportGap();
    failureCount += 1;
    reconnectTimer = setTimeout(() => connect(), getBackoffDelayMs(failureCount));
  }

  function connect(expiringHeader?: string): void {
    const connection = new AbortController();
    void readStream(connection, expiringHeader)
      .catch(() => {
        if (!isClosed) reportRequestFailure();
      })
      .then(() => endConnection(connection));
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    for (const connection of [...idleTimers.keys()]) endConnection(connection);
  };
}
