import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReports } from '../crashReports';

/**
 * Keeps an error's type and stack. Its message goes, since any library may quote in it what it
 * was given: an address, a token, a share code or the text of a course.
 */
function withoutUserData(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(exception => ({
    ...exception,
    value: undefined,
  }));
  return {
    ...event,
    exception: { values },
    message: undefined,
    extra: undefined,
  };
}

export function startCrashReports(dsn: string): CrashReports {
  if (!dsn) {
    return { report() {} };
  }
  init({
    dsn,
    // Breadcrumbs record addresses, logs and the labels of what was tapped, in native crashes too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutUserData,
  });
  return { report: error => captureException(error) };
}
