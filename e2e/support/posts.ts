import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { signInWithLogin, type TestMember } from './accounts';
import { API_URL } from './environment';

type PostState = Schemas['PostState'];

/** Returns the post that the member submitted last. */
export async function getLatestPost(
  request: APIRequestContext,
  { id, headers }: TestMember,
): Promise<PostState> {
  const response = await request.get(`${API_URL}/api/v1/me/posts`, { headers, failOnStatusCode: true });
  const [latest] = ((await response.json()) as Schemas['MyPostPage']).items;
  if (!latest) throw new Error(`member ${id} has no post`);
  return latest.state;
}

/** Approves the post as the test moderator. */
export function approvePost(request: APIRequestContext, post: PostState): Promise<void> {
  return decidePost(request, post, 'approve');
}

/** Rejects the post as the test moderator. */
export function rejectPost(request: APIRequestContext, post: PostState, reason: string): Promise<void> {
  return decidePost(request, post, 'reject', reason);
}

async function decidePost(
  request: APIRequestContext,
  { id, revision }: PostState,
  decision: 'approve' | 'reject',
  reason?: string,
): Promise<void> {
  const { headers } = await signInWithLogin(request, 'moderator');
  await request.post(`${API_URL}/api/v1/admin/posts/${id}/${decision}`, {
    headers,
    data: { revision, reason },
    failOnStatusCode: true,
  });
}

/** Submits an experience or a question, which stays pending. */
export async function submitGuide(
  request: APIRequestContext,
  { headers }: TestMember,
  overrides: Partial<Schemas['GuideInput']> = {},
): Promise<PostState> {
  const data = {
    type: 'experience',
    section: 'other',
    title: '雨季出门小经验',
    body: '下午常有阵雨，随身带一件雨衣。',
    ...overrides,
  };
  const response = await request.put(`${API_URL}/api/v1/me/guides/${randomUUID()}`, {
    headers,
    data,
    failOnStatusCode: true,
  });
  return (await response.json()) as PostState;
}
