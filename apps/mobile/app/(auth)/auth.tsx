import { useFocusEffect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { goBack } from "@/utilities/goBack";

function handOverCode() {
  maybeCompleteAuthSession();
  goBack("/sign-in");
}

/** Where the hosted sign-in returns. The screen that opened it takes the code, so there is nothing to draw. */
export default function HostedReturnRoute() {
  useFocusEffect(handOverCode);
  return null;
}
