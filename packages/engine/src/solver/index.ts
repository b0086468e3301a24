export { CLASSES_BY_SHOVE_VALUE, CLASSES_BY_STRENGTH, topRange } from "./classOrders";
export { equityVsRange, preflopEquity } from "./preflopEquity";
export { postBlinds, type PushFoldSpot } from "./pushFold/spot";
export { preparePushFold, type PushFoldStrategy } from "./pushFold/strategy";
export { allInLuck, type AllInLuck } from "./verdicts/allInLuck";
export { allInPrice, type AllInPrice } from "./verdicts/allInPrice";
export { judgeAllIns, type AllInVerdict } from "./verdicts/judgeAllIns";
export type { PolicyAt } from "./verdicts/policyMoves";
export { liveSeats, showdownValues } from "./showdowns";
