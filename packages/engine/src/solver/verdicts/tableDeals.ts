import { classOf, type Card, type ClassWeights, type RandomSource } from "../../cards";
import { comboPicker, comboRangeOf, startDeal, takeFreeCard, type Deal } from "../../equity";
import type { Sliced } from "../../slices";

/** Ranges that clash this often in one deal cannot all be right. */
const MAX_CLASHES = 500;

/** Everyone's cards, dealt again and again around the hero's. */
export interface TableDeal extends Pick<Deal, "cards" | "taken"> {
  /** By seat. */
  classes: number[];
  /** False if the ranges and the hero's cards rule each other out. */
  redeal: () => boolean;
}

interface DealQuestion {
  heroSeat: number;
  heroCards: Card[];
  /** By seat; null for any two cards. */
  ranges: (ClassWeights | null)[];
  folded: boolean[];
}

/** Folded seats are dealt too: what they threw away is not there for the others to hold. */
export function* prepareDeals(
  { heroSeat, heroCards, ranges, folded }: DealQuestion,
  random: RandomSource
): Sliced<TableDeal> {
  const { taken, reset } = startDeal(heroCards);
  const cards = ranges.flatMap(() => heroCards);
  const classes = ranges.map(() => classOf(heroCards[0], heroCards[1]));
  const rivals = ranges.map((_, seat) => seat).filter((seat) => seat !== heroSeat);
  const unknown = rivals.filter((seat) => ranges[seat] === null);
  const known: { seat: number; pick: ReturnType<typeof comboPicker> }[] = [];
  for (const seat of rivals.sort((first, second) => Number(folded[first]) - Number(folded[second]))) {
    const range = ranges[seat];
    if (range !== null) known.push({ seat, pick: comboPicker(comboRangeOf(range, heroCards), random) });
    yield;
  }

  function give(seat: number, first: Card, second: Card): void {
    taken[(cards[2 * seat] = first)] = taken[(cards[2 * seat + 1] = second)] = 1;
    classes[seat] = classOf(first, second);
  }

  function redeal(): boolean {
    reset();
    for (let place = 0, clashes = 0; place < known.length;) {
      const { seat, pick } = known[place];
      const combo = pick();
      if (combo === null || clashes > MAX_CLASHES) return false;
      if ((taken[combo[0]] | taken[combo[1]]) === 0) {
        give(seat, combo[0], combo[1]);
        place++;
        continue;
      }
      clashes++;
      // Redrawing one seat favours those before it. That matters among narrow ranges, so they all start again.
      if (folded[seat]) continue;
      reset();
      place = 0;
    }
    for (let place = 0; place < unknown.length; place++) {
      give(unknown[place], takeFreeCard(random, taken), takeFreeCard(random, taken));
    }
    return true;
  }

  return { cards, taken, classes, redeal };
}
