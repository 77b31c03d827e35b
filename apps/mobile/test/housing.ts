import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';

import { BKK1 } from './builders';
import { buildPostState } from './posts';

export const ONE_BEDROOM_RENTAL: Schemas['Property'] = {
  deal: 'rent',
  type: 'apartment',
  areaId: 'boeng-keng-kang',
  priceUsd: 480,
  bedrooms: 1,
  sizeM2: 52,
};

export function buildListingSummary(
  overrides: Partial<Schemas['ListingSummary']> = {},
): Schemas['ListingSummary'] {
  return {
    id: randomUUID(),
    source: 'agency',
    title: '万景岗精装一房',
    property: ONE_BEDROOM_RENTAL,
    layout: '1室',
    tags: [],
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}

export function buildAgencyListing(
  overrides: Partial<Schemas['AgencyListing']> = {},
): Schemas['AgencyListing'] {
  return {
    summary: buildListingSummary({ location: BKK1 }),
    description: '',
    photos: [],
    agentPhone: '+85512345678',
    ...overrides,
  };
}

export function buildUserListing(overrides: Partial<Schemas['UserListing']> = {}): Schemas['UserListing'] {
  const summary = buildListingSummary({ source: 'personal' });
  return {
    summary,
    description: '房东直租，家具家电齐全。',
    images: [],
    contact: { name: '陈女士', phone: '+85512345678', telegram: 'chen_88', isMasked: false },
    author: { id: randomUUID(), nickname: '老陈' },
    state: buildPostState({ id: summary.id, kind: 'personal_listing' }),
    ...overrides,
  };
}
