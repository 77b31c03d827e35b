import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { seedStorage } from './app';
import { API_URL } from './environment';
import demoAccounts from '../../dev/data/accounts.json';

export interface TestMember {
  id: string;
  nickname: string;
  email: string;
  password: string;
  token: string;
  /** Authorizes an API request as this member. */
  headers: Record<string, string>;
}

interface InboxMessage {
  code: string;
  link: string;
}

const readCountByRecipient = new Map<string, number>();

export function buildUniqueEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@jianlin.test`;
}

async function listMessages(request: APIRequestContext, recipient: string): Promise<InboxMessage[]> {
  const response = await request.get(`${API_URL}/dev/inbox`, { params: { format: 'json', to: recipient } });
  return (await response.json()) as InboxMessage[];
}

/** Returns the last SMS or mail to `recipient`. Mail leaves after the response, so it waits for an unread message. */
export async function readLatestMessage(
  request: APIRequestContext,
  recipient: string,
): Promise<InboxMessage> {
  await expect
    .poll(async () => (await listMessages(request, recipient)).length, `a new message to ${recipient}`)
    .toBeGreaterThan(readCountByRecipient.get(recipient) ?? 0);
  const messages = (await listMessages(request, recipient)) as [InboxMessage, ...InboxMessage[]];
  readCountByRecipient.set(recipient, messages.length);
  return messages[0];
}

/** Signs up and verifies a new member through the API. */
export async function createMember(request: APIRequestContext): Promise<TestMember> {
  const credentials = { email: buildUniqueEmail(), password: randomUUID() };
  const consent = { ageConfirmed: true, policyAccepted: true };
  await request.post(`${API_URL}/api/v1/auth/sign-ups`, {
    failOnStatusCode: true,
    data: { ...credentials, consent },
  });
  const { link } = await readLatestMessage(request, credentials.email);
  await request.post(link, { failOnStatusCode: true, form: { password: credentials.password } });
  return signInDevice(request, credentials);
}

/** Signs in one of the logins of dev/data/accounts.json. */
export function signInWithLogin(
  request: APIRequestContext,
  login: keyof typeof demoAccounts.logins,
): Promise<TestMember> {
  return signInDevice(request, demoAccounts.logins[login]);
}

/** Starts a session on a new device. */
export async function signInDevice(
  request: APIRequestContext,
  { email, password }: Pick<TestMember, 'email' | 'password'>,
  deviceOverrides: Partial<Schemas['DeviceRegistration']> = {},
): Promise<TestMember> {
  const device = { installationId: randomUUID(), name: 'iPhone 16', platform: 'ios', ...deviceOverrides };
  const response = await request.post(`${API_URL}/api/v1/auth/email-sessions`, {
    failOnStatusCode: true,
    data: { email, password, device },
  });
  const { token, account } = (await response.json()) as Schemas['Session'];
  return {
    id: account.id,
    nickname: account.nickname,
    email,
    password,
    token,
    headers: { Authorization: `Bearer ${token}` },
  };
}

/** Makes the app start signed in. */
export async function seedSession(page: Page, token: string): Promise<void> {
  await seedStorage(page, 'installation-id', randomUUID());
  await seedStorage(page, 'session-token', token);
}
