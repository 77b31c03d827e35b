import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

export interface SceneVariant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

/** The last variant is the default, so a scene continues as it began. */
const PHONE_VARIANTS: SceneVariant[] = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

const LAYOUT_SETTLE_MS = 450;

/** Saves the page as `.local/screenshots/<scheme>-<width>/<name>.png`, and fails on a serious axe finding. */
export async function captureScene(page: Page, name: string, variants = PHONE_VARIANTS): Promise<void> {
  for (const { colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, `.local/screenshots/${colorScheme}-${width}/${name}.png`),
    });
  }

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
  expect.soft(seriousFindings).toEqual([]);
}
