// Draws each picture that dev/data names and .local/demo-images lacks. docs/demo-data.md lists the name formats.
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SCENE_HEIGHT, SCENE_WIDTH } from './constants';
import { listPictureNames, readMerchants, type DemoMerchant } from './demo-data';
import { EXTERIOR_SCENES } from './exteriors';
import { INTERIOR_SCENES } from './interiors';
import { Painter, registerFonts } from './painter';
import { PALETTES, type Palette } from './palettes';
import { drawDish, drawItem, drawMenu } from './products';
import { STOREFRONT_STYLES } from './storefronts';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../.local/demo-images');
const SCENES = new Map(Object.entries({ ...INTERIOR_SCENES, ...EXTERIOR_SCENES }));

function selectPalette(index: number): Palette {
  const palettes = Object.values(PALETTES);
  return palettes[index % palettes.length] ?? PALETTES.jade;
}

async function drawMerchantPicture(
  kind: 'storefront' | 'menu',
  slug: string,
  merchants: DemoMerchant[],
): Promise<Painter> {
  const merchant = merchants.find((candidate) => candidate.slug === slug);
  if (!merchant?.storefront) {
    throw new Error(`no demo merchant with a storefront has slug "${slug}"`);
  }
  const palette = PALETTES[merchant.storefront.palette];
  if (kind === 'menu') {
    return drawMenu(merchant, palette);
  }
  const painter = new Painter(SCENE_WIDTH, SCENE_HEIGHT);
  await STOREFRONT_STYLES[merchant.storefront.style](painter, {
    ...merchant,
    ...merchant.storefront,
    palette,
  });
  return painter;
}

async function drawScene(fileName: string): Promise<Painter> {
  const [, sceneName = '', variantText] = /^(.+)-(\d+)\.jpg$/.exec(fileName) ?? [];
  const paintScene = SCENES.get(sceneName);
  if (!paintScene) {
    throw new Error(`picture "${fileName}" must name one of the scenes ${[...SCENES.keys()].join(', ')}`);
  }
  const variantIndex = Number(variantText) - 1;
  const painter = new Painter(SCENE_WIDTH, SCENE_HEIGHT);
  if (variantIndex % 2 === 1) {
    painter.mirrorHorizontally();
  }
  await paintScene(painter, selectPalette(variantIndex));
  return painter;
}

function drawPicture(fileName: string, merchants: DemoMerchant[]): Promise<Painter> {
  const [, kind, subject = ''] = /^([a-z]+)-(.+)\.jpg$/.exec(fileName) ?? [];
  switch (kind) {
    case 'storefront':
    case 'menu':
      return drawMerchantPicture(kind, subject, merchants);
    case 'item':
      return drawItem(subject, selectPalette(parseInt(subject, 16)));
    case 'dish':
      return drawDish(subject, selectPalette(parseInt(subject, 16)));
    default:
      return drawScene(fileName);
  }
}

async function generatePictures(): Promise<void> {
  const missingNames = listPictureNames().filter((name) => !existsSync(path.join(OUTPUT_DIRECTORY, name)));
  if (missingNames.length === 0) {
    return;
  }
  console.log(`Drawing ${missingNames.length} demo pictures`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  registerFonts();
  const merchants = readMerchants();
  for (const fileName of missingNames) {
    const painter = await drawPicture(fileName, merchants);
    // Renaming is atomic, so an interrupted run leaves no truncated picture that the next run would keep.
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    const temporaryPath = `${outputPath}.${process.pid}`;
    await writeFile(temporaryPath, await painter.encodeJpeg());
    await rename(temporaryPath, outputPath);
  }
}

void generatePictures();
