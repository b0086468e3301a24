import { CLASS_COUNT, COMBO_COUNT, comboCount, type ClassWeights } from "../../cards";
import { matchupTable } from "../preflopEquity";

/** The hands that a rival can hold once two cards are gone. */
export const RIVAL_COMBOS = 1225;

/** A range and how each class fares against it. Changing one weight costs one pass over the classes. */
export interface RangeTally {
  weights: number[];
  /** By class: the range's combinations that it can meet, and those times its equity. */
  met: number[];
  won: number[];
  /** Of all 1,326 combinations. */
  share: number;
}

export const copyTally = ({ weights, met, won, share }: RangeTally): RangeTally => ({
  weights: weights.slice(),
  met: met.slice(),
  won: won.slice(),
  share
});

export function setWeight(tally: RangeTally, handClass: number, weight: number): void {
  const { weights, met, won } = tally;
  const change = weight - weights[handClass];
  if (change === 0) return;
  const { combos, potShares } = matchupTable();
  weights[handClass] = weight;
  tally.share += (change * comboCount(handClass)) / COMBO_COUNT;
  for (let hero = 0, cell = handClass; hero < CLASS_COUNT; hero++, cell += CLASS_COUNT) {
    met[hero] += change * combos[cell];
    won[hero] += change * potShares[cell];
  }
}

const zeros = (): number[] => new Array<number>(CLASS_COUNT).fill(0);

/** Tallies of an order's first 0, 1, 2… classes, kept for good and shared: copy one before changing it. */
export function prefixTallies(order: readonly number[]): (classCount: number) => RangeTally {
  const tallies: RangeTally[] = [];
  return (classCount) => {
    if (tallies.length === 0) tallies.push({ weights: zeros(), met: zeros(), won: zeros(), share: 0 });
    while (tallies.length <= classCount) {
      const next = copyTally(tallies[tallies.length - 1]);
      setWeight(next, order[tallies.length - 1], 1);
      tallies.push(next);
    }
    return tallies[classCount];
  };
}

/** The tally of any range, reached from that of a similar one. */
export function tallyFrom(similar: RangeTally, weights: ClassWeights): RangeTally {
  const tally = copyTally(similar);
  for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
    if (weights[handClass] !== similar.weights[handClass]) setWeight(tally, handClass, weights[handClass]);
  }
  return tally;
}

/** The classes with more than `needed` equity against a range. */
export function classesBeating({ met, won }: RangeTally, needed: number): number[] {
  const range = zeros();
  for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
    if (won[handClass] > needed * met[handClass]) range[handClass] = 1;
  }
  return range;
}
