import { randomUUID } from 'node:crypto';

import type { Schemas } from '@jianlin/api-schema';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildImage, buildMerchant, buildPage } from '@test/builders';
import { buildErrorResponse } from '@test/fake-api';
import { buildPostState } from '@test/posts';
import { pressControl, TestApp } from '@test/render-app';

const IMAGE = buildImage();
const SHOP: Schemas['Shop'] = {
  id: randomUUID(),
  name: '蜀香居火锅',
  categoryId: 'hot-pot',
  areaId: 'boeng-keng-kang',
  address: '302 街 18 号',
  ownership: 'unclaimed',
  isHidden: false,
};
const PROFILE: Schemas['ShopProfile'] = {
  name: '蜀香居串串香',
  englishName: '',
  khmerName: '',
  categoryId: 'hot-pot',
  areaId: 'daun-penh',
  address: '136 街 7 号',
  englishAddress: '',
  phones: ['+85512345678'],
  intro: '',
  scope: '',
  coverImageId: IMAGE.id,
  ambienceImageIds: [],
  menuImageIds: [],
  products: [
    { name: '牛肉串', priceText: '$0.5' },
    { name: '冰粉', priceText: '' },
  ],
};
const EVIDENCE: Schemas['ShopEvidence'] = {
  contactName: '周建国',
  contactPhone: '+85512000228',
  note: '',
  imageIds: [IMAGE.id],
};
const REJECTED_STATE = buildPostState({
  id: randomUUID(),
  kind: 'shop_onboarding',
  status: 'rejected',
  rejectionReason: '租约看不清',
});

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.signIn();
  app.api.on('GET /me/shops', { items: [] }).on('GET /me/shop-applications', buildPage([]));
});

