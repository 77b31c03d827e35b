import { formatPhone, normalizePhone } from './phone';

it.each([
  ['012 345 678', '+85512345678'],
  ['+855 012 345 678', '+85512345678'],
  ['+855 (0)12 345 678', '+85512345678'],
  ['０１２３４５６７８', '+85512345678'],
  ['0085512345678', '+85512345678'],
  ['012 345 678（微信同号）', '+85512345678'],
  ['\u202A012 345 678\u202C', '+85512345678'],
  ['097 234 5678', '+855972345678'],
  ['023 234 567', '+85523234567'],
  ['008613800000000', '+8613800000000'],
  ['13800000000', '+8613800000000'],
])('normalizePhone reads %s as %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

it.each(['012 345', '', '012 345 678 / 012 345 679'])('normalizePhone refuses "%s"', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

it.each([
  ['+85512345678', '012 345 678'],
  ['+8613800000000', '+86 138 0000 0000'],
])('formatPhone shows %s as %s', (e164, expected) => {
  expect(formatPhone(e164)).toBe(expected);
});
