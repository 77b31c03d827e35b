import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, TestApp } from '@test/render-app';
import { buildWebsite } from '@test/travel';

const TAX_WEBSITE = buildWebsite({ category: '税务', title: '税务总局', url: 'https://www.tax.gov.kh/' });

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /websites', { items: [buildWebsite(), TAX_WEBSITE] });
});

async function submitMessage(message: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('链接或消息'), message);
  await pressControl('开始核对');
}

describe('website list', () => {
  it('opens an entry in the system browser', async () => {
    await app.launch('/websites');

    await pressControl(/电子签证/, 'link');

    expect(app.integrations.system.openBrowser).toHaveBeenCalledWith('https://www.evisa.gov.kh/');
  });

  it('leaves out an entry that is not https', async () => {
    app.api.on('GET /websites', { items: [buildWebsite({ url: 'http://www.evisa.gov.kh/' }), TAX_WEBSITE] });

    await app.launch('/websites');

    expect(await screen.findByRole('link')).toHaveTextContent(/税务总局/);
  });

  it('puts a hit of the main search first', async () => {
    await app.launch(`/websites?id=${TAX_WEBSITE.id}`);

    expect((await screen.findAllByRole('link'))[0]).toHaveTextContent(/税务总局/);
  });
});

describe('link check', () => {
  it('checks the copied text without opening or sending it', async () => {
    app.integrations.system.readCopiedText.mockResolvedValue('请缴费 https://evisa.gov.kh.example.com/pay');
    await app.launch('/websites/check');

    await pressControl('粘贴');

    expect(await screen.findByText('不在收录名单中')).toBeVisible();
    expect(app.integrations.system.openBrowser).not.toHaveBeenCalled();
    expect(app.api.calls.map((call) => `${call.query} ${JSON.stringify(call.body)}`).join()).not.toContain(
      'example.com',
    );
  });

  it('never calls a listed link safe', async () => {
    await app.launch('/websites/check');

    await submitMessage('https://www.evisa.gov.kh');

    expect(await screen.findByText('域名与收录的官网一致')).toBeVisible();
    expect(screen.queryByText(/安全|放心/)).toBeNull();
  });

  it('withdraws the verdict when the text changes', async () => {
    await app.launch('/websites/check');
    await submitMessage('https://www.evisa.gov.kh');
    await screen.findByText('域名与收录的官网一致');

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('链接或消息'), 'https://www.evisa.gov.kh.example.com'),
    );

    expect(screen.queryByText('域名与收录的官网一致')).toBeNull();
  });

  it('works offline once the list has been loaded', async () => {
    await app.launch('/websites');
    await screen.findByText('电子签证');
    app.api.isReachable = false;
    await app.restart('/websites/check');

    await submitMessage('www.evisa.gov.kh');

    expect(await screen.findByText('域名与收录的官网一致')).toBeVisible();
  });

  it('gives no verdict while the list is unavailable', async () => {
    app.api.isReachable = false;
    await app.launch('/websites/check');

    await submitMessage('www.evisa.gov.kh');

    expect(await screen.findByRole('button', { name: '重试' })).toBeVisible();
    expect(screen.queryByText('不在收录名单中')).toBeNull();
  });
});
