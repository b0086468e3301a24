export * from "./prizeEquities";
export * from "./riskMeter";
export type { IcmPrecision } from "./timeGrid";
