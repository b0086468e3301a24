import { Stack } from "expo-router";

import { usePalette } from "@/theme";

/** The router's own ground is light grey, which would flash between two dark screens. */
export function PageStack({ animation }: { animation?: "none" }) {
  const contentStyle = { backgroundColor: usePalette().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle, animation }} />;
}
