import { SENTRY_DSN } from './config';

/** Resolves with null when no DSN is set, or when a browser cannot download the SDK. */
async function loadSentryClient() {
  return SENTRY_DSN ? import('./sentryClient').catch(() => null) : null;
}

/** Starts crash reporting on the first call. `hostelId` is the only tag. */
export async function tagCrashReports(hostelId) {
  const client = await loadSentryClient();
  client?.setTag('hostelId', hostelId ?? undefined);
}

export async function reportCrash(error) {
  const client = await loadSentryClient();
  client?.captureException(error);
}
