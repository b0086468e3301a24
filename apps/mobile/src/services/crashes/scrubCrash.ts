import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/** Only a bundle is code. Any other "file" is a page's address, or a line of a message that looks like a frame. */
const BUNDLE = /^[\w.:/@-]+\.(js|bundle|jsbundle)$/;

function scrubFrame({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame[] {
  return BUNDLE.test(filename ?? "") ? [{ filename, function: name, lineno, colno, in_app }] : [];
}

function scrubException({ type = "Error", mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    // A message can quote whatever the code was handling, so none is sent.
    value: type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) }
  };
}

/** Lists what may be sent, so that a field which a later SDK adds stays on the device. */
export function scrubCrash(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } =
    event;
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    type: undefined,
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model }
    },
    exception: { values: exceptions.map(scrubException) }
  };
}
