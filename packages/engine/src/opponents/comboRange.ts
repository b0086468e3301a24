import { BOARD_SIZES } from "../betting";
import { CLASS_COUNT, combosOf, randomUnit, type Card, type ClassWeights, type RandomSource } from "../cards";
import { startDeal, takeFreeCard } from "../equity";
import { boardEvaluator } from "../evaluator";
import type { Sliced } from "../slices";

const SAMPLES_PER_SLICE = 100;
const MAX_DRAWS = 20;

/** A range by pairs of cards, each with a weight from 0 to 1. */
export interface ComboRange {
  combos: [Card, Card][];
  weights: number[];
}

let combosByClass: [Card, Card][][] | undefined;

export function comboRangeOf(range: ClassWeights, knownCards: Card[]): ComboRange {
  combosByClass ??= Array.from({ length: CLASS_COUNT }, (_, index) => combosOf(index));
  const combos: [Card, Card][] = [];
  const weights: number[] = [];
  combosByClass.forEach((classCombos, index) => {
    if (range[index] === 0) return;
    for (const combo of classCombos) {
      if (knownCards.includes(combo[0]) || knownCards.includes(combo[1])) continue;
      combos.push(combo);
      weights.push(range[index]);
    }
  });
  return { combos, weights };
}

function handDealer(
  { combos, weights }: ComboRange,
  taken: Uint8Array,
  random: RandomSource
): () => [Card, Card] {
  let total = 0;
  const totals = weights.map((weight) => (total += weight));
  return () => {
    for (let draw = 0; draw < MAX_DRAWS && total > 0; draw++) {
      const target = randomUnit(random) * total;
      let low = 0;
      for (let step = 1024; step > 0; step >>= 1)
        if (low + step < totals.length && totals[low + step - 1] <= target) low += step;
      const combo = combos[low];
      if (taken[combo[0]] | taken[combo[1]]) continue;
      taken[combo[0]] = taken[combo[1]] = 1;
      return combo;
    }
    return [takeFreeCard(random, taken), takeFreeCard(random, taken)];
  };
}

/** Estimates a hand's share of the pot against one rival for each range. */
export function* equityAgainstCombos(
  hand: Card[],
  ranges: ComboRange[],
  board: Card[],
  random: RandomSource,
  samples: number
): Sliced<number> {
  const { taken, reset } = startDeal([...hand, ...board]);
  const dealers = ranges.map((range) => handDealer(range, taken, random));
  const fullBoard = board.slice();
  let won = 0;
  for (let sample = 1; sample <= samples; sample++) {
    reset();
    const rivalHands = dealers.map((deal) => deal());
    for (let place = board.length; place < BOARD_SIZES.river; place++)
      fullBoard[place] = takeFreeCard(random, taken);
    const strengthOf = boardEvaluator(fullBoard);
    const own = strengthOf(hand[0], hand[1]);
    let winners = 1;
    for (const rival of rivalHands) {
      const strength = strengthOf(rival[0], rival[1]);
      if (strength >= own) winners += strength > own ? Infinity : 1;
    }
    won += 1 / winners;
    if (sample % SAMPLES_PER_SLICE === 0) yield;
  }
  return won / samples;
}
