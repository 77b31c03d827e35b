import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.test/1';

beforeEach(() => jest.clearAllMocks());

it('does not start without a DSN', () => {
  startCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('records no sessions, breadcrumbs or personal data', () => {
  startCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enableAutoSessionTracking: false, maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

it('removes the user and the request from an event', () => {
  startCrashReporter(DSN);
  const beforeSend = jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend;

  const event = beforeSend?.(
    { type: undefined, message: 'crash', user: { id: '1' }, request: { url: '/merchants' } },
    {},
  );

  expect(event).toEqual({ message: 'crash' });
});
