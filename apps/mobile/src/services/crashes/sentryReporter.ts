import { captureException, init } from "@sentry/react-native";

import { scrubCrash } from "./scrubCrash";

export function startSentry(dsn: string): (error: Error) => void {
  init({
    dsn,
    beforeSend: scrubCrash,
    // With it a plain message would pass for a crash.
    attachStacktrace: false,
    // These also reach the native SDKs, whose own reports do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false
  });
  return (error) => void captureException(error);
}
