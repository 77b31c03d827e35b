import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';

import type { Page } from '@/services/paged-query';

export const BKK1 = { lat: 11.5512, lng: 104.9243 };

export const CATALOG: Schemas['Catalog'] = {
  cities: [
    {
      id: 'phnom-penh',
      name: '金边',
      englishName: 'Phnom Penh',
      khmerName: 'ភ្នំពេញ',
      center: { lat: 11.568, lng: 104.922 },
      areas: [
        {
          id: 'boeng-keng-kang',
          name: '万景岗区',
          englishName: 'Boeng Keng Kang',
          khmerName: 'ខណ្ឌបឹងកេងកង',
          center: BKK1,
        },
        { id: 'daun-penh', name: '隆边区', englishName: 'Daun Penh', center: { lat: 11.574, lng: 104.921 } },
      ],
    },
    {
      id: 'sihanoukville',
      name: '西港',
      englishName: 'Sihanoukville',
      center: { lat: 10.609, lng: 103.53 },
      areas: [
        { id: 'sangkat-4', name: '四分区', englishName: 'Sangkat 4', center: { lat: 10.61, lng: 103.53 } },
      ],
    },
  ],
  categories: [
    { id: 'food', name: '餐饮美食', icon: '1f35c', merchantCounts: { 'phnom-penh': 30, sihanoukville: 4 } },
    { id: 'hot-pot', parentId: 'food', name: '火锅', icon: '1f372', merchantCounts: { 'phnom-penh': 12 } },
    { id: 'shopping', name: '超市购物', icon: '1f6d2', merchantCounts: { 'phnom-penh': 8 } },
    {
      id: 'supermarket',
      parentId: 'shopping',
      name: '超市便利',
      icon: '1f6d2',
      merchantCounts: { 'phnom-penh': 8 },
    },
  ],
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildImage(): Schemas['Image'] {
  const id = randomUUID();
  return {
    id,
    url: `/images/${id}/display`,
    thumbnailUrl: `/images/${id}/thumbnail`,
    width: 800,
    height: 600,
    placeholderColor: '#c8a27a',
  };
}

export function buildMerchant(overrides: Partial<Schemas['Merchant']> = {}): Schemas['Merchant'] {
  return {
    id: randomUUID(),
    name: '蜀香居火锅',
    categoryId: 'hot-pot',
    areaId: 'boeng-keng-kang',
    recommended: false,
    phones: [],
    ambienceImages: [],
    menuImages: [],
    products: [],
    ownership: 'unclaimed',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: randomUUID(),
    nickname: '小满',
    phone: '+85512000118',
    role: 'member',
    suspended: false,
    policyAccepted: true,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
