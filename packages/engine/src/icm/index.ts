export * from "./handField";
export * from "./handMeter";
export { openTable, prizeEquities, tableEquities, type TableEquities } from "./prizeEquities";
export * from "./riskMeter";
export { groupRestOfField, prizesAt } from "./restOfField";
export { timeGrid, type IcmPrecision } from "./timeGrid";
