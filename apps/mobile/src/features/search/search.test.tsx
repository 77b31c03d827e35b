import { fireEvent, screen } from '@testing-library/react-native';

import { buildMerchant, buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /search/trending', { items: ['川菜'] }).on('GET /merchants', buildPage([buildMerchant()]));
});

async function typeQuery(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(300);
}

it('searches a trending term', async () => {
  await app.launch('/search');

  await pressControl('川菜');

  expect(app.api.getLastQuery('GET /merchants').query).toBe('川菜');
});

it('keeps the newer suggestions when an older response arrives late', async () => {
  app.api.on('GET /search/suggestions', async ({ query }) => {
    const isOlder = query.get('query') === 'huo';
    await new Promise((resolve) => setTimeout(resolve, isOlder ? 2000 : 10));
    return { items: [isOlder ? '货运' : '火锅'] };
  });
  await app.launch('/search');

  await typeQuery('huo');
  await typeQuery('huoguo');
  await advanceTime(3000);

  expect(screen.getByText(/^(火锅|货运)$/)).toHaveTextContent('火锅');
});

it('leaves text under pinyin composition as the keyboard wrote it', async () => {
  await app.launch('/search');

  await typeQuery('Huo\u2006guo\u2006');

  expect(screen.getByRole('searchbox').props.value).toBe('Huo\u2006guo\u2006');
});

it('cuts a pasted text to the longest query that the API accepts', async () => {
  await app.launch('/search');

  await typeQuery('a'.repeat(2500));
  await pressControl(/^搜索“a+”$/);

  expect(app.api.getLastQuery('GET /merchants').query).toHaveLength(100);
});

it('highlights the matching part of a name, counted in code points', async () => {
  app.api.on(
    'GET /merchants',
    buildPage([buildMerchant({ name: '🔥蜀香居火锅', nameHighlights: [{ start: 1, end: 4 }] })]),
  );

  await app.launch('/search?query=shuxiangju');

  expect(await screen.findByText('蜀香居')).toHaveStyle({ color: '#0A7759' });
});

it('searches every city when the selected one has no match', async () => {
  app.api.on('GET /merchants', ({ query }) =>
    buildPage(query.has('city') ? [] : [buildMerchant({ areaId: 'sangkat-4' })]),
  );

  await app.launch('/search?query=西港火锅');

  expect(await screen.findByText('火锅 · 西港 · 四分区')).toBeOnTheScreen();
});

it('shows matching content when no merchant matches', async () => {
  app.api.on('GET /merchants', buildPage([]));
  app.api.on('GET /search/content', { items: [{ type: 'guide', id: 'guide-1', title: '护照丢了怎么办' }] });

  await app.launch('/search?query=护照&allCities=true');

  expect(await screen.findByText('护照丢了怎么办')).toBeOnTheScreen();
});

it.each(['GET /search/products', 'GET /search/content'])(
  'sends %s before the merchants arrive',
  async (route) => {
    app.api.on('GET /merchants', stallRequest);

    await app.launch('/search?query=火锅');

    expect(app.api.listCalls(route)).toHaveLength(1);
  },
);
