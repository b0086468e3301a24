export { addStats, NO_STATS, ratesOf, statsOfHand, type SeatRates, type SeatStats } from "./seatStats";
export { PLAY_STYLES, type PlayStyle } from "./styles";
export { chooseMove, type SeatView } from "./chooseMove";
export { preflopPolicyAt } from "./preflopPolicy";
export { readTable, type TableRead } from "./tableRead";
export { readHand, type HandReading } from "./handReading";
