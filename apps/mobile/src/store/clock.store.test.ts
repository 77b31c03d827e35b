import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@/utils/time';

import { updateClock, useRelativeTime } from './clock.store';

const START_MS = Date.parse('2027-01-06T12:00:00+07:00');

function setClock(nowMs: number): void {
  jest.useFakeTimers({ now: nowMs });
  act(updateClock);
}

beforeEach(() => setClock(START_MS));

it('useRelativeTime follows the clock', () => {
  const { result } = renderHook(() => useRelativeTime(START_MS));

  setClock(START_MS + 5 * MINUTE_MS);

  expect(result.current).toBe('5 分钟前');
});

it('useRelativeTime does not re-render while its text stays the same', () => {
  const hookMock = jest.fn(useRelativeTime);
  renderHook(() => hookMock(START_MS));

  setClock(START_MS + MINUTE_MS / 2);

  expect(hookMock).toHaveBeenCalledTimes(1);
});
