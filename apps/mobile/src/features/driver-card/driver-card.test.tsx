import type { Schemas } from '@jianlin/api-schema';
import { screen } from '@testing-library/react-native';

import { BKK1, buildMerchant } from '@test/builders';
import { pressControl, readTexts, TestApp } from '@test/render-app';

const MERCHANT = buildMerchant({
  englishName: 'Shu Xiang Ju Hot Pot',
  address: '302 街 18 号',
  englishAddress: '#18, St. 302',
  location: BKK1,
  phones: ['+85512345678'],
});

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function launchCard(merchant: Schemas['Merchant']): Promise<void> {
  app.api.on(`GET /merchants/${merchant.id}`, merchant);
  await app.launch(`/driver-card?type=merchant&id=${merchant.id}`);
  await screen.findByText(/Phnom Penh/);
}

it('opens offline after a restart once the merchant has been viewed', async () => {
  app.api.on(`GET /merchants/${MERCHANT.id}`, MERCHANT);
  await app.launch(`/merchants/${MERCHANT.id}`);
  await screen.findByText('302 街 18 号');
  app.api.isReachable = false;
  await app.restart(`/merchants/${MERCHANT.id}`);

  await pressControl('给司机看');

  expect(await screen.findByText('#18, St. 302')).toBeVisible();
  expect(screen.getByText('ខណ្ឌបឹងកេងកង ភ្នំពេញ')).toBeVisible();
});

it('copies the lines that a driver can read, with a map link', async () => {
  await launchCard(MERCHANT);

  await pressControl('复制地址');

  expect(app.integrations.system.copyText.mock.lastCall?.[0].split('\n')).toEqual([
    'សូមជូនខ្ញុំទៅទីនេះ',
    'Shu Xiang Ju Hot Pot',
    '#18, St. 302',
    'ខណ្ឌបឹងកេងកង ភ្នំពេញ',
    'Boeng Keng Kang, Phnom Penh',
    '+85512345678',
    expect.stringContaining('11.5512,104.9243'),
  ]);
});

it('calls the merchant for directions', async () => {
  await launchCard(MERCHANT);

  await pressControl('请商家指路');

  expect(app.integrations.system.openUrl).toHaveBeenCalledWith('tel:+85512345678');
});

it('shows no Khmer beyond what is stored', async () => {
  await launchCard(buildMerchant({ areaId: 'daun-penh' }));

  const khmerLines = readTexts(screen.getAllByText(/[\u1780-\u17ff]/));

  expect(khmerLines).toEqual(['សូមជូនខ្ញុំទៅទីនេះ', 'ភ្នំពេញ']);
});

it('warns when the name and address are only in Chinese', async () => {
  await launchCard(buildMerchant({ address: '302 街 18 号' }));

  expect(screen.getByText(/还没有柬文或英文的名称和地址/)).toBeVisible();
});

it('uses a name and address that are already in English', async () => {
  await launchCard(buildMerchant({ name: 'Lucky Mart', address: '12 Street 63' }));

  expect(screen.getByText('Lucky Mart')).toBeVisible();
  expect(screen.getByText('12 Street 63')).toBeVisible();
});

it('gives the passenger the district instead of repeating an English name and address', async () => {
  await launchCard(buildMerchant({ name: 'Lucky Mart', address: '12 Street 63' }));

  expect(screen.getByText('金边 · 万景岗区')).toBeVisible();
});

it("keeps the user's position off the map that the driver sees", async () => {
  app.storeLocation();

  await launchCard(MERCHANT);

  expect(screen.getByTestId('map')).toBeVisible();
  expect(screen.queryByLabelText('我的位置')).toBeNull();
});
