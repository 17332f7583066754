import { buildApiUrl } from '../api/core/client';
import type { EventAuthentication, ServerEvent } from '../api/endpoints/api.schemas';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventStreamOptions {
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** Called for each lost or failed connection, before the next attempt. */
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

interface EventStream {
  /** Replaces the connection at once. */
  reconnect: () => void;
  close: () => void;
}

/** The jitter keeps clients from reconnecting together after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Connects to `/events`, and reconnects with exponential backoff until it is closed. */
export function openEventStream(options: EventStreamOptions): EventStream {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    socket = new WebSocket(buildApiUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => {
      socket.send(JSON.stringify({ token: options.token } satisfies EventAuthentication));
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const event = JSON.parse(data) as ServerEvent;
      if (event.type === 'ready') failureCount = 0;
      options.onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        options.onUnauthorized();
        return;
      }
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
      options.onDisconnect();
    };
  }

  function close() {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    close();
    connect();
  }

  connect();
  return { reconnect, close };
}
