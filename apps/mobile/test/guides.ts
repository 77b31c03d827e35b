import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';

import { buildPostState } from './posts';

export const GUIDE_ID = randomUUID();

const COMMON_FIELDS = {
  id: GUIDE_ID,
  type: 'experience',
  section: 'visa',
  title: '签证续签',
  usefulCount: 2,
  commentCount: 0,
} as const;

/** An editorial guide, unless `overrides` has an author. */
export function buildGuide(overrides: Partial<Schemas['Guide']> = {}): Schemas['Guide'] {
  return {
    ...COMMON_FIELDS,
    state: buildPostState({ id: COMMON_FIELDS.id, kind: 'guide' }),
    body: '到期前先确认签证类别。',
    blocks: [],
    links: [],
    images: [],
    isUseful: false,
    ...overrides,
  };
}

export function buildGuideSummary(overrides: Partial<Schemas['GuideSummary']> = {}): Schemas['GuideSummary'] {
  return {
    ...COMMON_FIELDS,
    excerpt: '到期前先确认签证类别。',
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
