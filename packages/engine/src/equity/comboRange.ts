import { CLASS_COUNT, combosOf, randomUnit, type Card, type ClassWeights, type RandomSource } from "../cards";
import { startDeal } from "./sampledEquity";

type Combo = [Card, Card];

/** A range by pairs of cards, each with a weight from 0 to 1. */
export interface ComboRange {
  combos: Combo[];
  weights: number[];
}

let combosByClass: Combo[][] | undefined;

/** The combinations of a range that the known cards leave possible. */
export function comboRangeOf(range: ClassWeights, knownCards: readonly Card[]): ComboRange {
  combosByClass ??= Array.from({ length: CLASS_COUNT }, (_, index) => combosOf(index));
  const { taken } = startDeal([...knownCards]);
  const combos: Combo[] = [];
  const weights: number[] = [];
  for (let index = 0; index < CLASS_COUNT; index++) {
    if (!(range[index] > 0)) continue;
    for (const combo of combosByClass[index]) {
      if (taken[combo[0]] | taken[combo[1]]) continue;
      combos.push(combo);
      weights.push(range[index]);
    }
  }
  return { combos, weights };
}

/** Draws combinations by their weights; null where none has any. */
export function comboPicker({ combos, weights }: ComboRange, random: RandomSource): () => Combo | null {
  let total = 0;
  const runningTotals = weights.map((weight) => (total += weight));
  return () => {
    const target = randomUnit(random) * total;
    let low = 0;
    for (let high = combos.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (runningTotals[middle] > target) high = middle;
      else low = middle + 1;
    }
    return total > 0 ? combos[low] : null;
  };
}
