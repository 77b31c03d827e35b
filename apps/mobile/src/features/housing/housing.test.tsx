import type { Schemas } from '@jianlin/api-schema';
import { fireEvent, screen } from '@testing-library/react-native';

import { BKK1, buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { buildAgencyListing, buildListingSummary, buildUserListing, ONE_BEDROOM_RENTAL } from '@test/housing';
import { buildPostState } from '@test/posts';
import { advanceTime, fillField, pressControl, readTexts, TestApp } from '@test/render-app';

const LIST_ROUTE = 'GET /housing/listings';
const MASKED_CONTACT = { name: '陈女士', phone: '012 *** ***', isMasked: true };

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on(LIST_ROUTE, buildPage([]));
  app.api.on('GET /housing/listings/counts', { byArea: { 'boeng-keng-kang': 7, 'daun-penh': 2 } });
});

describe('list', () => {
  it('shows a listing without a price as 面议', async () => {
    app.api.on(
      LIST_ROUTE,
      buildPage([buildListingSummary({ property: { ...ONE_BEDROOM_RENTAL, priceUsd: undefined } })]),
    );

    await app.launch('/housing');

    expect(await screen.findByTestId('listing-price')).toHaveTextContent('面议');
  });

  it('applies the range between two budget brackets', async () => {
    await app.launch('/housing');

    await pressControl('预算');
    await pressControl('$300-400', 'checkbox');
    await pressControl('$600-800', 'checkbox');
    await pressControl('查看 9 套房源');

    expect(app.api.getLastQuery(LIST_ROUTE)).toMatchObject({ minPriceUsd: '300', maxPriceUsd: '800' });
  });

  it('keeps the area but not the rent budget when switching to sales', async () => {
    await app.launch('/housing?areaIds=daun-penh&maxPriceUsd=500');

    await pressControl('中介买房', 'tab');

    expect(app.api.getLastQuery(LIST_ROUTE)).toEqual({
      source: 'agency',
      deal: 'sale',
      city: 'phnom-penh',
      areaIds: 'daun-penh',
    });
  });

  it('filters by studios, whose bedroom count is 0', async () => {
    await app.launch('/housing');

    await pressControl('卧室');
    await pressControl('单间', 'checkbox');
    await pressControl(/^查看/);

    expect(app.api.getLastQuery(LIST_ROUTE).bedrooms).toBe('0');
  });

  it('ignores the bedroom filter for land', async () => {
    await app.launch('/housing?bedrooms=2&propertyType=land');

    expect(app.api.getLastQuery(LIST_ROUTE)).not.toHaveProperty('bedrooms');
  });

  it('sends the position only with the nearest sort', async () => {
    app.storeLocation();
    await app.launch('/housing');

    await pressControl('排序');
    fireEvent.press(await screen.findByText('离我最近'));
    await advanceTime(0);

    const positions = app.api.listCalls(LIST_ROUTE).map((call) => call.headers.get('X-User-Location'));
    expect(positions).toEqual([null, `${BKK1.lat},${BKK1.lng}`]);
  });

  it('clears the filters from the empty state', async () => {
    await app.launch('/housing?query=河景&propertyType=villa');

    await pressControl('清除筛选');

    expect(app.api.getLastQuery(LIST_ROUTE)).toEqual({ source: 'agency', deal: 'rent', city: 'phnom-penh' });
  });
});

describe('map', () => {
  const summary = buildListingSummary({ location: BKK1 });

  beforeEach(async () => {
    app.api.on('GET /housing/listings/markers', { listings: [summary], clusters: [] });
    await app.launch('/housing/map');
    fireEvent(screen.getByTestId('map'), 'boundsChange', {
      south: 11.5,
      west: 104.9,
      north: 11.6,
      east: 105,
    });
  });

  it('opens a detail from the map card before it has loaded', async () => {
    app.api.on(`GET /housing/agency-listings/${summary.id}`, stallRequest);
    await pressControl(/^\$480/);

    fireEvent.press(screen.getByTestId('listing-card'));

    expect(await screen.findByTestId('listing-summary')).toHaveTextContent(/万景岗精装一房/);
  });

  it('shows the card of a pressed price pin', async () => {
    await pressControl(/^\$480/);

    expect(screen.getByTestId('listing-card')).toHaveTextContent(/万景岗精装一房/);
  });
});

