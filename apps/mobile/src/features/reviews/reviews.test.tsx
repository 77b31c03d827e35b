import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';
import { screen, waitFor } from '@testing-library/react-native';

import { buildMerchant, buildPage } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { buildPostState } from '@test/posts';
import { fillField, pressControl, TestApp } from '@test/render-app';

const MERCHANT_ID = randomUUID();
const TARGET_QUERY = `?targetType=merchant&targetId=${MERCHANT_ID}`;
const SUBMIT_ROUTE = 'PUT /me/reviews/new-id';
const ONE_REVIEW = { rating: { average: 4, count: 1 }, starCounts: [0, 0, 0, 1, 0] };

let app: TestApp;

function buildReview(status: Schemas['PostStatus'] = 'published'): Schemas['Review'] {
  const state = buildPostState({ id: 'review-1', kind: 'merchant_review', status });
  return {
    id: state.id,
    state,
    author: { id: 'member-1', nickname: '小满' },
    stars: 4,
    text: '毛肚很脆',
    images: [],
  };
}

function serveSummary(overrides: Partial<Schemas['ReviewSummary']> = {}): void {
  app.api.on('GET /reviews/summary', {
    targetName: '蜀香居火锅',
    isOwnShop: false,
    starCounts: [0, 0, 0, 0, 0],
    withImagesCount: 0,
    ...overrides,
  });
}

async function submitNewReview(text: string): Promise<void> {
  app.signIn();
  await app.launch(`/reviews/edit${TARGET_QUERY}`);
  await pressControl('5 星，超赞', 'radio');
  await fillField('评价内容', text);
  await pressControl('提交审核');
}

beforeEach(() => {
  app = new TestApp();
  jest.spyOn(app.integrations.system, 'generateUuid').mockReturnValue('new-id');
  app.api.on(`GET /merchants/${MERCHANT_ID}`, buildMerchant({ id: MERCHANT_ID }));
  app.api.on('GET /reviews', buildPage([buildReview()]));
  app.api.on(SUBMIT_ROUTE, buildPostState());
  serveSummary();
});

describe('review section', () => {
  it('shows the average, the count and the distribution', async () => {
    serveSummary({ rating: { average: 4.7, count: 3 }, starCounts: [0, 0, 0, 1, 2] });

    await app.launch(`/merchants/${MERCHANT_ID}`);

    expect(await screen.findByText('4.7')).toBeVisible();
    expect(screen.getByText('3 条评价')).toBeVisible();
    expect(screen.getByLabelText('5 星 2 条')).toBeVisible();
  });

  it('shows the author their pending review on an unrated merchant', async () => {
    serveSummary({ ownReview: buildReview('pending') });

    await app.launch(`/merchants/${MERCHANT_ID}`);

    expect(await screen.findByTestId('review')).toHaveTextContent(/审核中.*毛肚很脆/);
  });

  it("lists the author's published review once", async () => {
    serveSummary({ ...ONE_REVIEW, ownReview: buildReview() });
    app.api.on(
      'GET /reviews',
      buildPage([buildReview(), { ...buildReview(), id: 'review-2', text: '要等位' }]),
    );

    await app.launch(`/merchants/${MERCHANT_ID}`);
    await screen.findByText('要等位');

    expect(screen.getAllByText('毛肚很脆')).toHaveLength(1);
  });

  it("offers the shop's owner no way to write a review", async () => {
    serveSummary({ isOwnShop: true });

    await app.launch(`/merchants/${MERCHANT_ID}`);
    await screen.findByText('顾客的评价会显示在这里');

    expect(screen.queryByRole('button', { name: /^写/ })).toBeNull();
  });

  it('asks a visitor to sign in before writing', async () => {
    await app.launch(`/merchants/${MERCHANT_ID}`);

    await pressControl('写评价');

    expect(await screen.findByText('欢迎来到柬邻')).toBeVisible();
  });

  it("removes a blocked author's review without reloading the merchant's page", async () => {
    app.signIn();
    serveSummary(ONE_REVIEW);
    app.api.on('PUT /me/blocks/member-1', () => {
      app.api.on('GET /reviews', buildPage([]));
      app.api.on(`GET /merchants/${MERCHANT_ID}`, stallRequest);
    });
    await app.launch(`/merchants/${MERCHANT_ID}`);

    await pressControl(/^更多操作/);
    await pressControl('屏蔽发布者');
    await pressControl('确认屏蔽');

    await waitFor(() => expect(screen.queryByText('毛肚很脆')).not.toBeOnTheScreen());
    expect(await screen.findByRole('button', { name: '收藏' })).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    app.api.on('GET /reviews/summary', buildErrorResponse(429, 'rate_limited'));
    await app.launch(`/merchants/${MERCHANT_ID}`);
    await screen.findByText('评价没能加载，点击重试');
    serveSummary(ONE_REVIEW);

    await pressControl('评价没能加载，点击重试');

    expect(await screen.findByText('毛肚很脆')).toBeVisible();
  });
});

