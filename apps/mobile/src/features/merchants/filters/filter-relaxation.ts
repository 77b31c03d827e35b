import { type MerchantFilters, RADII_KM } from './merchant-filters';

interface FilterRelaxation {
  /** Names the filter that excludes everything. */
  title: string;
  actionLabel: string;
  changes: Partial<MerchantFilters>;
}

/** Picks the filter to relax after an empty result, the most restrictive kind first. */
export function suggestRelaxation(filters: MerchantFilters): FilterRelaxation | undefined {
  const { radiusKm, openNow, areaIds, categoryId, allCities } = filters;
  if (radiusKm) {
    const widerRadiusKm = RADII_KM.find((other) => other > radiusKm);
    return {
      title: `${radiusKm}km 内没有${openNow ? '营业中' : '符合条件'}的商家`,
      actionLabel: widerRadiusKm ? `扩大到 ${widerRadiusKm}km` : '不限距离',
      changes: { radiusKm: widerRadiusKm },
    };
  }
  if (openNow) {
    return { title: '现在没有营业中的商家', actionLabel: '不限营业状态', changes: { openNow: false } };
  }
  if (areaIds.length > 0) {
    return { title: '所选区域没有符合条件的商家', actionLabel: '不限区域', changes: { areaIds: [] } };
  }
  if (categoryId) {
    return {
      title: '这个行业没有符合条件的商家',
      actionLabel: '不限行业',
      changes: { categoryId: undefined },
    };
  }
  if (!allCities) {
    return { title: '这个城市没有相关商家', actionLabel: '看看其他城市', changes: { allCities: true } };
  }
  return undefined;
}
