import app from '../../app.json';

/**
 * What a phone build talks to. Gradle and the Podfile read the same file for the host whose
 * share links open the app.
 */
export const SERVER_URL = app.serverUrl.replace(/\/+$/, '');

/** Empty for a build that reports no crashes. */
export const SENTRY_DSN = app.sentryDsn;
