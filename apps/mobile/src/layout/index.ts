export { PageStack } from "./PageStack";
export { Screen } from "./Screen";
export { TabBar } from "./TabBar";
export { useIsWide } from "./useIsWide";
