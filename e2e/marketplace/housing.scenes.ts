import { createMember, seedSession } from '../support/accounts';
import { findButton, findText, seedLocation } from '../support/app';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test.beforeEach(({ page }) => seedLocation(page));

test('agency listings', async ({ page }) => {
  await page.goto('/housing');
  await page.getByTestId('listing-card').first().waitFor();
  await captureScene(page, 'housing');
  await findButton(page, '排序').click();
  await captureScene(page, 'housing-sort');
  await page.getByRole('radio', { name: '离我最近' }).click();
  await findButton(page, '金边').click();
  await captureScene(page, 'housing-areas');
  await findButton(page, /^查看/).click();
  await findButton(page, '预算').click();
  await page.getByRole('checkbox', { name: '$400-500' }).click();
  await page.getByRole('checkbox', { name: '$600-800' }).click();
  await captureScene(page, 'housing-budget');
  await findButton(page, /^查看/).click();
  await findText(page, '万景岗精装一房，带泳池健身房').click();
  await findText(page, '同区租金参考').hover();
  await captureScene(page, 'housing-agency');
  await page.mouse.wheel(0, 720);
  await captureScene(page, 'housing-agency-location');
});

test('listing map', async ({ page }) => {
  await page.goto('/housing/map?deal=sale');
  await findButton(page, /^\$.*汇通中心/).click();
  await captureScene(page, 'housing-map');
  await findButton(page, '2 套房源').first().click();
  await captureScene(page, 'housing-map-building');
});

test('personal listings and wanted posts', async ({ page }) => {
  await page.goto('/housing?source=personal');
  await page.getByTestId('listing-card').first().waitFor();
  await captureScene(page, 'housing-personal');
  await findText(page, '万景岗一房房东直租，带泳池').click();
  await captureScene(page, 'housing-personal-detail');
  await findButton(page, '返回').click();
  await page.getByRole('tab', { name: '求租求购' }).click();
  await captureScene(page, 'housing-wanted');
  await findText(page, '求租万景岗一房，下月入住').click();
  await captureScene(page, 'housing-wanted-detail');
  await findButton(page, '返回').click();
  await page.getByRole('searchbox').fill('城堡');
  await page.keyboard.press('Enter');
  await captureScene(page, 'housing-empty');
});

test('listing editor', async ({ page, request }) => {
  await seedSession(page, (await createMember(request)).token);
  await page.goto('/housing/edit');
  await findButton(page, '提交审核').waitFor();
  await captureScene(page, 'housing-editor');
  await findButton(page, /^户型/).click();
  await page.getByRole('radio', { name: '2室' }).click();
  await captureScene(page, 'housing-editor-rooms');
  await findButton(page, '完成').click();
  await findButton(page, '提交审核').click();
  await captureScene(page, 'housing-editor-errors');
});
