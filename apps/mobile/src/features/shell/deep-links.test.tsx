import { screen } from '@testing-library/react-native';

import { buildUserListing } from '@test/housing';
import { TestApp } from '@test/render-app';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.signIn();
});

describe.each([
  '/attractions/',
  '/classifieds/',
  '/classifieds/edit?id=',
  '/driver-card?type=merchant&id=',
  '/guides/',
  '/guides/comment?guideId=',
  '/guides/edit?id=',
  '/housing/agency/',
  '/housing/edit?id=',
  '/housing/personal/',
  '/merchants/',
  '/reviews?targetType=merchant&targetId=',
  '/reviews/edit?targetType=merchant&targetId=',
  '/shops/claim?merchantId=',
  '/shops/edit?merchantId=',
  '/shops/onboard?id=',
])('%s', (linkPrefix) => {
  it('says that content with an unknown id is gone', async () => {
    await app.launch(linkPrefix + UNKNOWN_ID);

    expect(await screen.findByText('内容已下架')).toBeOnTheScreen();
  });

  it('refuses an id that is not a UUID', async () => {
    await app.launch(`${linkPrefix}markers`);

    expect(screen.getByText('找不到这个页面')).toBeOnTheScreen();
  });
});

it.each([
  '/driver-card',
  `/driver-card?type=guide&id=${UNKNOWN_ID}`,
  '/guides/comment',
  '/housing?query=a&query=b',
  '/merchants/%E0%A4%A',
  '/products',
  '/reviews',
  `/reviews/edit?targetType=guide&targetId=${UNKNOWN_ID}`,
  '/shops/claim',
  '/shops/edit',
])('refuses the incomplete or malformed link %s', async (link) => {
  await app.launch(link);

  expect(screen.getByText('找不到这个页面')).toBeOnTheScreen();
});

it('searches a repeated query parameter as one text', async () => {
  await app.launch('/search?query=a&query=b');

  expect(screen.getByDisplayValue('a,b')).toBeOnTheScreen();
});

it("does not open another member's post in the editor", async () => {
  const listing = buildUserListing();
  app.api.on(`GET /housing/user-listings/${listing.summary.id}`, listing);

  await app.launch(`/housing/edit?id=${listing.summary.id}`);

  expect(await screen.findByText('只能编辑自己发布的内容')).toBeOnTheScreen();
});
