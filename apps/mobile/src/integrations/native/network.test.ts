import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { subscribeToNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("turns off NetInfo's own reachability requests", () => {
  subscribeToNetwork(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
