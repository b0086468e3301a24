import type { Card, ClassWeights, RandomSource } from "../cards";
import type { Sliced } from "../slices";
import { comboPicker, comboRangeOf, type ComboRange } from "./comboRange";
import { sampledEquity, startDeal, takeFreeCard, UNDEALT } from "./sampledEquity";

/** After this many clashes the ranges are taken to be at odds with each other, and a clashing seat gets any cards. */
const MAX_REDEALS = 50;

/**
 * Estimates a hand's share of the pot against one opponent per range, with card removal. An opponent whose range
 * cannot be dealt holds any two cards.
 */
export function* equityAgainstCombos(
  hand: readonly Card[],
  ranges: readonly ComboRange[],
  board: readonly Card[],
  random: RandomSource,
  samples: number
): Sliced<number> {
  const deal = startDeal([...hand, ...ranges.flatMap(() => [UNDEALT, UNDEALT]), ...board]);
  const { cards, taken } = deal;
  const pickers = ranges.map((range) => comboPicker(range, random));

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

/** The same, for ranges of the 169 classes. */
export function equityAgainstRanges(
  hand: readonly Card[],
  ranges: readonly ClassWeights[],
  board: readonly Card[],
  random: RandomSource,
  samples: number
): Sliced<number> {
  const comboRanges = ranges.map((range) => comboRangeOf(range, [...hand, ...board]));
  return equityAgainstCombos(hand, comboRanges, board, random, samples);
}
