import { type ErrorEvent, captureException, getClient, init } from "@sentry/react-native";
import Constants from "expo-constants";

import { scrubCrash } from "./scrubCrash";

export function startSentry(dsn: string): (error: Error) => void {
  init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs send their own reports, with messages and memory contents, past any filter in JavaScript.
    enableNative: false,
    enableNativeNagger: false,
    // With it a plain message would pass for a crash.
    attachStacktrace: false
  });
  // The last stop before the network. `beforeSend` misses the SDK's reports of its own faults, and all but events.
  getClient()?.on("beforeEnvelope", (envelope) => {
    envelope[1] = envelope[1].flatMap(([{ type }, payload]): [{ type: "event" }, ErrorEvent][] => {
      const crash = type === "event" && scrubCrash(payload as ErrorEvent);
      return crash ? [[{ type }, crash]] : [];
    });
  });
  return (error) => void captureException(error);
}
