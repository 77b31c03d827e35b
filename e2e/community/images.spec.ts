import { createCanvas } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { createMember, seedSession } from '../support/accounts';
import { pickImages } from '../support/images';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, request }) => {
  await seedSession(page, (await createMember(request)).token);
  await page.goto('/guides/edit');
});

async function uploadFile(page: Page, buffer: Buffer): Promise<Schemas['Image']> {
  const upload = page.waitForResponse('**/me/images');
  await pickImages(page, [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);
  return (await upload).json();
}

test('a 48-megapixel photo is downscaled and accepted', async ({ page }) => {
  const uploaded = await uploadFile(page, await createCanvas(8000, 6000).encode('jpeg'));

  expect(uploaded).toMatchObject({ width: 1600, height: 1200 });
});

test('a transparent PNG gets a white background', async ({ page }) => {
  const uploaded = await uploadFile(page, await createCanvas(400, 300).encode('png'));

  expect(uploaded.placeholderColor).toBe('#ffffff');
});
