import type { Schemas } from '@jianlin/api-schema';
import townhouseArt from '@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp';
import landArt from '@lobehub/fluent-emoji-3d/assets/1f3de-fe0f.webp';
import villaArt from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import apartmentArt from '@lobehub/fluent-emoji-3d/assets/1f3e2.webp';
import shopArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import officeArt from '@lobehub/fluent-emoji-3d/assets/1f3ec.webp';
import warehouseArt from '@lobehub/fluent-emoji-3d/assets/1f3ed.webp';

import type { ArtSource, Option } from '@/design-system';

import { formatNumber } from './amounts';

export type ListingSummary = Schemas['ListingSummary'];
export type Property = Schemas['Property'];
export type PropertyType = Schemas['PropertyType'];
export type Deal = Schemas['Deal'];

/** Only a home has rooms. */
export const PROPERTY_TYPES: Record<PropertyType, { label: string; art: ArtSource; isHome: boolean }> = {
  apartment: { label: '公寓', art: apartmentArt, isHome: true },
  villa: { label: '别墅', art: villaArt, isHome: true },
  townhouse: { label: '排屋', art: townhouseArt, isHome: true },
  shop: { label: '商铺', art: shopArt, isHome: false },
  office: { label: '写字楼', art: officeArt, isHome: false },
  warehouse: { label: '厂房仓库', art: warehouseArt, isHome: false },
  land: { label: '土地', art: landArt, isHome: false },
};

export const PROPERTY_TYPE_OPTIONS: Option<PropertyType>[] = Object.entries(PROPERTY_TYPES).map(
  ([value, { label }]) => ({ value: value as PropertyType, label }),
);

/** The index is the bedroom count. */
export const BEDROOM_LABELS = ['单间', '一房', '两房', '三房', '四房'];

export function getDealLabel(source: Schemas['ListingSource'], deal: Deal): string {
  const labels = source === 'wanted' ? { rent: '求租', sale: '求购' } : { rent: '出租', sale: '出售' };
  return labels[deal];
}

/** Returns "$1,200/月" for a rent, "$98,000" for a sale, or "面议". */
export function formatPrice({ deal, priceUsd }: Property): string {
  if (priceUsd === undefined) return '面议';
  return `$${formatNumber(priceUsd)}${deal === 'rent' ? '/月' : ''}`;
}

/** Returns the price per square metre of a sale. */
export function formatUnitPrice({ deal, priceUsd, sizeM2 }: Property): string | undefined {
  if (deal !== 'sale' || !priceUsd || !sizeM2) return undefined;
  const unitPrice = priceUsd / sizeM2;
  return `$${unitPrice < 10 ? Number(unitPrice.toPrecision(2)) : formatNumber(Math.round(unitPrice))}/㎡`;
}

export function formatSize({ sizeM2 }: Property): string | undefined {
  return sizeM2 === undefined ? undefined : `${formatNumber(sizeM2)}㎡`;
}
