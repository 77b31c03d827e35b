import type { Route } from '@playwright/test';

import { disconnectApi, findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

/** One list row for each layout of a detail that opens before its response arrives. */
const ROWS = {
  merchant: { listUrl: '/merchants?categoryId=hot-pot', title: '蜀香居火锅' },
  attraction: { listUrl: '/attractions', title: '金边王宫' },
  'housing-agency': { listUrl: '/housing?query=泳池健身房', title: '万景岗精装一房，带泳池健身房' },
  'housing-personal': { listUrl: '/housing?source=personal', title: '万景岗一房房东直租，带泳池' },
  'housing-wanted': { listUrl: '/housing?source=wanted', title: '求租万景岗一房，下月入住' },
  guide: { listUrl: '/guides', title: /^签证延期/ },
  classified: { listUrl: '/classifieds', title: /轻薄本/ },
  'classified-job': { listUrl: '/classifieds', title: /炒锅师傅/ },
};

for (const [name, { listUrl, title }] of Object.entries(ROWS)) {
  test(`partial ${name}`, async ({ page }) => {
    const row = findText(page, title).first();
    await page.goto(listUrl);
    await row.waitFor();
    await disconnectApi(page);
    await row.click();
    await findButton(page, '重试').waitFor();
    await captureScene(page, `partial-${name}-offline`);

    const stalledRoutes: Route[] = [];
    await page.route(`${API_URL}/**`, (route) =>
      route.request().resourceType() === 'image' ? route.continue() : stalledRoutes.push(route),
    );
    await findButton(page, '返回').click();
    await row.click();
    await page.getByRole('progressbar').first().waitFor();
    await captureScene(page, `partial-${name}`);

    await Promise.all(stalledRoutes.map((route) => route.continue()));
    await findButton(page, /^(分享|更多|更多操作)$/)
      .first()
      .waitFor();
    await captureScene(page, `partial-${name}-loaded`);
  });
}
