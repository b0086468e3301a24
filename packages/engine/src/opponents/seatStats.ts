import {
  applyMove,
  effectiveWager,
  isAggressive,
  setupOf,
  startBetting,
  toMove,
  type BettingState,
  type HandLog,
  type Move
} from "../betting";

/** The styles hardly ever raise to this many times the pot before the flop. */
const OVERBET_POTS = 8;
/** Good cards explain this many overbets, and this share of hands on top. */
const LUCKY_OVERBETS = 2;
const STRONG_HAND_SHARE = 0.2;

/** What anyone at the table could have counted about a player. The first five count hands. */
export interface SeatStats {
  hands: number;
  /** Put chips in before the flop by choice. */
  entered: number;
  raisedPreflop: number;
  /** Raised before the flop out of all proportion to the pot, as a deep open shove does. */
  overbetPreflop: number;
  showdowns: number;
  /** Bets and raises after the flop. */
  postflopBets: number;
  postflopCalls: number;
}

/** Shares from 0 to 1, or null while there is nothing to divide by. */
export interface SeatRates {
  vpip: number | null;
  pfr: number | null;
  /** Bets and raises after the flop, as a share of those and calls together. */
  aggression: number | null;
}

export const NO_STATS: SeatStats = {
  hands: 0,
  entered: 0,
  raisedPreflop: 0,
  overbetPreflop: 0,
  showdowns: 0,
  postflopBets: 0,
  postflopCalls: 0
};

const isOverbet = (state: BettingState, { to }: Move): boolean =>
  Math.min(to, effectiveWager(state)) > OVERBET_POTS * state.pot;

/** Each seat's counts for one finished hand. */
export function statsOfHand(log: HandLog): SeatStats[] {
  const stats = log.stacks.map(() => ({ ...NO_STATS, hands: 1 }));
  const state = startBetting(setupOf(log));
  for (const action of log.actions) {
    const move = toMove(state, action);
    const own = stats[action.seat];
    if (action.street === "preflop") {
      if (isAggressive(move) || move.type === "call") own.entered = 1;
      if (isAggressive(move)) own.raisedPreflop = 1;
      if (isAggressive(move) && isOverbet(state, move)) own.overbetPreflop = 1;
    } else if (isAggressive(move)) own.postflopBets++;
    else if (move.type === "call") own.postflopCalls++;
    applyMove(state, move);
  }
  stats.forEach((own, seat) => (own.showdowns = state.liveCount > 1 && !state.folded[seat] ? 1 : 0));
  return stats;
}

export function addStats(first: SeatStats, second: SeatStats): SeatStats {
  return {
    hands: first.hands + second.hands,
    entered: first.entered + second.entered,
    raisedPreflop: first.raisedPreflop + second.raisedPreflop,
    overbetPreflop: first.overbetPreflop + second.overbetPreflop,
    showdowns: first.showdowns + second.showdowns,
    postflopBets: first.postflopBets + second.postflopBets,
    postflopCalls: first.postflopCalls + second.postflopCalls
  };
}

export function ratesOf(stats: SeatStats): SeatRates {
  const share = (count: number, total: number): number | null => (total > 0 ? count / total : null);
  return {
    vpip: share(stats.entered, stats.hands),
    pfr: share(stats.raisedPreflop, stats.hands),
    aggression: share(stats.postflopBets, stats.postflopBets + stats.postflopCalls)
  };
}

/** Whether a player overbets too often to be looking at the cards. */
export const isWild = ({ hands, overbetPreflop }: SeatStats): boolean =>
  overbetPreflop >= LUCKY_OVERBETS + STRONG_HAND_SHARE * hands;
