import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildGuide, GUIDE_ID } from '@test/guides';
import { buildPostState } from '@test/posts';
import { fillField, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  const author = app.signIn();
  jest.spyOn(app.integrations.system, 'generateUuid').mockReturnValue('new-id');
  app.api.on(`GET /guides/${GUIDE_ID}`, buildGuide({ author }));
});

it('names each missing field', async () => {
  await app.launch('/guides/edit');

  await pressControl('提交审核');

  expect(await screen.findByText('请填写标题')).toBeVisible();
  expect(screen.getByText('请填写正文')).toBeVisible();
  expect(screen.getByText('请选择板块')).toBeVisible();
});

it('submits a question in the preset section and the current city', async () => {
  await app.launch('/guides/edit?section=driving');

  await pressControl('提问', 'radio');
  await fillField('标题', '换驾照要多久');
  await fillField('正文', '材料都齐了，当天能拿到吗？');
  await pressControl('提交审核');

  expect(app.api.listCalls('PUT /me/guides/new-id')[0]?.body).toEqual({
    type: 'question',
    section: 'driving',
    city: 'phnom-penh',
    title: '换驾照要多久',
    body: '材料都齐了，当天能拿到吗？',
    imageIds: [],
  });
});

it('keeps an edited nationwide guide nationwide', async () => {
  await app.launch(`/guides/edit?id=${GUIDE_ID}`);

  await fillField('标题', '签证续签补充');
  await pressControl('提交审核');
  await pressControl('提交修改');

  const { type, section, body } = buildGuide();
  expect(app.api.listCalls(`PUT /me/guides/${GUIDE_ID}`)[0]?.body).toEqual({
    type,
    section,
    body,
    title: '签证续签补充',
    imageIds: [],
  });
});

it('refuses a blank comment', async () => {
  await app.launch(`/guides/comment?guideId=${GUIDE_ID}`);

  await fillField('评论内容', ' \n');
  await pressControl('提交审核');

  expect(await screen.findByText('请填写内容')).toBeVisible();
});

it('edits a comment under its id', async () => {
  const state = buildPostState({ id: randomUUID(), kind: 'comment', status: 'pending' });
  app.api.on(`GET /me/comments/${state.id}`, { id: state.id, state, text: '有用' });
  await app.launch(`/guides/comment?guideId=${GUIDE_ID}&id=${state.id}`);
  await screen.findByDisplayValue('有用');

  await fillField('评论内容', '很有用');
  await pressControl('提交审核');

  expect(app.api.listCalls(`PUT /me/comments/${state.id}`)[0]?.body).toEqual({
    guideId: GUIDE_ID,
    text: '很有用',
  });
});
