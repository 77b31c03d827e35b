import { type CountryCode, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';

const LEADING_REGIONS = ['KH', 'CN'];

/** Hermes has no `Intl.DisplayNames`. A region that is missing here is shown by its code. */
const REGION_NAMES: Partial<Record<CountryCode, string>> = {
  KH: '柬埔寨',
  CN: '中国大陆',
  HK: '中国香港',
  MO: '中国澳门',
  TW: '中国台湾',
  MY: '马来西亚',
  SG: '新加坡',
  TH: '泰国',
  VN: '越南',
  LA: '老挝',
  MM: '缅甸',
  PH: '菲律宾',
  ID: '印度尼西亚',
};

/** Puts Cambodia and China first. */
export function orderRegions(regions: string[]): CountryCode[] {
  const leadingRegions = LEADING_REGIONS.filter((region) => regions.includes(region));
  return [...new Set([...leadingRegions, ...regions])].filter((region) => isSupportedCountry(region));
}

export function formatCallingCode(region: CountryCode): string {
  return `+${getCountryCallingCode(region)}`;
}

export function formatRegion(region: CountryCode): string {
  return `${REGION_NAMES[region] ?? region} ${formatCallingCode(region)}`;
}
