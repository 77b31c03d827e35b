import type { Schemas } from '@jianlin/api-schema';
import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/utils/time';
import { buildPage } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { buildGuide, buildGuideSummary, GUIDE_ID } from '@test/guides';
import { buildPostState } from '@test/posts';
import { pressControl, TestApp } from '@test/render-app';

const GUIDE_URL = `/guides/${GUIDE_ID}`;
const VOTE_ROUTE = `PUT /me/useful-votes/${GUIDE_ID}`;
const AUTHOR = { id: 'member-1', nickname: '海风' };

let app: TestApp;

function serveGuide(overrides: Partial<Schemas['Guide']> = {}): void {
  app.api.on(`GET ${GUIDE_URL}`, buildGuide(overrides));
}

function buildChecklist(text: string, ...titles: string[]): Schemas['GuideBlock'] {
  return { type: 'checklist', text, items: titles.map((title) => ({ title })) };
}

beforeEach(() => {
  app = new TestApp();
  app.api.on(`GET ${GUIDE_URL}/comments`, buildPage([]));
  serveGuide();
});

it('requests the comments before the guide arrives', async () => {
  app.api.on(`GET ${GUIDE_URL}`, stallRequest);

  await app.launch(GUIDE_URL);

  expect(app.api.listCalls(`GET ${GUIDE_URL}/comments`)).toHaveLength(1);
});

it('opens from the list row before the guide has loaded', async () => {
  app.api.on('GET /guides', buildPage([buildGuideSummary()])).on(`GET ${GUIDE_URL}`, stallRequest);
  await app.launch('/guides');

  await pressControl(/签证续签/);

  expect(screen.getByTestId('guide-header')).toHaveTextContent(/签证续签.*柬邻编辑部/);
});

it('opens from a favorite before the guide has loaded', async () => {
  const guide = buildGuideSummary();
  const favorite = { targetType: 'guide', targetId: guide.id, createdAt: guide.updatedAt, guide };
  app.storeState('visitor-favorites', { favorites: [favorite] });
  app.api.on(`GET ${GUIDE_URL}`, stallRequest);
  await app.launch('/favorites');
  await pressControl('指南 1', 'tab');

  await pressControl(/签证续签/);

  expect(screen.getByTestId('guide-header')).toHaveTextContent(/签证续签/);
});

it('keeps a checked item after a restart and an edit of the checklist', async () => {
  serveGuide({ blocks: [buildChecklist('材料', '护照', '照片')] });
  await app.launch(GUIDE_URL);
  await pressControl('护照', 'checkbox');
  serveGuide({ blocks: [buildChecklist('材料', '合同', '照片', '护照')] });

  await app.restart(GUIDE_URL, DAY_MS);

  expect(await screen.findByText('已备齐 1/3')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: '护照' })).toBeChecked();
});

it('keeps the progress of two checklists apart', async () => {
  serveGuide({ blocks: [buildChecklist('个人', '护照'), buildChecklist('公司', '章程')] });
  await app.launch(GUIDE_URL);

  await pressControl('护照', 'checkbox');

  expect(screen.getByText('全部备齐')).toBeOnTheScreen();
  expect(screen.getByText('已备齐 0/1')).toBeOnTheScreen();
});

it('stays readable offline three days after a failed refresh', async () => {
  serveGuide({ blocks: [{ type: 'paragraph', text: '先看清签证类别' }] });
  await app.launch(GUIDE_URL);
  app.api.isReachable = false;
  await app.restart(GUIDE_URL, DAY_MS);

  await app.restart(GUIDE_URL, 3 * DAY_MS);

  expect(await screen.findByText('先看清签证类别')).toBeOnTheScreen();
});

it('leads from a safety guide to the emergency numbers', async () => {
  serveGuide({ section: 'safety' });
  await app.launch(GUIDE_URL);

  await pressControl(/紧急求助/);

  expect(await screen.findByText('117')).toBeVisible();
});

it('counts a useful vote before the server answers', async () => {
  app.signIn();
  app.api.on(VOTE_ROUTE, stallRequest);
  await app.launch(GUIDE_URL);

  await pressControl('有用 2');

  expect(await screen.findByText('有用 3')).toBeVisible();
});

it('rolls a refused vote back and says why', async () => {
  app.signIn();
  app.api.on(VOTE_ROUTE, buildErrorResponse(429, 'rate_limited'));
  await app.launch(GUIDE_URL);

  await pressControl('有用 2');

  expect(await screen.findByText('操作太频繁了，请稍后再试')).toBeOnTheScreen();
  expect(await screen.findByText('有用 2')).toBeVisible();
});

it('withdraws a vote', async () => {
  app.signIn();
  serveGuide({ isUseful: true });
  await app.launch(GUIDE_URL);

  await pressControl('取消有用 2');

  expect(app.api.listCalls(VOTE_ROUTE)[0]?.body).toEqual({ isUseful: false });
});

it("shows a question's comments as answers", async () => {
  serveGuide({ type: 'question', author: AUTHOR, commentCount: 1 });
  const answer = {
    id: 'comment-1',
    state: buildPostState({ kind: 'comment' }),
    author: AUTHOR,
    text: '已解决',
  };
  app.api.on(`GET ${GUIDE_URL}/comments`, buildPage([answer]));

  await app.launch(GUIDE_URL);

  expect(await screen.findByTestId('comment')).toHaveTextContent(/海风楼主.*已解决/);
  expect(screen.getByText('回答 1')).toBeOnTheScreen();
});

it("shows a rejected guide's reason in place of the actions", async () => {
  app.signIn({ id: AUTHOR.id });
  serveGuide({
    author: AUTHOR,
    state: buildPostState({ kind: 'guide', status: 'rejected', rejectionReason: '含有广告' }),
  });

  await app.launch(GUIDE_URL);

  expect(await screen.findByText('原因：含有广告')).toBeVisible();
  expect(screen.queryByRole('button', { name: '写评论' })).toBeNull();
});
