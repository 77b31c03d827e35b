import type { Schemas } from '@jianlin/api-schema';

import type { Integrations, Socket } from '@/integrations';

const INVALID_SESSION_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface UnreadCountListeners {
  onCount(unread: Schemas['UnreadNotifications']): void;
  onSessionInvalid(): void;
}

/** Keeps a websocket open, reconnecting with exponential backoff. Returns the function that closes it. */
export function subscribeToUnreadCount(
  { apiUrl, openSocket }: Integrations,
  token: string,
  { onCount, onSessionInvalid }: UnreadCountListeners,
): () => void {
  let isSubscribed = true;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: Socket;

  function connectSocket(): void {
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/api/v1/notifications/socket`, {
      // The token is not in the URL, which proxies log.
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage(text) {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        if (isSubscribed) onCount(JSON.parse(text));
      },
      onClose(code) {
        if (!isSubscribed) return;
        if (code === INVALID_SESSION_CLOSE_CODE) return onSessionInvalid();
        // The jitter keeps every client from returning at once after a server restart.
        reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random()));
        reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
      },
    });
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
