import { bettingAfter, NOBODY, tryAction, type HandLog } from "../betting";
import { fieldOf } from "./handField";
import { riskMeter, type RiskReading } from "./riskMeter";

export interface HandMeterReading extends RiskReading {
  opponentSeat: number;
  /** Whether any stack was estimated. */
  approximate: boolean;
  /** 1 for the chip leader. Equal stacks share a rank. */
  heroRank: number;
}

/** The last opponent still in to have bet or raised, else the largest still in, else the last to fold. */
function measuredOpponent(log: HandLog, actionCount: number, stacks: number[]): number {
  const state = bettingAfter(log, 0);
  const aggressors: number[] = [];
  let lastActor = NOBODY;
  for (const action of log.actions.slice(0, actionCount)) {
    if (tryAction(state, action) !== null) break;
    lastActor = action.seat;
    aggressors.unshift(state.lastAggressor);
  }
  const opponents = [...stacks.keys()].filter((seat) => seat !== log.heroSeat && !state.folded[seat]);
  const aggressor = aggressors.find((seat) => opponents.includes(seat));
  if (opponents.length === 0) return lastActor;
  return aggressor ?? opponents.reduce((largest, seat) => (stacks[seat] > stacks[largest] ? seat : largest));
}

/** The hero's meter as it stood after the hand's first actions, on the stacks that the hand began with. */
export function handMeter(log: HandLog, actionCount: number): HandMeterReading | null {
  const field = fieldOf(log);
  if (!field) return null;
  const { tableStacks, otherStacks, payouts, approximate } = field;
  const stacks = tableStacks.concat(otherStacks);
  const heroStack = stacks[log.heroSeat];
  const opponentSeat = measuredOpponent(log, actionCount, tableStacks);
  return {
    ...riskMeter({ stacks, payouts, hero: log.heroSeat, opponent: opponentSeat }),
    opponentSeat,
    approximate,
    heroRank: 1 + stacks.filter((stack) => stack > heroStack).length
  };
}
