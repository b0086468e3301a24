export { abandonRun, finishHand, followAnotherSeat } from "./finishHand";
export { bettingOf, dealHand, handLogOf, playHeroMove, turnOf, type RunTurn } from "./handInPlay";
export { BUY_IN, payoutsOf, PRESET_IDS, presetById, PRESETS } from "./presets";
export type { BlindLevel, Preset, PresetId } from "./presets";
export { LATE_STARTS, type Finish, type KeptHand, type LateStart, type RunState } from "./runState";
export { bubbleStart, stageOf, type StageFacts } from "./stages";
export { standingOf, tableSeatsOf, type PayJump, type Standing, type TableSeat } from "./standing";
export { startRun, startRunAt } from "./startRun";
