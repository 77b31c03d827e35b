import * as Sentry from '@sentry/react-native';

/** Starts Sentry when `dsn` is set, with everything that could identify or follow a user turned off. */
export function startCrashReporter(dsn: string | undefined): (error: Error) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
    });
    // Native crashes bypass beforeSend and carry an installation id unless a user is set.
    Sentry.setUser({ id: 'anonymous' });
  }
  return Sentry.captureException;
}
