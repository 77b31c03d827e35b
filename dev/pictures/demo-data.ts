import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { PALETTES } from './palettes';
import type { STOREFRONT_STYLES } from './storefronts';

const DATA_DIRECTORY = path.join(__dirname, '../data');

/** The fields of a row in dev/data/merchants that appear in its pictures. */
export interface DemoMerchant {
  slug: string;
  name: string;
  englishName: string;
  address: string;
  storefront?: { style: keyof typeof STOREFRONT_STYLES; palette: keyof typeof PALETTES; emoji: string };
  products?: { name: string; priceText: string }[];
}

function readJsonTexts(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

export function readMerchants(): DemoMerchant[] {
  return readJsonTexts(path.join(DATA_DIRECTORY, 'merchants')).flatMap(
    (text) => JSON.parse(text) as DemoMerchant[],
  );
}

/** Returns every distinct JPEG file name that the demo data mentions. */
export function listPictureNames(): string[] {
  return [...new Set(readJsonTexts(DATA_DIRECTORY).flatMap((text) => text.match(/[\w-]+\.jpg(?=")/g) ?? []))];
}
