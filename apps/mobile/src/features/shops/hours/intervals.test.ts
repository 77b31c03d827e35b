import { appendInterval, hasOverlap, type Interval } from './intervals';

function parseIntervals(text: string): Interval[] {
  return text.split(' ').map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));
}

it.each([
  ['10:30-14:00 17:00-02:00', false],
  ['17:00-22:00 10:30-14:00', false],
  ['09:00-14:00 14:00-18:00', false],
  ['09:00-14:15 14:00-18:00', true],
  ['17:00-02:00 22:00-23:00', true],
])('hasOverlap of %s is %s', (text, expected) => {
  expect(hasOverlap(parseIntervals(text))).toBe(expected);
});

it('wraps an appended interval past midnight', () => {
  expect(appendInterval(parseIntervals('11:00-24:00'))).toEqual(parseIntervals('11:00-24:00 02:00-05:00'));
});
