import { writtenHand } from "../support/writtenHand";

type WrittenHand = Parameters<typeof writtenHand>[0];

/** A hand at 50/100 with a big-blind ante. Unless stated, the table is all that is left and three are paid. */
export function tournamentHand(hand: WrittenHand, payouts = [500, 300, 200], otherStacks: number[] = []) {
  const playersLeft = hand.stacks.length + otherStacks.length;
  return writtenHand({
    ante: 100,
    anteType: "bigBlind",
    tournament: { stage: null, playersLeft, payouts, averageStack: null, otherStacks },
    ...hand
  });
}

/** The `hands` and `heroSeat` of a written hand in which only the hero's cards are known. */
export const heroAt = (heroSeat: number, cards: string) => ({
  heroSeat,
  hands: [...new Array<null>(heroSeat).fill(null), cards]
});
