export * from "./presets";
export * from "./stages";