describe('review list', () => {
  it("opens from the rating at the top of the merchant's detail", async () => {
    app.api.on(
      `GET /merchants/${MERCHANT_ID}`,
      buildMerchant({ id: MERCHANT_ID, rating: ONE_REVIEW.rating }),
    );
    await app.launch(`/merchants/${MERCHANT_ID}`);

    await pressControl(/4\.0/);

    expect(await screen.findByText('全部评价')).toBeVisible();
  });

  it('leads to the reviewed merchant', async () => {
    await app.launch(`/reviews${TARGET_QUERY}`);

    await pressControl(/查看商家/);

    expect(await screen.findByRole('button', { name: '收藏' })).toBeOnTheScreen();
  });

  it('requests the chosen filter, whose label has its count', async () => {
    serveSummary({ rating: { average: 2.5, count: 4 }, starCounts: [1, 2, 0, 0, 1] });
    await app.launch(`/reviews${TARGET_QUERY}`);

    await pressControl('差评 3', 'radio');

    expect(app.api.getLastQuery('GET /reviews').filter).toBe('negative');
  });
});

describe('review editor', () => {
  it.each([
    ['3 code points', '好吃👍', '评价至少 4 个字'],
    ['3 code points and spaces', '  好吃👍\n', '评价至少 4 个字'],
    ['501 characters', '好'.repeat(501), '评价最多 500 个字'],
  ])('refuses %s', async (_, text, expectedMessage) => {
    await submitNewReview(text);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(app.api.listCalls(SUBMIT_ROUTE)).toEqual([]);
  });

  it.each([
    ['4 code points', '很好吃👍'],
    ['500 emoji', '👍'.repeat(500)],
  ])('submits %s without the surrounding spaces', async (_, text) => {
    await submitNewReview(` ${text}\n`);

    expect(app.api.listCalls(SUBMIT_ROUTE)[0]?.body).toEqual({
      targetType: 'merchant',
      targetId: MERCHANT_ID,
      stars: 5,
      text,
      imageIds: [],
    });
  });

  it('counts an emoji as one character', async () => {
    await submitNewReview('好吃👍');

    expect(screen.getByText('3/500')).toBeVisible();
  });

  it('asks for stars', async () => {
    app.signIn();
    await app.launch(`/reviews/edit${TARGET_QUERY}`);

    await fillField('评价内容', '味道不错');
    await pressControl('提交审核');

    expect(await screen.findByText('请点亮星星打分')).toBeVisible();
  });

  it('says that a published review is unchanged instead of promising a new result', async () => {
    app.signIn();
    serveSummary({ ownReview: buildReview() });
    await app.launch(`/reviews/edit${TARGET_QUERY}`);

    await pressControl('提交审核');

    expect(screen.getByText('内容还没有改动')).toBeOnTheScreen();
  });

  it("edits the member's existing review under its id", async () => {
    app.signIn();
    serveSummary({ ownReview: buildReview('pending') });
    await app.launch(`/reviews/edit${TARGET_QUERY}`);

    await pressControl('2 星，较差', 'radio');
    await pressControl('提交审核');

    expect(app.api.listCalls('PUT /me/reviews/review-1')[0]?.body).toMatchObject({
      stars: 2,
      text: '毛肚很脆',
    });
  });
});
