import type { Schemas } from '@jianlin/api-schema';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import type { Socket, SocketListeners } from '@/integrations';
import { buildPage } from '@test/builders';
import { buildErrorResponse } from '@test/fake-api';
import { buildPostState } from '@test/posts';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

const REJECTION: Schemas['Notification'] = {
  id: 'notification-1',
  result: 'rejected',
  reason: '含有广告',
  isRead: false,
  createdAt: '2027-01-01T00:00:00Z',
  postTitle: '续签经验',
  post: buildPostState({ kind: 'guide', status: 'rejected' }),
};

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.signIn();
  app.api.on('GET /me/notifications', buildPage([REJECTION]));
  app.api.on('GET /me/notifications/unread-count', { unreadCount: 1 });
  app.api.on('POST /me/notifications/read', { unreadCount: 0 });
});

afterEach(() => act(() => focusManager.setFocused(undefined)));

function getLatestSocket(): Socket & SocketListeners {
  const { lastCall, results } = app.integrations.openSocket.mock;
  return { ...lastCall?.[1], ...results.at(-1)?.value };
}

it('marks a notification as read when it is opened', async () => {
  await app.launch('/notifications');

  await pressControl(/原因：含有广告/);

  expect(app.api.listCalls('POST /me/notifications/read')[0]?.body).toEqual({ ids: ['notification-1'] });
});

it('marks every notification as read', async () => {
  await app.launch('/notifications');

  await pressControl('全部已读');

  expect(app.api.listCalls('POST /me/notifications/read')[0]?.body).toEqual({});
});

it('sends the token in the first message and not in the URL', async () => {
  await app.launch();

  getLatestSocket().onOpen();

  expect(app.integrations.openSocket).toHaveBeenCalledWith(
    'wss://api.test/api/v1/notifications/socket',
    expect.anything(),
  );
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"session-token"}');
});

it('loads a new result when the socket raises the count', async () => {
  await app.launch('/notifications');
  await screen.findByText('续签经验');
  app.api.on('GET /me/notifications', buildPage([{ ...REJECTION, result: 'approved', reason: '' }]));

  act(() => getLatestSocket().onMessage('{"unreadCount":2}'));

  expect(await screen.findByText('你的指南已通过审核')).toBeOnTheScreen();
});

it('reconnects after the socket closes', async () => {
  await app.launch();

  getLatestSocket().onClose(1006);
  await advanceTime(2000);

  expect(app.integrations.openSocket).toHaveBeenCalledTimes(2);
});

it('closes the socket in the background', async () => {
  await app.launch();

  act(() => focusManager.setFocused(false));

  expect(getLatestSocket().close).toHaveBeenCalled();
});

it('signs out when the socket reports a revoked device', async () => {
  await app.launch('/notifications');
  await screen.findByText('续签经验');
  app.api.on('GET /me/notifications/unread-count', buildErrorResponse(401, 'invalid_session'));

  act(() => getLatestSocket().onClose(4401));

  expect(await screen.findByText('登录后可以查看审核结果')).toBeOnTheScreen();
});
