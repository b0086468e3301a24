export * from "./handField";
export * from "./handMeter";
export * from "./prizeEquities";
export * from "./riskMeter";
export type { IcmPrecision } from "./timeGrid";
