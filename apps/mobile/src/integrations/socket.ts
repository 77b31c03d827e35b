export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also follows a failure to connect. */
  onClose(code: number): void;
}

/** Uses the standard WebSocket, which React Native and browsers both provide. */
export function openSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(event.data);
  socket.onclose = (event) => onClose(event.code);

  return {
    send: (text) => socket.send(text),
    close() {
      socket.close();
      // Android ignores the closing of a socket that is still connecting, and then opens it.
      socket.onopen = () => socket.close();
    },
  };
}
