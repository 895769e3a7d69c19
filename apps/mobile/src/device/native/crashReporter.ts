import { captureException, type ErrorEvent, init } from '@sentry/react-native';

import type { CrashReporterAdapter } from '../types';

/** Hermes messages that contain only identifiers. Any other message can quote user data. */
const SAFE_MESSAGE_PATTERN =
  /^(Cannot (read|set) property '\w+' of (undefined|null)|\w+ is not a function|Property '\w+' doesn't exist)$/;

function redactEvent(event: ErrorEvent): ErrorEvent {
  // `extra` holds the fields of a thrown value that is not an Error, such as a failed request.
  const { breadcrumbs, extra, logentry, message, request, user, ...redactedEvent } = event;
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: SAFE_MESSAGE_PATTERN.test(exception.value ?? '') ? exception.value : '[redacted]',
  }));
  return { ...redactedEvent, exception: { values } };
}

/** Without `dsn`, Sentry is not started and `reportError` sends nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporterAdapter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record URLs and console output. This limit also applies to native crashes.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableAppHangTracking: false,
      sendClientReports: false,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
