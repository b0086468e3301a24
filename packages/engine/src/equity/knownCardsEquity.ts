import {
  cardOf,
  findImpossibleCard,
  hasKnownSuit,
  parseCard,
  rankOfText,
  seededRandom,
  SUITS,
  type CardText
} from "../cards";
import type { Sliced } from "../slices";
import { exactEquity } from "./exactEquity";
import { sampledEquity, startDeal, takeFreeCard, UNDEALT } from "./sampledEquity";

/** Within a percentage point nineteen times in twenty. */
const SAMPLES = 10_000;
/** Fixed, so that a hand shows the same figures every time it is replayed. */
const SEED = 1;

/** Equity for cards as a player remembers them: exact, or estimated over the suits that "Qx" could have been. */
export function* knownCardsEquity(
  hands: readonly (readonly CardText[])[],
  board: readonly CardText[]
): Sliced<{ equities: number[]; approximate: boolean }> {
  const texts = [...hands.flat(), ...board];
  if (texts.every(hasKnownSuit)) {
    const knownHands = hands.map((hand) => hand.map(parseCard));
    return { equities: yield* exactEquity(knownHands, board.map(parseCard)), approximate: false };
  }
  if (findImpossibleCard(texts) || hands.some((hand) => hand.length !== 2)) {
    throw new RangeError("Equity needs two cards a hand, all from one deck");
  }
  const random = seededRandom(SEED);
  const deal = startDeal(texts.map((text) => (hasKnownSuit(text) ? parseCard(text) : UNDEALT)));
  const forgotten = texts.flatMap((text, place) =>
    hasKnownSuit(text) ? [] : [{ place, club: cardOf(rankOfText(text), 0) }]
  );
  const chooseSuits = (): void => {
    deal.reset();
    for (const { place, club } of forgotten)
      deal.cards[place] = takeFreeCard(random, deal.taken, club, SUITS.length);
  };
  return {
    equities: yield* sampledEquity(hands.length, deal, chooseSuits, random, SAMPLES),
    approximate: true
  };
}
