export { AfterPaint } from "./AfterPaint";
export { PokerTable } from "./PokerTable";
export type { TableUnit } from "./useTableAmounts";
