import { router, type Href } from "expo-router";

/** A screen opened by a link or a reload has nothing behind it, so it names where Back leads then. */
export function goBack(home: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}
