export { addStats, NO_STATS, ratesOf, statsOfHand, type SeatRates, type SeatStats } from "./seatStats";
export { PLAY_STYLES, type PlayStyle } from "./styles";
