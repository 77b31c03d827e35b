import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';

export const ROYAL_PALACE = { lat: 11.56368, lng: 104.93112 };

export function buildAttraction(overrides: Partial<Schemas['Attraction']> = {}): Schemas['Attraction'] {
  return {
    id: randomUUID(),
    city: 'phnom-penh',
    name: '金边王宫',
    tags: [],
    scene: 'palace',
    lighting: 'day',
    details: { intro: '国王的居所。', tips: [] },
    photos: [],
    ...overrides,
  };
}

export function buildWebsite(overrides: Partial<Schemas['Website']> = {}): Schemas['Website'] {
  return {
    id: randomUUID(),
    version: '1',
    category: '入境与签证',
    title: '电子签证',
    url: 'https://www.evisa.gov.kh/',
    operator: '柬埔寨外交与国际合作部',
    icon: 'passport',
    keywords: '',
    sortOrder: 10,
    ...overrides,
  };
}
