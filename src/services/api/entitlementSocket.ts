import type { Entitlement } from '../../types';
import { logError } from '../common/logError';
import { parseEntitlement } from './responses';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not all return at once after a restart. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Reports each entitlement that the server pushes, and reconnects. Returns the close function. */
export function openEntitlementSocket(
  apiUrl: string,
  getAppUserId: () => Promise<string>,
  onEntitlement: (entitlement: Entitlement) => void,
): () => void {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect(): void {
    if (!isClosed) {
      reconnectTimer = setTimeout(connectSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    }
  }

  function handleMessage(message: string): void {
    try {
      onEntitlement(parseEntitlement(JSON.parse(message)));
      failureCount = 0;
    } catch (error) {
      logError(error);
    }
  }

  async function connectSocket(): Promise<void> {
    try {
      const appUserId = await getAppUserId();
      if (isClosed) {
        return;
      }
      socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/entitlement-events`);
      // The token is the first message, because a URL would reach access logs.
      socket.onopen = () => socket?.send(appUserId);
      socket.onmessage = event => handleMessage(String(event.data));
      socket.onclose = scheduleReconnect;
    } catch (error) {
      logError(error);
      scheduleReconnect();
    }
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
