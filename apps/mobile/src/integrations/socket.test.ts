import { openSocket } from './socket';

const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

let webSocket: { close: jest.Mock } & Partial<
  Record<'onopen' | 'onmessage' | 'onclose', (event: object) => void>
>;

beforeEach(() => {
  jest.clearAllMocks();
  webSocket = { close: jest.fn() };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
});

it('reports the text of a message', () => {
  openSocket('wss://api.test', listeners);

  webSocket.onmessage?.({ data: '{"unreadCount":1}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"unreadCount":1}');
});

it('reports the close code', () => {
  openSocket('wss://api.test', listeners);

  webSocket.onclose?.({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it('closes again a socket that opens after it was closed', () => {
  openSocket('wss://api.test', listeners).close();

  webSocket.onopen?.({});

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});
