import { classOf, DECK_SIZE, type Card, type ClassWeights, type RandomSource } from "../../cards";
import { comboPicker, comboRangeOf, startDeal, takeFreeCard, UNDEALT } from "../../equity";
import type { Sliced } from "../../slices";

/** Ranges that clash this often in one deal cannot all be right. */
const MAX_CLASHES = 2000;

/** Everyone's cards, dealt again and again around the hero's. */
export interface TableDeal {
  /** Two for each seat. */
  cards: Card[];
  /** By seat. */
  classes: number[];
  /** False if the ranges and the hero's cards rule each other out. */
  redeal: () => boolean;
  /** The cards that nobody was dealt. */
  stub: () => Card[];
}

interface DealQuestion {
  heroSeat: number;
  heroCards: Card[];
  /** By seat; null for any two cards. */
  ranges: (ClassWeights | null)[];
  folded: boolean[];
}

interface RangedSeat {
  seat: number;
  pick: ReturnType<typeof comboPicker>;
}

/**
 * Folded seats are dealt too: they throw away low cards, which leaves high ones for the other hands and the board.
 * A whole table rarely fits in one try, so each group of seats is dealt afresh around the cards that the rest still
 * hold (Gibbs sampling). The live seats form one group, since their narrow ranges could otherwise lock each other in.
 */
export function* prepareDeals(
  { heroSeat, heroCards, ranges, folded }: DealQuestion,
  random: RandomSource
): Sliced<TableDeal> {
  const cards = ranges.flatMap((_, seat) => (seat === heroSeat ? heroCards : [UNDEALT, UNDEALT]));
  const classes = ranges.map(() => classOf(heroCards[0], heroCards[1]));
  const { taken } = startDeal(cards);
  const unranged: number[] = [];
  const live: RangedSeat[] = [];
  const groups = [live];
  for (const [seat, range] of ranges.entries()) {
    if (range !== null) {
      const ranged = { seat, pick: comboPicker(comboRangeOf(range, heroCards), random) };
      if (folded[seat]) groups.push([ranged]);
      else live.push(ranged);
    } else if (seat !== heroSeat) unranged.push(seat);
    yield;
  }

  function give(seat: number, first: Card, second: Card): void {
    taken[(cards[2 * seat] = first)] = taken[(cards[2 * seat + 1] = second)] = 1;
    classes[seat] = classOf(first, second);
  }

  function takeBack(seat: number): void {
    if (cards[2 * seat] === UNDEALT) return;
    taken[cards[2 * seat]] = taken[cards[2 * seat + 1]] = 0;
    cards[2 * seat] = UNDEALT;
  }

  /** A clash starts the group again: redrawing only the later seat would favour the earlier one's range. */
  function dealGroup(group: RangedSeat[]): boolean {
    for (let clashes = 0; clashes < MAX_CLASHES; clashes++) {
      for (let place = 0; place < group.length; place++) takeBack(group[place].seat);
      let dealt = 0;
      for (; dealt < group.length; dealt++) {
        const combo = group[dealt].pick();
        if (combo === null) return false;
        if (taken[combo[0]] | taken[combo[1]]) break;
        give(group[dealt].seat, combo[0], combo[1]);
      }
      if (dealt === group.length) return true;
    }
    return false;
  }

  function redeal(): boolean {
    unranged.forEach(takeBack);
    if (!groups.every(dealGroup)) return false;
    unranged.forEach((seat) => give(seat, takeFreeCard(random, taken), takeFreeCard(random, taken)));
    return true;
  }

  function stub(): Card[] {
    const free: Card[] = [];
    for (let card = 0; card < DECK_SIZE; card++) if (taken[card] === 0) free.push(card);
    return free;
  }

  return { cards, classes, redeal, stub };
}
