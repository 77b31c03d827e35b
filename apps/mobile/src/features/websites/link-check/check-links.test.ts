import { buildWebsite } from '@test/travel';

import { checkLinks } from './check-links';

const VISA_WEBSITE = buildWebsite();
const WEBSITES = [VISA_WEBSITE, buildWebsite({ title: '电子入境卡', url: 'https://arrival.gov.kh/' })];

it.each([
  'https://www.evisa.gov.kh',
  '  HTTPS://WWW.EVISA.GOV.KH/Apply?type=T#form\n',
  'evisa.gov.kh',
  'https://www.evisa.gov.kh:443/',
  'Apply at www.evisa.gov.kh.',
  '请访问www.evisa.gov.kh办理签证。谢谢',
  '【通知】签证入口：https://www.evisa.gov.kh，有问题联系@kefu',
  '官网（https://www.evisa.gov.kh/），费用30.5美元',
  '👉https://www.evisa.gov.kh👈',
  '\u202ahttps://www.evisa.gov.kh\u202c',
  'www.evisa.gov.kh www.evisa.gov.kh/apply',
])('finds the listed host in %j', (message) => {
  expect(checkLinks(message, WEBSITES)).toMatchObject([{ website: VISA_WEBSITE, warnings: [] }]);
});

it.each([
  'evisa.gov.kh.example.com',
  'ts-mpwtgovkh.com',
  'https://fake-evisa.gov.kh',
  'https://pay.evisa.gov.kh',
  'https://www.evisa.gov.kh@example.com',
  'https://www.evisa.gov.kh:443@example.com',
  'https://www.evisa.gov.kh，@example.com',
  'https://www.evisa.gov.kh@3221225985',
  'https://example.com\\@www.evisa.gov.kh',
  'https://example.com/www.evisa.gov.kh',
  'https://example.com?next=https://www.evisa.gov.kh',
  'https://www.\u0435visa.gov.kh',
  'https://www.evisa.gov.\u212ah',
  'https://www.\u{1d41e}visa.gov.kh',
  'ｅｖｉｓａ．ｇｏｖ．ｋｈ',
  'https://www.evisa.gov.kh。example。com',
  'https://www.evisa.gov.kh\u2215apply.example.com',
  'https://www.evisa.gov.kh\ufeff.example.com',
  'https://www.evisa.gov.kh%2eexample.com',
  'https://www.evisa.gov.kh办理.example',
  'https://www.evisa.gov.kh.测试',
  'https://官方evisa.gov.kh',
  '192.0.2.1/evisa.gov.kh',
])('reports %j as not on the list', (message) => {
  expect(checkLinks(message, WEBSITES)).toMatchObject([{ website: null }]);
});

it.each([
  ['https://www.evisa.gov.kh@example.com', 'credentials'],
  ['https://www.\u0435visa.gov.kh', 'unicode'],
  ['https://xn--visa-u4d.example', 'unicode'],
  ['http://arrival.gov.kh', 'not_https'],
  ['javascript://arrival.gov.kh/%0aalert', 'not_https'],
  ['https://arrival.gov.kh:8443', 'port'],
])('warns about %s with %s', (message, expectedWarning) => {
  expect(checkLinks(message, WEBSITES)).toMatchObject([{ warnings: [expectedWarning] }]);
});

it.each([
  'https://arrival.gov.kh/填好后到example.com付款',
  'https://arrival.gov.kh或者https://example.com',
  '[arrival.gov.kh](https://example.com)',
])('lists the unlisted host of %j first', (message) => {
  expect(checkLinks(message, WEBSITES).map((check) => check.host)).toEqual(['example.com', 'arrival.gov.kh']);
});

it.each(['', 'https://', '签证办好了。明天来取', '价格 3.5 美元，No.1'])('finds no link in %j', (message) => {
  expect(checkLinks(message, WEBSITES)).toEqual([]);
});
