import { RANKS } from "../cards";

// A strength is a number with three digits, so that a plain comparison orders hands: the category, the top rank,
// and a tie-break under 500. It fits 16 bits, which keeps the lookup table small enough for the processor's cache.
const RANK_COUNT = RANKS.length;
const TIE_BREAKS = 500;
const CATEGORY_STEP = RANK_COUNT * TIE_BREAKS;
const ACE = RANK_COUNT - 1;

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
  HAND_CATEGORIES.map((_, index) => index * CATEGORY_STEP);

// A rank mask has bit 0 for a two and bit 12 for an ace.
export const MASK_COUNT = 1 << RANK_COUNT;
const topRanks = new Uint8Array(MASK_COUNT);
/** A mask's place among the masks with as many ranks, weakest first. */
const kickerOrders = new Uint16Array(MASK_COUNT);

/** Must run before anything is scored. Gives the number of ranks in each mask. */
export function indexMasks(): Uint8Array {
  const sizes = new Uint8Array(MASK_COUNT);
  const seenOfSize = new Uint16Array(RANK_COUNT + 1);
  for (let mask = 1; mask < MASK_COUNT; mask++) {
    const size = (sizes[mask] = sizes[mask >> 1] + (mask & 1));
    kickerOrders[mask] = seenOfSize[size]++;
    if (mask > 1) topRanks[mask] = topRanks[mask >> 1] + 1;
  }
  return sizes;
}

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

function scoreUnpaired(category: number, ranks: number, cardCount: number): number {
  const top = topRanks[ranks];
  return category + top * TIE_BREAKS + kickerOrders[playingKickers(ranks ^ (1 << top), cardCount)];
}

/** The strength of 5 to 7 cards of one suit. */
export function scoreFlush(ranks: number, cardCount: number): number {
  const tops = straightTops(ranks);
  if (tops === 0) return scoreUnpaired(FLUSH, ranks, cardCount);
  return (tops >> ACE ? ROYAL_FLUSH : STRAIGHT_FLUSH) + topRanks[tops] * TIE_BREAKS;
}

/** The strength of 5 to 7 cards with no flush, from masks of the ranks held at least once, twice, and so on. */
export function scoreRanks(
  held: number,
  pairs: number,
  trips: number,
  quads: number,
  cardCount: number
): number {
  if (quads) return QUADS + topRanks[quads] * TIE_BREAKS + topRanks[held ^ quads];
  const top = topRanks[trips || pairs];
  const otherPairs = pairs & ~(1 << top);
  if (trips && otherPairs) return FULL_HOUSE + top * TIE_BREAKS + topRanks[otherPairs];
  const tops = straightTops(held);
  if (tops) return STRAIGHT + topRanks[tops] * TIE_BREAKS;
  if (!pairs) return scoreUnpaired(HIGH_CARD, held, cardCount);
  const rest = held ^ (1 << top);
  if (!otherPairs)
    return (trips ? TRIPS : PAIR) + top * TIE_BREAKS + kickerOrders[playingKickers(rest, cardCount)];
  const second = topRanks[otherPairs];
  return TWO_PAIR + top * TIE_BREAKS + second * RANK_COUNT + topRanks[rest ^ (1 << second)];
}

export const categoryOf = (strength: number): HandCategory => HAND_CATEGORIES[(strength / CATEGORY_STEP) | 0];

export function describeStrength(strength: number): MadeHand {
  const category = categoryOf(strength);
  const tieBreak = strength % TIE_BREAKS;
  const ranks = [Math.floor(strength / TIE_BREAKS) % RANK_COUNT];
  if (category === "twoPair") ranks.push(Math.floor(tieBreak / RANK_COUNT));
  if (category === "fullHouse") ranks.push(tieBreak);
  return { category, ranks };
}
