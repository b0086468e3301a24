export { CLASSES_BY_SHOVE_VALUE, CLASSES_BY_STRENGTH, topRange } from "./classOrders";
export { equityVsRange, preflopEquity } from "./preflopEquity";
export { preparePushFold, type PushFoldStrategy } from "./pushFold";
export type { PushFoldSpot } from "./spot";
