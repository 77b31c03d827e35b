import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { buildPostState } from '@test/posts';
import { advanceTime, pressControl, readTexts, TestApp } from '@test/render-app';

const ID = randomUUID();
const SUBMIT_ROUTE = `PUT /me/classifieds/${ID}`;
const STATE = buildPostState({ id: ID });
const BICYCLE: Schemas['Classified'] = {
  id: ID,
  state: STATE,
  author: { id: randomUUID(), nickname: '林小鹿' },
  category: 'secondhand',
  city: 'phnom-penh',
  title: '折叠自行车',
  body: '二十寸六速，刹车和变速都正常。',
  phone: '+85512345678',
  images: [],
};

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on(`GET /classifieds/${ID}`, BICYCLE).on(SUBMIT_ROUTE, STATE);
});

describe('list', () => {
  beforeEach(() => {
    const { id, category, city, title, body } = BICYCLE;
    const summary = { id, category, city, title, excerpt: body, approvedAt: STATE.submittedAt };
    app.api.on('GET /classifieds', ({ query }) => buildPage(query.has('city') ? [] : [summary]));
  });

  it('combines the category, the selected city and the search text', async () => {
    await app.launch('/classifieds');

    await pressControl('招聘', 'tab');
    fireEvent.changeText(screen.getByRole('searchbox'), ' 翻译 ');
    await advanceTime(500);

    expect(app.api.getLastQuery('GET /classifieds')).toEqual({
      category: 'job',
      city: 'phnom-penh',
      query: '翻译',
    });
  });

  it('ignores an unknown category in a link', async () => {
    await app.launch('/classifieds?category=cars');

    expect(app.api.getLastQuery('GET /classifieds')).toEqual({ city: 'phnom-penh' });
  });

  it('offers every city when the selected one has nothing', async () => {
    await app.launch('/classifieds');

    await pressControl('查看全部城市');

    expect(await screen.findByText('折叠自行车')).toBeOnTheScreen();
  });

  it('opens a detail from the list row before it has loaded', async () => {
    app.api.on(`GET /classifieds/${ID}`, stallRequest);
    await app.launch('/classifieds');
    await pressControl('查看全部城市');

    await pressControl(/折叠自行车/);

    expect(screen.getByRole('heading', { name: '折叠自行车' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('shows 面议 when there is no price', async () => {
    await app.launch(`/classifieds/${ID}`);

    expect(await screen.findByText('面议')).toBeOnTheScreen();
  });

  it('lets a visitor call the poster', async () => {
    await app.launch(`/classifieds/${ID}`);

    await pressControl('拨打电话');

    expect(app.integrations.system.openUrl).toHaveBeenCalledWith('tel:+85512345678');
  });

  it('warns about false offers on a job', async () => {
    app.api.on(`GET /classifieds/${ID}`, {
      ...BICYCLE,
      category: 'job',
      employer: '锦官小院',
      workplace: '57 街',
    });

    await app.launch(`/classifieds/${ID}`);

    expect(await screen.findByText('警惕虚假招聘')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  beforeEach(async () => {
    app.signIn(BICYCLE.author);
    app.api.on(`GET /classifieds/${ID}`, { ...BICYCLE, state: { ...STATE, status: 'expired' } });
    await app.launch(`/classifieds/edit?id=${ID}`);
    await screen.findByDisplayValue('折叠自行车');
  });

  it('resubmits an expired classified unchanged', async () => {
    await pressControl('提交审核');

    expect(app.api.listCalls(SUBMIT_ROUTE)[0]?.body).toMatchObject({
      title: '折叠自行车',
      phone: '+85512345678',
    });
  });

  it('requires a phone or Telegram', async () => {
    fireEvent.changeText(screen.getByLabelText('电话'), '');

    await pressControl('提交审核');

    expect(screen.getByRole('alert')).toHaveTextContent('电话和 Telegram 至少填一个');
  });

  it('accepts Telegram alone', async () => {
    fireEvent.changeText(screen.getByLabelText('电话'), '');
    fireEvent.changeText(screen.getByLabelText('Telegram'), 't.me/xiaolu_pp');

    await pressControl('提交审核');

    expect(app.api.listCalls(SUBMIT_ROUTE)[0]?.body).toMatchObject({ telegram: 'xiaolu_pp' });
  });

  it('requires the employer, workplace and pay of a job', async () => {
    await pressControl('招聘', 'radio');

    await pressControl('提交审核');

    const messages = readTexts(screen.getAllByRole('alert'));
    expect(messages).toEqual(['请填写招聘单位', '请填写工作地点', '请填写薪资']);
  });
});
