import { CLASS_COUNT } from "../../cards";
import { CLASSES_BY_SHOVE_VALUE } from "../classOrders";
import { classesBeating, copyTally, setWeight, type RangeTally } from "./rangeTally";
import { equityToCall, valueAfterShove, type ShoveGame } from "./shoveGame";
import { standardAnswer, standardShove } from "./standardRanges";

/** An equilibrium among the standard ranges, which differ only in width. */
export interface RoughSolution {
  classCount: number;
  /** A hand from the middle of the shoving range. It stands for the range where only bystanders care. */
  typicalShove: number;
  /** By duel. */
  calls: RangeTally[];
  equitiesToCall: number[];
}

export interface Solution {
  shove: RangeTally;
  /** By duel: the caller's best answer is every class with more equity than this. */
  equitiesToCall: number[];
}

/** By the number of seats behind. A round costs more with each, and matters less as ranges narrow. */
const REFINING_ROUNDS = [0, 24, 4, 2, 1, 1, 1, 1, 1];
/** At first a class moves only for a gain of this much equity, since the callers have yet to answer. */
const FIRST_MARGIN = 0.005;

function answerStandardShove(game: ShoveGame, classCount: number): RoughSolution {
  const typicalShove = CLASSES_BY_SHOVE_VALUE[classCount >> 1];
  const calls = new Array<RangeTally>(game.duels.length);
  const equitiesToCall = game.duels.map(() => 0);
  for (let index = calls.length - 1; index >= 0; index--) {
    equitiesToCall[index] = equityToCall(game, calls, typicalShove, index);
    calls[index] = standardAnswer(classCount, equitiesToCall[index]);
  }
  return { classCount, typicalShove, calls, equitiesToCall };
}

/** A wider shove is called wider, so halving finds the width at which its weakest hand just beats a fold. */
export function solveRoughly(game: ShoveGame, ifFold: number): RoughSolution {
  let widestGood = game.isForced ? CLASS_COUNT : 1;
  let narrowestBad = CLASS_COUNT + 1;
  while (narrowestBad - widestGood > 1) {
    const classCount = (widestGood + narrowestBad) >> 1;
    const { calls } = answerStandardShove(game, classCount);
    const weakest = CLASSES_BY_SHOVE_VALUE[classCount - 1];
    if (valueAfterShove(game, calls, weakest, game.shover, 0) >= ifFold) widestGood = classCount;
    else narrowestBad = classCount;
  }
  return answerStandardShove(game, widestGood);
}

/** Moves a class's weight a step towards its better choice. */
function nudge(tally: RangeTally, handClass: number, gain: number, step: number): void {
  const weight = tally.weights[handClass];
  if (gain > 0 && weight < 1) setWeight(tally, handClass, Math.min(1, weight + step));
  else if (gain < 0 && weight > 0) setWeight(tally, handClass, Math.max(0, weight - step));
}

/** Frees every class from the standard order: each side steps towards its best answer, in ever smaller steps. */
export function refine(game: ShoveGame, ifFold: number, rough: RoughSolution): Solution {
  const shove = copyTally(standardShove(rough.classCount));
  const rounds = game.isForced ? 0 : REFINING_ROUNDS[game.duels.length];
  const calls = rounds > 1 ? rough.calls.map(copyTally) : rough.calls;
  const { shoverWins, callerWins } = game.duels[game.byStake[0]];
  const swing = shoverWins[game.shover] - callerWins[game.shover];
  for (let round = 0; round < rounds; round++) {
    const step = Math.min(1, 2 / (round + 1));
    const margin = (FIRST_MARGIN * swing) / (round + 1) ** 2;
    for (let index = 0; round > 0 && index < calls.length; index++) {
      const best = classesBeating(shove, rough.equitiesToCall[index]);
      for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
        if (best[handClass] !== calls[index].weights[handClass])
          nudge(calls[index], handClass, best[handClass] - 0.5, step);
      }
    }
    for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
      const gain = valueAfterShove(game, calls, handClass, game.shover, 0) - ifFold;
      if (gain > margin || gain < -margin) nudge(shove, handClass, gain, step);
    }
  }
  return { shove, equitiesToCall: rough.equitiesToCall };
}
