import * as Sentry from '@sentry/react-native';
import { APP_VERSION, SENTRY_DSN } from './config';

/** Keeps an allowlist of fields. Exception messages and page URLs are dropped: they can quote user input. */
function scrubEvent(event) {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values },
    tags: { hostelId: event.tags?.hostelId },
  };
}

Sentry.init({
  dsn: SENTRY_DSN,
  release: `bunkside@${APP_VERSION}`,
  // beforeSend never sees native crashes, so these must not be collected in the first place.
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  beforeSend: scrubEvent,
});

export const { captureException, setTag } = Sentry;
