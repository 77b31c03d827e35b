import type { Schemas } from '@jianlin/api-schema';

import { buildNavigationUrls } from '@/components';
import type { Catalog } from '@/services/catalog';
import type { Coordinates } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

/** "Please take me here". */
export const KHMER_REQUEST = 'សូមជូនខ្ញុំទៅទីនេះ';

/** What is stored about a destination. Nothing on the card is translated. */
export interface DriverDestination {
  name: string;
  englishName?: string;
  khmerName?: string;
  address?: string;
  englishAddress?: string;
  cityId?: Schemas['CityID'];
  areaId?: string;
  location?: Coordinates;
  phone?: string;
}

/** The lines of the card. An unknown one is empty. */
export interface DriverAddress {
  names: string[];
  street: string;
  khmerDistrict: string;
  englishDistrict: string;
  /** For the passenger, to confirm the destination. It repeats no other line. */
  chineseSummary: string;
}

/** Many names and addresses are stored only once, in English or Khmer; a driver can read those too. */
function omitChinese(text: string | undefined): string | undefined {
  return text && !/[\u3400-\u9fff]/.test(text) ? text : undefined;
}

function listDistinct(...texts: (string | undefined)[]): string[] {
  return [...new Set(texts)].filter((text): text is string => Boolean(text));
}

export function buildDriverAddress(destination: DriverDestination, catalog: Catalog): DriverAddress {
  const { name, khmerName, englishName, address, englishAddress } = destination;
  const area = catalog.findArea(destination.areaId);
  const city = area?.city ?? catalog.findCity(destination.cityId);
  // A shop sign such as "Lucky Mart 幸运超市" has a part that the driver can read.
  const signName = /[a-z]{3}|[\u1780-\u17ff]/i.test(name) ? name : undefined;
  const names = listDistinct(khmerName, englishName || signName);
  const street = englishAddress || (omitChinese(address) ?? '');
  return {
    names,
    street,
    khmerDistrict: listDistinct(area?.khmerName, city?.khmerName).join(' '),
    englishDistrict: listDistinct(area?.englishName, city?.englishName).join(', '),
    chineseSummary: joinLabels(
      names.includes(name) ? undefined : name,
      address && address !== street ? address : joinLabels(city?.name, area?.name),
    ),
  };
}

/** Plain text for a ride-hailing chat. */
export function formatDriverMessage(
  address: DriverAddress,
  { name, location, phone }: DriverDestination,
): string {
  const mapUrl = location && buildNavigationUrls('google', { name, location }).webUrl;
  return listDistinct(
    KHMER_REQUEST,
    ...address.names,
    address.street,
    address.khmerDistrict,
    address.englishDistrict,
    phone,
    mapUrl,
  ).join('\n');
}
