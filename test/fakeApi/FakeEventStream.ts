import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

const PING_INTERVAL_MS = 15_000;
const EXPIRY_NOTICE_MS = 10_000;

/** One open connection to `/events`. */
export class FakeEventStream {
  readonly body: ReadableStream<Uint8Array>;
  private controller: ReadableStreamDefaultController<Uint8Array> | null = null;
  private readonly pingTimer = setInterval(() => this.send(': ping\n\n'), PING_INTERVAL_MS);

  constructor(signal: AbortSignal) {
    this.body = new ReadableStream({ start: (controller) => void (this.controller = controller) });
    signal.addEventListener('abort', () => this.close());
    this.send(': connected\n\n');
  }

  send(text: string) {
    this.controller?.enqueue(new TextEncoder().encode(text));
  }

  announceExpiry() {
    this.send(': expiring\n\n');
    setTimeout(() => this.close(), EXPIRY_NOTICE_MS);
  }

  close() {
    clearInterval(this.pingTimer);
    this.controller?.close();
    this.controller = null;
  }
}
