export const PLAY_STYLES = ["tight", "solid", "loose", "aggressive"] as const;
export type PlayStyle = (typeof PLAY_STYLES)[number];
