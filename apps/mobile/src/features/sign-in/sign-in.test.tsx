import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '@/utils/time';
import { buildAccount } from '@test/builders';
import { buildErrorResponse } from '@test/fake-api';
import { advanceTime, fillField, pressControl, readTexts, TestApp } from '@test/render-app';

import { emailSchema } from './schemas';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api
    .on('GET /auth/options', { smsRegions: ['MY', 'CN', 'KH'] })
    .on('POST /auth/sms-codes', { resendAfterSeconds: 60 })
    .on('POST /auth/phone-sessions', { token: 'new-token', account: buildAccount() })
    .on('GET /me/account', buildAccount());
});

async function enterPhoneAndCode(): Promise<void> {
  await fillField('手机号', '012 345 678');
  await fillField('验证码', '482193');
}

async function signInWithPhone(): Promise<void> {
  await enterPhoneAndCode();
  await pressControl('我已年满 18 周岁', 'checkbox');
  await pressControl('我已阅读并同意', 'checkbox');
  await pressControl('登录');
}

it('sends the E.164 number, both confirmations and the device', async () => {
  await app.launch('/sign-in');

  await signInWithPhone();

  expect(app.api.listCalls('POST /auth/phone-sessions')[0]?.body).toMatchObject({
    phone: '+85512345678',
    code: '482193',
    consent: { ageConfirmed: true, policyAccepted: true },
    device: { name: '测试手机' },
  });
});

it('asks for an updated policy after a sign-out and a sign-in in one launch', async () => {
  app.signIn();
  await app.launch();
  // Each launch adds one to the account query's update count, and a sign-in adds two.
  await app.restart();
  await app.restart('/account');
  await pressControl('退出登录');
  await pressControl('确认退出');
  const account = buildAccount({ policyAccepted: false });
  app.api.on('POST /auth/phone-sessions', { token: 'new-token', account }).on('GET /me/account', account);
  act(() => router.navigate('/sign-in'));

  await signInWithPhone();

  expect(await screen.findByRole('button', { name: '暂不同意' })).toBeOnTheScreen();
});

it('keeps the token in secure storage', async () => {
  await app.launch('/sign-in');

  await signInWithPhone();

  expect(app.integrations.secureStorage.getItem('session-token')).toBe('new-token');
});

it.each([
  ['我已年满 18 周岁', '请先阅读并同意协议和政策'],
  ['我已阅读并同意', '柬邻仅供成年人使用，请先确认年龄'],
])('refuses to sign in with only "%s" ticked', async (checkboxLabel, expected) => {
  await app.launch('/sign-in');
  await enterPhoneAndCode();
  await pressControl(checkboxLabel, 'checkbox');

  await pressControl('登录');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(app.api.listCalls('POST /auth/phone-sessions')).toEqual([]);
});

it('lists +855 and +86 first', async () => {
  await app.launch('/sign-in');

  await pressControl(/^区号/);

  const labels = await screen.findAllByText(/ \+\d+$/);
  expect(readTexts(labels)).toEqual(['柬埔寨 +855', '中国大陆 +86', '马来西亚 +60']);
});

it('requests no code for an incomplete number', async () => {
  await app.launch('/sign-in');
  await fillField('手机号', '012 345');

  await pressControl('获取验证码');

  expect(await screen.findByText('手机号不正确，请检查区号和位数')).toBeOnTheScreen();
  expect(app.api.listCalls('POST /auth/sms-codes')).toEqual([]);
});

it('counts the time in the background toward the resend', async () => {
  await app.launch('/sign-in');
  await fillField('手机号', '012 345 678');
  await pressControl('获取验证码');
  await screen.findByText('60 秒后重发');

  jest.setSystemTime(Date.now() + MINUTE_MS);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: '重新获取' })).toBeEnabled();
});

it('shows a wrong code under its field', async () => {
  app.api.on('POST /auth/phone-sessions', buildErrorResponse(400, 'invalid_sms_code'));
  await app.launch('/sign-in');

  await signInWithPhone();

  expect(await screen.findByText('验证码不正确或已过期')).toBeOnTheScreen();
});

it('offers only email when the server has no SMS gateway', async () => {
  app.api.on('GET /auth/options', { smsRegions: [] });

  await app.launch('/sign-in');

  expect(await screen.findByLabelText('密码')).toBeOnTheScreen();
  expect(screen.queryByText('手机号')).toBeNull();
});

it('resumes the interrupted action', async () => {
  await app.launch('/profile');
  await pressControl('设备管理');

  await signInWithPhone();

  expect(await screen.findByRole('heading', { name: '设备管理' })).toBeOnTheScreen();
});

it('forgets the interrupted action when the prompt is closed', async () => {
  await app.launch('/profile');
  await pressControl('设备管理');
  await pressControl('关闭');
  await pressControl(/登录 \/ 注册/);

  await signInWithPhone();

  expect(await screen.findByText('小满')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: '设备管理' })).toBeNull();
});

it('accepts an address typed on a Chinese keyboard', () => {
  expect(emailSchema.parse(' Ｘiaoman＠QQ。com ')).toBe('xiaoman@qq.com');
});
