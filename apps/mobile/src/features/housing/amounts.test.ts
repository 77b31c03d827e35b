import { formatNumber, formatShortPrice, parsePrice, parseSize } from './amounts';

it.each([
  ['1,200', 1200],
  ['$450', 450],
  ['４５０', 450],
  ['＄１，２００', 1200],
  [' 450 美元/月 ', 450],
  ['450$', 450],
  ['USD 450.00', 450],
  ['9.8万', 98_000],
  ['1.2k', 1200],
])('reads the price %s as %d', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

it.each(['0', '-450', '12,5', '1.200', '400-500', '¥3000', '3000元', '4e2', '9999999999'])(
  'refuses the price %s',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  },
);

it('reads 面议 as no price', () => {
  expect(parsePrice('面议')).toBeUndefined();
});

it.each([
  ['52.5㎡', 52.5],
  ['５２。５', 52.5],
  ['1,500 平米', 1500],
])('reads the size %s as %d', (text, expected) => {
  expect(parseSize(text)).toBe(expected);
});

it('separates thousands but not decimals', () => {
  expect(formatNumber(1234567.25)).toBe('1,234,567.25');
});

it.each([
  [9999, '$9999'],
  [98_000, '$9.8万'],
  [200_000, '$20万'],
])('shortens the price %d to %s', (priceUsd, expected) => {
  expect(formatShortPrice(priceUsd)).toBe(expected);
});
