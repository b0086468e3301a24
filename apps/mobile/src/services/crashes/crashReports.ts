import type * as SentryReporter from "./sentryReporter";

// Without a DSN the bundler drops this branch, and the whole of Sentry with it.
const send = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? (require("./sentryReporter") as typeof SentryReporter).startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN)
  : null;

/** For a crash that an error boundary caught. Sentry sees the uncaught ones by itself. */
export function reportCrash(error: Error): void {
  send?.(error);
}
