import { createMember, seedSession, signInWithLogin } from '../support/accounts';
import { disconnectApi, findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { listDemoPictures, pickImages } from '../support/images';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test('my posts', async ({ page, request }) => {
  await seedSession(page, (await signInWithLogin(request, 'member')).token);
  await page.goto('/my-posts');
  await findText(page, '九成新手机 256G').waitFor();
  await captureScene(page, 'my-posts');
  await page.getByRole('tab', { name: '商家评价' }).click();
  await captureScene(page, 'my-posts-reviews');
  await page.getByRole('tab', { name: '分类信息' }).click();
  await captureScene(page, 'my-posts-classifieds');
  await findButton(page, '发布').click();
  await captureScene(page, 'publish-menu');
});

test('notifications', async ({ page, request }) => {
  await seedSession(page, (await signInWithLogin(request, 'member')).token);
  await page.goto('/notifications');
  await findText(page, '九成新手机 256G').waitFor();
  await captureScene(page, 'notifications');
});

test('report', async ({ page, request }) => {
  const { id, nickname } = await signInWithLogin(request, 'owner');
  await page.goto(`/report?targetType=user&targetId=${id}&title=${nickname}`);
  await page.getByRole('radio', { name: '暴力威胁' }).click();
  await captureScene(page, 'report');
});

test('blocks', async ({ page, request }) => {
  const { token, headers } = await createMember(request);
  const owner = await signInWithLogin(request, 'owner');
  await request.put(`${API_URL}/api/v1/me/blocks/${owner.id}`, { headers });
  await seedSession(page, token);
  await page.goto('/blocks');
  await findText(page, owner.nickname).waitFor();
  await captureScene(page, 'blocks');
});

test('image uploads', async ({ page, request }) => {
  await seedSession(page, (await createMember(request)).token);
  await page.goto('/my-posts?kind=personal_listing');
  await findButton(page, '发布房源').waitFor();
  await captureScene(page, 'my-posts-empty');
  await findButton(page, '发布房源').click();
  await pickImages(page, listDemoPictures('living-room-3', 'item-1f6cb-fe0f'));
  await findButton(page, '照片 2，已上传').waitFor();
  await disconnectApi(page);
  await pickImages(page, listDemoPictures('living-room-3'));
  await findText(page, '点击重试').waitFor();
  await captureScene(page, 'editor-offline');
});
