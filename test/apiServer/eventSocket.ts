import type { ServerEvent } from '@/services/api/endpoints/api.schemas';

/** Replaces the global WebSocket. It stays silent until a test drives it. */
export class FakeEventSocket {
  /** Every socket created in the current test, oldest first. */
  static instances: FakeEventSocket[] = [];

  readonly url: string;
  readonly sentFrames: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeEventSocket.instances.push(this);
  }

  static getLatest(): FakeEventSocket {
    const socket = FakeEventSocket.instances.at(-1);
    if (!socket) throw new Error('the app has not opened a WebSocket');
    return socket;
  }

  send(frame: string): void {
    this.sentFrames.push(frame);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitEvent(event: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
