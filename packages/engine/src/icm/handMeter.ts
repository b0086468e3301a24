import { bettingAfter, NOBODY, tryAction, type HandLog } from "../betting";
import { runToEnd, type Sliced } from "../slices";
import { fieldOf, type HandField } from "./handField";
import { riskMeterInSlices, type RiskReading } from "./riskMeter";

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

function* meterAgainst(field: HandField, hero: number, opponent: number): Sliced<HandMeterReading> {
  const { tableStacks, otherStacks, payouts, approximate } = field;
  const stacks = tableStacks.concat(otherStacks);
  const heroRank = 1 + stacks.filter((stack) => stack > stacks[hero]).length;
  const reading = yield* riskMeterInSlices({ stacks, payouts, hero, opponent });
  return { ...reading, opponentSeat: opponent, approximate, heroRank };
}

/** The hero's meter as it stood after the hand's first actions, on the stacks that the hand began with. */
export function handMeter(log: HandLog, actionCount: number): HandMeterReading | null {
  const field = fieldOf(log);
  return (
    field &&
    runToEnd(meterAgainst(field, log.heroSeat, measuredOpponent(log, actionCount, field.tableStacks)))
  );
}

/** `handMeter` after 0, 1, 2… actions, or none where it is null. A large field takes too long for one frame. */
export function* handMeters(log: HandLog): Sliced<HandMeterReading[]> {
  const field = fieldOf(log);
  const readings: HandMeterReading[] = [];
  for (let actionCount = 0; field && actionCount <= log.actions.length; actionCount++) {
    yield;
    const opponent = measuredOpponent(log, actionCount, field.tableStacks);
    const known = readings.find(({ opponentSeat }) => opponentSeat === opponent);
    readings.push(known ?? (yield* meterAgainst(field, log.heroSeat, opponent)));
  }
  return readings;
}
