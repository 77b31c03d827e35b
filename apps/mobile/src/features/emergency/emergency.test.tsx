import { screen } from '@testing-library/react-native';

import { pressControl, TestApp } from '@test/render-app';

import { EMERGENCY_CONTACTS } from './bundled-content';
import policeHelpGuide from '../../../../../server/content/guides/police-help.json';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.isReachable = false;
});

it.each([
  [/拨打报警/, 'tel:117'],
  [/拨打火警/, 'tel:118'],
  [/拨打急救/, 'tel:119'],
  [/拨打中国驻柬使馆/, 'tel:+85523210206'],
  [/拨打外交部/, 'tel:+861012308'],
])('dials %s with one press on a fresh install without a network', async (name, expectedUrl) => {
  await app.launch('/emergency');

  await pressControl(name);

  expect(app.integrations.system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('shows the police-report and lost-passport steps without a network', async () => {
  await app.launch('/emergency');

  expect(await screen.findByText('索要报案凭证')).toBeVisible();
  expect(screen.getByText('到移民总局办离境签证')).toBeVisible();
});

it.each(Object.values(EMERGENCY_CONTACTS))('agrees with the launch guide about $number', ({ number }) => {
  expect(JSON.stringify(policeHelpGuide)).toContain(number);
});
