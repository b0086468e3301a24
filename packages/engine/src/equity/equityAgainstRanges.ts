import { CLASS_COUNT, combosOf, randomUnit, type Card, type ClassWeights, type RandomSource } from "../cards";
import type { Sliced } from "../slices";
import { sampledEquity, startDeal, takeFreeCard, UNDEALT } from "./sampledEquity";

/** After this many clashes the ranges are taken to be at odds with each other, and a clashing seat gets any cards. */
const MAX_REDEALS = 50;

type Combo = [Card, Card];

let combosByClass: Combo[][] | undefined;

/** Draws from a range's combinations that the known cards leave possible; null when they leave none. */
export function comboPicker(
  range: ClassWeights,
  known: Uint8Array,
  random: RandomSource
): () => Combo | null {
  combosByClass ??= Array.from({ length: CLASS_COUNT }, (_, index) => combosOf(index));
  const combos: Combo[] = [];
  const runningTotals: number[] = [];
  let total = 0;
  for (let index = 0; index < CLASS_COUNT; index++) {
    const weight = range[index];
    if (!(weight > 0)) continue;
    for (const combo of combosByClass[index]) {
      if (known[combo[0]] | known[combo[1]]) continue;
      combos.push(combo);
      runningTotals.push((total += weight));
    }
  }
  return () => {
    const target = randomUnit(random) * total;
    let low = 0;
    for (let high = combos.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (runningTotals[middle] > target) high = middle;
      else low = middle + 1;
    }
    return combos[low] ?? null;
  };
}

/**
 * Estimates a hand's share of the pot against one opponent per range, with card removal. An opponent whose range
 * cannot be dealt holds any two cards.
 */
export function* equityAgainstRanges(
  hand: readonly Card[],
  ranges: readonly ClassWeights[],
  board: readonly Card[],
  random: RandomSource,
  samples: number
): Sliced<number> {
  const deal = startDeal([...hand, ...ranges.flatMap(() => [UNDEALT, UNDEALT]), ...board]);
  const { cards, taken } = deal;
  const pickers = ranges.map((range) => comboPicker(range, taken, random));

  // A clash starts the whole deal again: redrawing only the later seat would favour the earlier one's range.
  function dealOpponents(): void {
    deal.reset();
    for (let opponent = 0, redeals = 0; opponent < pickers.length;) {
      const combo = pickers[opponent]();
      const fits = combo !== null && (taken[combo[0]] | taken[combo[1]]) === 0;
      if (combo !== null && !fits && redeals++ < MAX_REDEALS) {
        deal.reset();
        opponent = 0;
        continue;
      }
      const place = 2 * ++opponent;
      taken[(cards[place] = fits ? combo[0] : takeFreeCard(random, taken))] = 1;
      taken[(cards[place + 1] = fits ? combo[1] : takeFreeCard(random, taken))] = 1;
    }
  }

  yield;
  return (yield* sampledEquity(ranges.length + 1, deal, dealOpponents, random, samples))[0];
}
