// A strength packs three fields, so that a plain comparison orders hands: the category, a mask of the ranks
// that make it, and a mask of the kickers. A rank mask has bit 0 for a two and bit 12 for an ace.
const CATEGORY_SHIFT = 26;
const MAIN_SHIFT = 13;
const ALL_RANKS = 0x1fff;
const ACE = 12;

export const HAND_CATEGORIES = [
  "highCard",
  "pair",
  "twoPair",
  "trips",
  "straight",
  "flush",
  "fullHouse",
  "quads",
  "straightFlush",
  "royalFlush"
] as const;
export type HandCategory = (typeof HAND_CATEGORIES)[number];

export interface MadeHand {
  category: HandCategory;
  /** The ranks that name it, most important first: kings full of fours is [11, 2]. */
  ranks: number[];
}

const [HIGH_CARD, PAIR, TWO_PAIR, TRIPS, STRAIGHT, FLUSH, FULL_HOUSE, QUADS, STRAIGHT_FLUSH, ROYAL_FLUSH] =
  HAND_CATEGORIES.map((_, index) => index << CATEGORY_SHIFT);

const highestRank = (ranks: number): number => 31 - Math.clz32(ranks);
const highestBit = (ranks: number): number => 1 << highestRank(ranks);

/** The top card of every straight among these ranks, the ace also playing low. */
function straightTops(ranks: number): number {
  const run = (ranks << 1) | (ranks >> ACE);
  return (run & (run << 1) & (run << 2) & (run << 3) & (run << 4)) >> 1;
}

/** Of `cardCount` cards only five play, so the lowest kickers go. */
function playingKickers(kickers: number, cardCount: number): number {
  if (cardCount > 5) kickers &= kickers - 1;
  return cardCount > 6 ? kickers & (kickers - 1) : kickers;
}

/** The strength of 5 to 7 cards of one suit. */
export function scoreFlush(ranks: number, cardCount: number): number {
  const tops = straightTops(ranks);
  if (tops === 0) return FLUSH | playingKickers(ranks, cardCount);
  return (tops >> ACE ? ROYAL_FLUSH : STRAIGHT_FLUSH) | (highestBit(tops) << MAIN_SHIFT);
}

/** The strength of 5 to 7 cards with no flush, from masks of the ranks held at least once, twice, and so on. */
export function scoreRanks(
  held: number,
  pairs: number,
  trips: number,
  quads: number,
  cardCount: number
): number {
  if (quads) return QUADS | (quads << MAIN_SHIFT) | highestBit(held ^ quads);
  const pairsAboveLowest = pairs & (pairs - 1);
  if (trips && pairsAboveLowest) {
    const topTrips = highestBit(trips);
    return FULL_HOUSE | (topTrips << MAIN_SHIFT) | highestBit(pairs ^ topTrips);
  }
  const tops = straightTops(held);
  if (tops) return STRAIGHT | (highestBit(tops) << MAIN_SHIFT);
  const hasThreePairs = pairsAboveLowest & (pairsAboveLowest - 1);
  if (hasThreePairs) return TWO_PAIR | (pairsAboveLowest << MAIN_SHIFT) | highestBit(held ^ pairsAboveLowest);
  const category = trips ? TRIPS : pairsAboveLowest ? TWO_PAIR : pairs ? PAIR : HIGH_CARD;
  return category | (pairs << MAIN_SHIFT) | playingKickers(held ^ pairs, cardCount);
}

export const categoryOf = (strength: number): HandCategory => HAND_CATEGORIES[strength >> CATEGORY_SHIFT];

export function describeStrength(strength: number): MadeHand {
  const category = categoryOf(strength);
  const main = (strength >> MAIN_SHIFT) & ALL_RANKS;
  const kickers = strength & ALL_RANKS;
  const ranks = [highestRank(main || kickers)];
  if (category === "twoPair") ranks.push(highestRank(main & -main));
  if (category === "fullHouse") ranks.push(highestRank(kickers));
  return { category, ranks };
}
