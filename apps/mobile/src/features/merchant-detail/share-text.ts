import type { Schemas } from '@jianlin/api-schema';

import { buildNavigationUrls } from '@/components';
import type { Catalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

export function buildShareText(merchant: Schemas['Merchant'], catalog: Catalog): string {
  const { name, address, phones, location } = merchant;
  const area = catalog.findArea(merchant.areaId);
  const fullAddress = joinLabels(area?.city.name, area?.name, address);
  return [
    name,
    fullAddress && `地址：${fullAddress}`,
    phones.length > 0 && `电话：${phones.join('、')}`,
    location && `地图：${buildNavigationUrls('google', { name, location }).webUrl}`,
    '来自柬邻 · 柬埔寨华人生活指南',
  ]
    .filter(Boolean)
    .join('\n');
}
