import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { createMember, seedSession, signInWithLogin, type TestMember } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { buildPhotoFile, pickImages } from '../support/images';
import { approvePost, rejectPost } from '../support/posts';
import { expect, test } from '../support/test';

let applicant: TestMember;

test.beforeEach(async ({ page, request }) => {
  applicant = await createMember(request);
  await seedSession(page, applicant.token);
});

async function createUnclaimedShop(request: APIRequestContext): Promise<string> {
  const { headers } = await signInWithLogin(request, 'moderator');
  const profile: Schemas['ShopProfile'] = {
    name: '湖边洗衣房',
    englishName: '',
    khmerName: '',
    categoryId: 'local-services',
    areaId: 'nokor-thum',
    address: '湖滨路 1 号',
    englishAddress: '',
    phones: ['012 000 779'],
    intro: '',
    scope: '',
    ambienceImageIds: [],
    menuImageIds: [],
    products: [],
  };
  const id = randomUUID();
  await request.put(`${API_URL}/api/v1/admin/merchants/${id}`, {
    headers,
    data: profile,
    failOnStatusCode: true,
  });
  return id;
}

async function fillEvidence(page: Page): Promise<void> {
  await pickImages(page, buildPhotoFile(), '证明材料');
  await page.getByLabel('姓名').fill('周建国');
  await page.getByLabel('手机号').fill('012 000 228');
  await findButton(page, '证明材料 1，已上传').waitFor();
}

async function submitApplication(page: Page): Promise<Schemas['PostState']> {
  const submission = page.waitForResponse((response) => response.request().method() === 'PUT');
  await findButton(page, '提交审核').click();
  await expect(findText(page, '审核中')).toBeVisible();
  return (await (await submission).json()) as Schemas['PostState'];
}

test('a member claims a shop, and their edit goes live only after approval', async ({ page, request }) => {
  const merchantId = await createUnclaimedShop(request);
  await page.goto(`/merchants/${merchantId}`);
  await findButton(page, /认领这家店/).click();
  await fillEvidence(page);
  await approvePost(request, await submitApplication(page));

  await findButton(page, '修改资料').click();
  await page.getByRole('textbox', { name: '地址', exact: true }).fill('湖滨路 88 号');
  await findButton(page, /添加商品$/).click();
  await page.getByLabel('商品 1 的名称').fill('羽绒被清洗');
  const edit = await submitApplication(page);
  await findButton(page, '查看主页').click();
  await expect(findText(page, '湖滨路 1 号')).toBeVisible();

  await approvePost(request, edit);

  await expect(findText(page, '湖滨路 88 号')).toBeVisible();
  await expect(findText(page, '羽绒被清洗')).toBeVisible();
});

test('a new shop is listed after a duplicate check, a rejection and a correction', async ({
  page,
  request,
}) => {
  await page.goto('/shops');
  await findButton(page, /新店入驻/).click();
  await page.getByLabel('店名').fill('巴适得很二店');
  await findButton(page, /^行业/).click();
  await page.getByRole('radio', { name: '家常中餐' }).click();
  await page.getByRole('textbox', { name: '电话' }).fill('012 000 780');
  await findButton(page, /^区域/).click();
  await page.getByRole('radio', { name: '斯罗克兰' }).click();
  await page.getByRole('textbox', { name: '地址', exact: true }).fill('六号公路 9 号');
  await findButton(page, '下一步').click();
  await expect(findButton(page, '认领巴适得很')).toBeVisible();
  await findButton(page, '都不是，继续入驻').click();
  await findText(page, /这一步都是选填/).waitFor();
  await findButton(page, '下一步').click();
  await fillEvidence(page);
  await rejectPost(request, await submitApplication(page), '店名与执照不符');

  await findButton(page, '修改后重新提交').click();
  await expect(page.getByLabel('店名')).toHaveValue('巴适得很二店');
  await page.getByLabel('店名').fill('乡味小馆');
  await findButton(page, '下一步').click();
  await findText(page, /这一步都是选填/).waitFor();
  await findButton(page, '下一步').click();
  await approvePost(request, await submitApplication(page));

  await findButton(page, '查看主页').click();
  await expect(findText(page, '你是这家店的店主')).toBeVisible();
});
