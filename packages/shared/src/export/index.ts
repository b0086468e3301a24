export * from "./csv";
export type { CsvKind } from "./csvColumns";
export * from "./json";
