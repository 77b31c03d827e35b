import type { Schemas } from '@jianlin/api-schema';
import { screen, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '@/services/query-persistence';
import { buildErrorResponse } from '@test/fake-api';
import { advanceTime, fillField, pressControl, TestApp } from '@test/render-app';

import { maskPhone } from './masking';

const DELETION_SUMMARY: Schemas['DeletionSummary'] = {
  postCount: 4,
  reviewCount: 3,
  commentCount: 0,
  favoriteCount: 12,
  imageCount: 6,
  shopCount: 0,
  deviceCount: 2,
};

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.signIn({ email: 'xiaoman@example.com' });
  app.api
    .on('GET /me/deletion', DELETION_SUMMARY)
    .on('POST /me/deletion', undefined)
    .on('DELETE /me/session', undefined);
});

async function signOut(): Promise<void> {
  await pressControl('退出登录');
  await pressControl('确认退出');
}

async function signOutOffline(): Promise<void> {
  app.api.isReachable = false;
  await signOut();
}

async function receiveUnauthorizedResponse(): Promise<void> {
  app.api.on('GET /me/deletion', buildErrorResponse(401, 'invalid_session'));
  await pressControl('删除账号');
}

async function deleteAccount(): Promise<void> {
  await pressControl('删除账号');
  await fillField('确认文字', '确认删除账号');
  await pressControl('永久删除账号');
}

async function provePassword(): Promise<void> {
  await fillField('当前密码', 'old password');
  await pressControl('下一步');
}

it('stays signed in after a launch without network', async () => {
  await app.launch('/profile');
  await screen.findByText('小满');
  app.api.isReachable = false;

  await app.restart('/profile');

  expect(await screen.findByText('+855 12 *** 118')).toBeOnTheScreen();
});

describe('token revocation', () => {
  beforeEach(() => app.launch('/account'));

  function listRevokedAuthorizations(): (string | null)[] {
    return app.api.listCalls('DELETE /me/session').map(({ headers }) => headers.get('Authorization'));
  }

  it('happens at sign-out and is not repeated on the next launch', async () => {
    await signOut();

    await app.restart();

    expect(listRevokedAuthorizations()).toEqual(['Bearer session-token']);
  });

  it('follows an offline sign-out once the API is reachable', async () => {
    await signOutOffline();

    app.api.isReachable = true;
    await advanceTime(5000);

    await waitFor(() => expect(listRevokedAuthorizations()).toEqual(['Bearer session-token']));
  });

  it('sends the old token when another session has started since', async () => {
    await signOutOffline();
    app.storeSessionToken('new-token');
    screen.unmount();
    app.api.isReachable = true;

    await app.launch();

    expect(listRevokedAuthorizations()).toEqual(['Bearer session-token']);
  });
});

it.each([
  ['an offline sign-out', signOutOffline],
  ['a 401', receiveUnauthorizedResponse],
  ['account deletion', deleteAccount],
])('keeps nothing of the member on the phone after %s', async (_, endSession) => {
  const { storage, secureStorage } = app.integrations;
  app.storeState('history', {
    visits: [{ type: 'merchant', id: 'merchant-id', title: '蜀香居', visitedAtMs: 0 }],
  });
  await app.launch('/account');
  await advanceTime(2000);
  expect(storage.getItem(QUERY_CACHE_KEY)).toContain('+85512000118');
  app.api.on('GET /me/account', buildErrorResponse(401, 'invalid_session'));

  await endSession();
  app.api.isReachable = false;
  await app.restart('/profile');

  expect(await screen.findByText('登录 / 注册')).toBeOnTheScreen();
  expect(secureStorage.getItem('session-token')).toBeNull();
  expect(storage.getItem(QUERY_CACHE_KEY) ?? '').not.toContain('+85512000118');
  expect(storage.getItem('history')).not.toContain('蜀香居');
});

it('lists the counts of what deletion removes', async () => {
  await app.launch('/account/delete');

  for (const label of ['发布 4', '评价 3', '收藏 12']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('keeps deletion disabled for a phrase with one wrong character', async () => {
  await app.launch('/account/delete');

  await fillField('确认文字', '确认删除帐号');

  expect(screen.getByRole('button', { name: '永久删除账号' })).toBeDisabled();
});

it('stays signed in when deletion fails', async () => {
  app.api.on('POST /me/deletion', buildErrorResponse(503, 'service_unavailable'));
  await app.launch('/account');

  await deleteAccount();

  expect(await screen.findByText(/请稍后再试/)).toBeOnTheScreen();
  expect(app.integrations.secureStorage.getItem('session-token')).toBe('session-token');
});

it('withholds the new password form after a wrong current password', async () => {
  app.api.on('POST /me/reauthentication', buildErrorResponse(400, 'invalid_password'));
  await app.launch('/account/password');

  await provePassword();

  expect(await screen.findByText('密码不正确')).toBeOnTheScreen();
  expect(screen.queryByLabelText('新密码')).toBeNull();
});

it('changes the password after the current one is proven', async () => {
  app.api.on('POST /me/reauthentication', undefined).on('PUT /me/password', undefined);
  await app.launch('/account/password');
  await provePassword();

  await fillField('新密码', 'new password');
  await fillField('再输入一次', 'new password');
  await pressControl('确认修改');

  expect(app.api.listCalls('PUT /me/password')[0]?.body).toEqual({ password: 'new password' });
});

it.each([
  ['+85512000118', '+855 12 *** 118'],
  ['+8613812345678', '+86 138 **** 5678'],
  ['+85251234567', '+852 **** 4567'],
])('masks %s as %s', (phone, expected) => {
  expect(maskPhone(phone)).toBe(expected);
});
