import { screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders';
import { buildGuideSummary } from '@test/guides';
import { advanceTime, fillField, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /guides', buildPage([]));
});

it("shows the editorial byline or the member's nickname", async () => {
  const question = buildGuideSummary({
    id: 'guide-2',
    type: 'question',
    author: { id: 'member-1', nickname: '海风' },
  });
  app.api.on('GET /guides', buildPage([buildGuideSummary(), question]));

  await app.launch('/guides');

  expect(await screen.findByText('柬邻编辑部')).toBeOnTheScreen();
  expect(screen.getByText(/^海风/)).toBeOnTheScreen();
});

it('stacks the section, city, type and sort', async () => {
  await app.launch('/guides');

  await pressControl('驾照');
  await pressControl('城市');
  await pressControl('西港', 'radio');
  await pressControl('类型');
  await pressControl('提问', 'radio');
  await pressControl('最新', 'tab');

  expect(app.api.getLastQuery('GET /guides')).toEqual({
    section: 'driving',
    city: 'sihanoukville',
    type: 'question',
    sort: 'newest',
  });
});

it('drops the type filter for unanswered questions', async () => {
  await app.launch('/guides');
  await pressControl('类型');
  await pressControl('经验', 'radio');

  await pressControl('待回答', 'tab');

  expect(app.api.getLastQuery('GET /guides')).toEqual({ sort: 'unanswered' });
});

it('clears the filters from the empty state', async () => {
  app.api.on('GET /guides', ({ query }) => buildPage(query.has('section') ? [] : [buildGuideSummary()]));
  await app.launch('/guides');
  await pressControl('驾照');

  await pressControl('查看全部指南');

  expect(await screen.findByText('签证续签')).toBeOnTheScreen();
});

it('searches once, for the trimmed text, after typing pauses', async () => {
  await app.launch('/guides/search');

  await fillField('搜指南的标题和正文', '居住');
  await fillField('搜指南的标题和正文', ' 居住证明 ');
  await advanceTime(500);

  expect(app.api.listCalls('GET /guides').flatMap((call) => call.query.getAll('query'))).toEqual([
    '居住证明',
  ]);
});

it('starts a question from a search without results', async () => {
  app.signIn();
  await app.launch('/guides/search');
  await pressControl('续签');

  await pressControl('去提问');

  expect(await screen.findByRole('radio', { name: '提问' })).toBeChecked();
});
