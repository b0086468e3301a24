export * from "./deck";
export * from "./handClasses";
export * from "./notation";
export * from "./random";
export * from "./readCards";
