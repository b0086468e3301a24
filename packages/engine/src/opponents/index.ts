export { STRONG_DRAW_OUTS } from "./boardRead";
export { chooseMove } from "./chooseMove";
export { readHand, withLikelySuits } from "./handReading";
export { isSolverSpot, preflopPolicyAt } from "./preflopPolicy";
export {
  addStats,
  isWild,
  NO_STATS,
  ratesOf,
  statsOfHand,
  type SeatRates,
  type SeatStats
} from "./seatStats";
export { shareOfPots } from "./shareOfPots";
export { PLAY_STYLES, type PlayStyle } from "./styles";
export { readTable, type TableRead } from "./tableRead";
