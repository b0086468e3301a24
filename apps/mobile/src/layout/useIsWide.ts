import { useWindowDimensions } from "react-native";

import { columnWidth } from "@/theme";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= columnWidth.wideFrom;
}
