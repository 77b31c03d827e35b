import { Appearance, BackHandler, Share } from 'react-native';

import { systemService } from './system-service';

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemService.shareText('蜀香居火锅');

  expect(share).toHaveBeenCalledWith({ message: '蜀香居火锅' });
});

it.each([
  ['auto', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the %s appearance as %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemService.setAppearance(preference, '#101311');

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('keeps an intercepted back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  systemService.interceptBackPress(jest.fn());

  const isHandled = addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
});
