export * from "./edits";
export * from "./money";
export * from "./plans";
export * from "./retention";
export * from "./statistics";