describe('claim', () => {
  it('is not offered for a shop that someone else owns', async () => {
    const merchant = buildMerchant({ ownership: 'other', intro: '每天现炒底料' });
    app.api.on(`GET /merchants/${merchant.id}`, merchant);

    await app.launch(`/merchants/${merchant.id}`);
    await screen.findByText('每天现炒底料');

    expect(screen.queryByText(/认领这家店/)).not.toBeOnTheScreen();
  });

  it('requires a photo of the evidence', async () => {
    app.api.on(`GET /me/shops/${SHOP.id}/claim`, { shop: SHOP, images: [] });
    await app.launch(`/shops/claim?merchantId=${SHOP.id}`);

    await pressControl('提交审核');

    expect(screen.getByText('请至少上传一张证明材料')).toBeOnTheScreen();
  });

  it('points to support when the shop was claimed meanwhile', async () => {
    app.api.on(`GET /me/shops/${SHOP.id}/claim`, { shop: { ...SHOP, ownership: 'other' }, images: [] });

    await app.launch(`/shops/claim?merchantId=${SHOP.id}`);

    expect(await screen.findByRole('button', { name: '联系客服' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  const path = `/me/shop-onboardings/${REJECTED_STATE.id}`;

  beforeEach(async () => {
    app.api
      .on(
        'GET /me/shop-applications',
        buildPage([
          { id: REJECTED_STATE.id, state: REJECTED_STATE, shopName: PROFILE.name, changeSummary: '' },
        ]),
      )
      .on(`GET ${path}`, { state: REJECTED_STATE, profile: PROFILE, evidence: EVIDENCE, images: [IMAGE] })
      .on(`PUT ${path}`, REJECTED_STATE)
      .on('GET /me/similar-shops', { items: [] });
    await app.launch('/shops');
    await pressControl('修改后重新提交');
    await screen.findByDisplayValue(PROFILE.name);
  });

  async function submitEveryStep(): Promise<void> {
    await pressControl('下一步');
    await screen.findByLabelText('当前进度：店铺详情');
    await pressControl('下一步');
    await pressControl('提交审核');
  }

  it('reopens a rejected application with every value', async () => {
    await submitEveryStep();

    expect(app.api.listCalls(`PUT ${path}`)[0]?.body).toEqual({ profile: PROFILE, evidence: EVIDENCE });
  });

  it('stays on a step that has an invalid field', async () => {
    fireEvent.changeText(screen.getByLabelText('电话'), '012 345');

    await pressControl('下一步');

    expect(screen.getByRole('alert')).toHaveTextContent(/号码不正确/);
  });

  it('offers a likely duplicate for claiming', async () => {
    app.api.on('GET /me/similar-shops', { items: [SHOP] });

    await pressControl('下一步');

    expect(await screen.findByRole('button', { name: '认领蜀香居火锅' })).toBeOnTheScreen();
  });

  it('continues when the duplicate check fails', async () => {
    app.api.on('GET /me/similar-shops', buildErrorResponse(500, 'internal_error'));

    await pressControl('下一步');

    expect(await screen.findByLabelText('当前进度：店铺详情')).toBeOnTheScreen();
  });

  it("shows the previous step on Android's back button", async () => {
    await pressControl('下一步');
    await screen.findByLabelText('当前进度：店铺详情');

    await act(async () => app.integrations.system.interceptBackPress.mock.lastCall?.[0]());

    expect(screen.getByLabelText('当前进度：基本信息')).toBeOnTheScreen();
  });

  it('reopens the step of a field that the server refuses', async () => {
    app.api.on(
      `PUT ${path}`,
      buildErrorResponse(400, 'validation_failed', [{ field: 'phones.0', rule: 'format' }]),
    );

    await submitEveryStep();

    expect(await screen.findByText('填写有误，请检查')).toBeOnTheScreen();
  });
});

describe('edit', () => {
  const path = `/me/shops/${SHOP.id}/edit`;

  beforeEach(async () => {
    app.api.on(`GET ${path}`, { profile: PROFILE, images: [IMAGE] }).on(`PUT ${path}`, REJECTED_STATE);
    await app.launch(`/shops/edit?merchantId=${SHOP.id}`);
    await screen.findByDisplayValue(PROFILE.name);
  });

  async function submitProfile(): Promise<Schemas['ShopProfile']> {
    await pressControl('提交审核');
    return app.api.listCalls(`PUT ${path}`)[0]?.body as Schemas['ShopProfile'];
  }

  it('copies a split shift to every day', async () => {
    await pressControl('设置营业时间');
    await pressControl('打烊 21:00');
    await pressControl('14点', 'radio');
    await pressControl('再加一个时段');
    await pressControl('应用到每天');

    const splitShift = [
      { open: '09:00', close: '14:00' },
      { open: '16:00', close: '19:00' },
    ];
    expect((await submitProfile()).hours).toEqual(Array(7).fill(splitShift));
  });

  it('closes one day and leaves the others', async () => {
    await pressControl('设置营业时间');
    await pressControl('应用到每天');
    await pressControl(/^周二/);
    await pressControl('休息', 'radio');
    await pressControl('只改周二');

    expect((await submitProfile()).hours?.map((day) => day.length)).toEqual([1, 0, 1, 1, 1, 1, 1]);
  });

  it('adds a second phone', async () => {
    await pressControl('再加一个电话');
    fireEvent.changeText(screen.getByLabelText('电话 2'), '097 234 5678');

    expect((await submitProfile()).phones).toEqual(['+85512345678', '+855972345678']);
  });

  it('removes an added phone', async () => {
    await pressControl('再加一个电话');
    await pressControl('删除电话 2');

    expect((await submitProfile()).phones).toEqual(['+85512345678']);
  });

  it('moves a product to the front with its photo', async () => {
    const photo = buildImage();
    app.api.on('POST /me/images', photo);
    await pressControl('添加商品 2 的图片');
    await screen.findByLabelText('商品 2 的图片，已上传');
    await pressControl('管理商品 2');
    await pressControl('排到最前');

    expect((await submitProfile()).products[0]).toEqual({ name: '冰粉', priceText: '', imageId: photo.id });
  });

  it('sets the pin to the centre of the map', async () => {
    await pressControl(/^地图位置/);
    fireEvent(screen.getByTestId('map'), 'boundsChange', { south: 11, west: 104, north: 12, east: 105 });
    await pressControl('确认位置');

    expect((await submitProfile()).location).toEqual({ lat: 11.5, lng: 104.5 });
  });

  describe('after staff correct a field that the owner did not change', () => {
    const correctedProfile = { ...PROFILE, address: '136 街 70 号' };

    beforeEach(() => {
      fireEvent.changeText(screen.getByDisplayValue(PROFILE.name), '蜀香居总店');
      app.api.on(`GET ${path}`, { profile: correctedProfile, images: [IMAGE] });
    });

    it('shows the correction in the restored draft', async () => {
      await app.restart(`/shops/edit?merchantId=${SHOP.id}`);

      expect(await screen.findByDisplayValue('蜀香居总店')).toBeOnTheScreen();
      expect(screen.getByDisplayValue(correctedProfile.address)).toBeOnTheScreen();
    });

    it('keeps the correction when the form stayed open', async () => {
      expect(await submitProfile()).toEqual({ ...correctedProfile, name: '蜀香居总店' });
    });
  });

  it('restores an edited product list after a restart', async () => {
    await pressControl('管理商品 1');
    await pressControl('删除商品');

    await app.restart(`/shops/edit?merchantId=${SHOP.id}`);

    expect((await submitProfile()).products).toEqual([{ name: '冰粉', priceText: '' }]);
  });
});
