import type { Locator, Page } from '@playwright/test';

import { API_URL } from './environment';

/** In 万景岗区, Phnom Penh. */
export const BKK1 = { lat: 11.5512, lng: 104.9243 };

/** Screens under the current one stay in the page, so a text lookup must skip what is hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function findButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The preview's record of the last hand-off to another app: `open tel:…`, `browser https://…` or `share …`. */
export function findHandOff(page: Page): Locator {
  return page.getByTestId('hand-off');
}

/** Stores `value` on the "phone" before the app first starts. A reload does not store it again. */
export async function seedStorage(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript(
    (item) => {
      if (sessionStorage.getItem(item.key)) return;
      sessionStorage.setItem(item.key, 'seeded');
      localStorage.setItem(item.key, item.value);
    },
    { key, value },
  );
}

export async function seedLocation(page: Page, point = BKK1, savedAt = Date.now()): Promise<void> {
  const state = { cityId: 'phnom-penh', location: { ...point, source: 'manual', savedAt } };
  await seedStorage(page, 'user-location', JSON.stringify({ state, version: 1 }));
}

/** Waits until the query cache on the "phone" contains `text`, so that a restart can show it. */
export async function waitForPersistedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expected) => localStorage.getItem('query-cache')?.includes(expected), text);
}

/** Makes the API unreachable until `page.unrouteAll()`. Images still load, as a phone would have them cached. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) =>
    route.request().resourceType() === 'image' ? route.continue() : route.abort(),
  );
}
