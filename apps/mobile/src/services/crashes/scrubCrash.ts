import type { ErrorEvent, Exception } from "@sentry/react-native";
import { Platform } from "react-native";

/** Any other "file" is a page's address, which can hold a query. */
const BUNDLE = /^[\w.:/-]+\.(js|bundle|jsbundle)$/;

function scrubException({
  type = "Error",
  value: message = "",
  mechanism,
  stacktrace
}: Exception): Exception {
  // A stack begins with the message, and the SDK takes any line of it that looks like a frame for one.
  const unlessQuoted = (text: string | undefined) => (text && !message.includes(text) ? text : undefined);
  const frames = stacktrace?.frames
    ?.filter(({ filename = "" }) => BUNDLE.test(filename))
    .map(({ filename, function: name, lineno, colno, in_app }) => ({
      filename: unlessQuoted(filename),
      function: unlessQuoted(name),
      lineno,
      colno,
      in_app
    }));
  return {
    type,
    // A message can quote whatever the code was handling, so none is sent.
    value: type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames }
  };
}

/** Lists what may be sent, so that a field which a later SDK adds stays on the device. */
export function scrubCrash(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, platform, level, release, environment, sdk, debug_meta } = event;
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    type: undefined,
    ...{ event_id, timestamp, platform, level, release, environment, sdk, debug_meta },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: exceptions.map(scrubException) }
  };
}
