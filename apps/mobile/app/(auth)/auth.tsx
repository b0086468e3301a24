import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";

import EntryRoute from "./sign-in";

/** On the web the hosted sign-in returns here in its own window, which hands the code to its opener. */
export default function HostedReturnRoute() {
  useEffect(() => void maybeCompleteAuthSession(), []);
  return <EntryRoute />;
}