describe('detail', () => {
  async function openAgencyListing(listing = buildAgencyListing()): Promise<void> {
    app.api.on(`GET /housing/agency-listings/${listing.summary.id}`, listing);
    await app.launch(`/housing/agency/${listing.summary.id}`);
    await screen.findByText(listing.summary.title);
  }

  async function openUserListing(listing = buildUserListing()): Promise<void> {
    app.api.on(`GET /housing/user-listings/${listing.summary.id}`, listing);
    await app.launch(`/housing/personal/${listing.summary.id}`);
  }

  it('dials the agent for a visitor', async () => {
    await openAgencyListing();

    await pressControl('拨打电话');

    expect(app.integrations.system.openUrl).toHaveBeenCalledWith('tel:+85512345678');
  });

  it("loads a partner's photo from its own host", async () => {
    const url = 'https://photos.example.com/a.jpg';

    await openAgencyListing(buildAgencyListing({ photos: [{ url, thumbnailUrl: url }] }));

    expect(screen.getByTestId('photo').props.source).toEqual([{ uri: url }]);
  });

  it('marks the listing in the rent reference', async () => {
    const rentReference = { listingCount: 42, lowerQuartileUsd: 420, medianUsd: 550, upperQuartileUsd: 700 };

    await openAgencyListing(buildAgencyListing({ rentReference }));

    expect(screen.getByText('本房 $480')).toBeOnTheScreen();
  });

  it('hides the rent reference when the server sends none', async () => {
    await openAgencyListing();

    expect(screen.queryByText('同区租金参考')).toBeNull();
  });

  it('asks a visitor to sign in for the phone', async () => {
    await openUserListing(buildUserListing({ contact: MASKED_CONTACT }));

    await pressControl('电话已隐藏，登录查看');

    expect(await screen.findByText('欢迎来到柬邻')).toBeOnTheScreen();
  });

  it("opens the poster's Telegram for a member", async () => {
    app.signIn();
    await openUserListing();

    await pressControl('打开 Telegram');

    expect(app.integrations.system.openUrl).toHaveBeenCalledWith('https://t.me/chen_88');
  });

  it("leaves a member's contact out of the shared text", async () => {
    app.signIn();
    await openUserListing();

    await pressControl('分享');

    expect(app.integrations.system.shareText).toHaveBeenCalledWith(expect.not.stringMatching(/345|chen_88/));
  });
});

describe('detail opened from a row', () => {
  async function launchList(summary: Schemas['ListingSummary']): Promise<void> {
    app.api.on(LIST_ROUTE, buildPage([summary]));
    await app.launch(`/housing?source=${summary.source}`);
    await screen.findByText(summary.title);
  }

  it.each([
    { source: 'agency', path: 'agency-listings' },
    { source: 'personal', path: 'user-listings' },
    { source: 'wanted', path: 'user-listings' },
  ] as const)('shows the $source summary before the detail has loaded', async ({ source, path }) => {
    const summary = buildListingSummary({ source });
    app.api.on(`GET /housing/${path}/${summary.id}`, stallRequest);
    await launchList(summary);

    await pressControl(/万景岗精装一房/);

    expect(screen.getByTestId('listing-summary')).toHaveTextContent(/\$480.*万景岗精装一房/);
  });

  it('replaces the summary with the not-found state after a 404', async () => {
    await launchList(buildListingSummary());

    await pressControl(/万景岗精装一房/);

    expect(await screen.findByText('内容已下架')).toBeOnTheScreen();
    expect(screen.queryByTestId('listing-summary')).toBeNull();
  });

  describe('while offline', () => {
    beforeEach(async () => {
      const listing = buildAgencyListing();
      app.api.on(`GET /housing/agency-listings/${listing.summary.id}`, listing);
      await launchList(listing.summary);
      app.api.isReachable = false;
      await pressControl(/万景岗精装一房/);
      await screen.findByText('没有网络连接');
    });

    it('keeps the summary, without a call button', () => {
      expect(screen.getByTestId('listing-summary')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: '拨打电话' })).toBeNull();
    });

    it('loads the rest on retry', async () => {
      app.api.isReachable = true;

      await pressControl('重试');

      expect(await screen.findByRole('button', { name: '拨打电话' })).toBeOnTheScreen();
    });
  });
});

describe('editor', () => {
  const listing = buildUserListing({ state: buildPostState({ status: 'rejected' }) });
  const { id } = listing.summary;
  const submitRoute = `PUT /me/listings/${listing.state?.id}`;

  beforeEach(() => {
    app.signIn(listing.author);
    app.api.on(`GET /housing/user-listings/${id}`, listing).on(submitRoute, listing.state);
  });

  async function submitEdit(textsByLabel: Record<string, string>): Promise<unknown> {
    await app.launch(`/housing/edit?id=${id}`);
    for (const [label, text] of Object.entries(textsByLabel)) {
      await fillField(label, text);
    }
    await pressControl('提交审核');
    return app.api.listCalls(submitRoute)[0]?.body;
  }

  it('names every missing field of a blank offer at once', async () => {
    await app.launch('/housing/edit');

    await pressControl('提交审核');

    const errors = readTexts(screen.getAllByRole('alert'));
    expect(errors).toEqual([
      '请填写标题',
      '请填写描述',
      '请选择区域',
      '请选择卧室数量',
      '请填写联系人',
      '请填写电话',
    ]);
  });

  it('does not require bedrooms in a wanted post', async () => {
    await app.launch('/housing/edit?source=wanted');

    await pressControl('提交审核');
    await screen.findByText('请选择区域');

    expect(screen.queryByText('请选择卧室数量')).toBeNull();
  });

  it('submits an untouched listing with its own values', async () => {
    expect(await submitEdit({})).toEqual({
      isWanted: false,
      title: listing.summary.title,
      description: listing.description,
      property: ONE_BEDROOM_RENTAL,
      contactName: '陈女士',
      phone: '+85512345678',
      telegram: 'chen_88',
      imageIds: [],
    });
  });

  it('normalizes the price, phone and Telegram as people type them', async () => {
    const body = await submitEdit({
      月租: '＄１，２００',
      电话: '097 234 5678（微信同号）',
      Telegram: 'https://t.me/lin_99',
    });

    expect(body).toMatchObject({ property: { priceUsd: 1200 }, phone: '+855972345678', telegram: 'lin_99' });
  });

  it('submits a cleared price as negotiable', async () => {
    expect(await submitEdit({ 月租: '' })).toHaveProperty('property', {
      ...ONE_BEDROOM_RENTAL,
      priceUsd: undefined,
    });
  });
});
