import type { HandLog } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import { handMeter } from "@trainer/engine/icm";
import { statsOfHand } from "@trainer/engine/opponents";
import {
  BUY_IN,
  followAnotherSeat,
  handLogOf,
  presetById,
  stacksOf,
  standingOf,
  startRun,
  type PresetId,
  type RunState
} from "@trainer/engine/tournament";

import { HEROES, type HeroName } from "./heroes";
import { playRun } from "./playRun";
import { countIn, emptyTally, STACK_STEPS_PER_BB, type Tally } from "./tally";

const DEEP_BB = 30;
const FULL_TABLE = 7;

export interface RunSettings {
  presetId: PresetId;
  hero: HeroName;
  toTheEnd: boolean;
}

export interface Batch extends RunSettings {
  /** One for each run. */
  seeds: number[];
}

function countDeepOpponents(tally: Tally, log: HandLog, tableMax: number): void {
  if (log.stacks.length < Math.min(FULL_TABLE, tableMax)) return;
  statsOfHand(log).forEach(({ entered, raisedPreflop }, seat) => {
    if (seat === log.heroSeat || (log.stacks[seat].chips ?? 0) < DEEP_BB * log.bigBlind) return;
    tally.totals.deepHands++;
    tally.totals.deepEntered += entered;
    tally.totals.deepRaised += raisedPreflop;
  });
}

function countHand(tally: Tally, played: RunState, next: RunState): void {
  const { tableMax, fieldSize, startStack } = presetById(played.presetId);
  const { stage, bigBlind } = standingOf(played);
  const log = handLogOf(played);
  tally.totals.hands++;
  countIn(tally.handsByStage, stage, 1);
  countIn(tally.riskByStage, stage, handMeter(log, 0)?.risk ?? 0);
  countDeepOpponents(tally, log, tableMax);
  if (stage === "Bubble") {
    for (const chips of stacksOf(played)) {
      countIn(tally.bubbleStacks, Math.round((STACK_STEPS_PER_BB * chips) / bigBlind), 1);
    }
  }
  const stacks = stacksOf(next);
  const isSound = stacks.every((chips) => Number.isInteger(chips) && chips > 0);
  if (!isSound || stacks.reduce((sum, chips) => sum + chips) !== fieldSize * startStack)
    tally.totals.chipErrors++;
}

export function playBatch({ presetId, hero, toTheEnd, seeds }: Batch): Tally {
  const tally = emptyTally();
  const onHand = (played: RunState, next: RunState): void => countHand(tally, played, next);
  for (const seed of seeds) {
    const random = seededRandom(seed);
    let run = playRun(startRun(presetId, random), HEROES[hero], random, onHand);
    const profit = (run.finish?.payout ?? 0) / BUY_IN - 1;
    tally.totals.runs++;
    tally.totals.profit += profit;
    tally.totals.squaredProfit += profit * profit;
    while (toTheEnd && run.state === "Busted") {
      run = playRun(followAnotherSeat(run, random), HEROES.bot, random, onHand);
    }
  }
  return tally;
}
