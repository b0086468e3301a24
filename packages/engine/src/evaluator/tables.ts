import { DECK_SIZE, RANKS, rankOf, type Card } from "../cards";
import { MAX_CARDS, MIN_CARDS, rankPatterns } from "./rankPatterns";
import { indexMasks, MASK_COUNT, scoreFlush, scoreRanks } from "./strength";

// A rank key counts each rank in base 5, in two halves: twos to sevens in the low 14 bits, the rest above.
// The low half picks a row of the strength table and the high half a column, which leaves no gap and no clash.
const LOW_RANKS = 6;
export const LOW_BITS = 14;
export const LOW_MASK = (1 << LOW_BITS) - 1;
/** The ways to hold 5, 6 and 7 cards, suits aside. */
const PATTERN_COUNT = 6175 + 18395 + 49205;

export const perCard = (valueOf: (card: Card) => number): Int32Array =>
  Int32Array.from({ length: DECK_SIZE }, (_, card) => valueOf(card));

/** Each card's share of a rank key. Keys add up, so the key of a partial hand can be kept and extended. */
export const RANK_KEYS: ArrayLike<number> = perCard((card) => {
  const rank = rankOf(card);
  return rank < LOW_RANKS ? 5 ** rank : (5 ** (rank - LOW_RANKS)) << LOW_BITS;
});

export const rowStarts = new Int32Array(5 ** LOW_RANKS);
export const columns = new Uint16Array(5 ** (RANKS.length - LOW_RANKS));
export const rankStrengths = new Uint16Array(PATTERN_COUNT);
const flushStrengths = new Uint16Array(MASK_COUNT);
let isBuilt = false;

function buildRankStrengths(): void {
  const highsBySize = rankPatterns(LOW_RANKS, RANKS.length);
  highsBySize.flat().forEach((high, column) => (columns[high.digits] = column));
  let slot = 0;
  rankPatterns(0, LOW_RANKS).forEach((lows, lowSize) => {
    const fewestHighs = Math.max(0, MIN_CARDS - lowSize);
    for (const { digits, held, pairs, trips, quads } of lows) {
      rowStarts[digits] = slot - columns[highsBySize[fewestHighs][0].digits];
      for (let size = lowSize + fewestHighs; size <= MAX_CARDS; size++) {
        const highs = highsBySize[size - lowSize];
        for (let index = 0, count = highs.length; index < count; index++) {
          const high = highs[index];
          rankStrengths[slot++] = scoreRanks(
            held | high.held,
            pairs | high.pairs,
            trips | high.trips,
            quads | high.quads,
            size
          );
        }
      }
    }
  });
}

function buildTables(): void {
  const sizes = indexMasks();
  buildRankStrengths();
  for (let ranks = 0; ranks < MASK_COUNT; ranks++) {
    const size = sizes[ranks];
    if (size >= MIN_CARDS && size <= MAX_CARDS) flushStrengths[ranks] = scoreFlush(ranks, size);
  }
  isBuilt = true;
}

/** The strength of 5 to 7 cards that hold no flush, from the sum of their `RANK_KEYS`. */
export function rankStrength(rankKey: number): number {
  if (!isBuilt) buildTables();
  return rankStrengths[rowStarts[rankKey & LOW_MASK] + columns[rankKey >> LOW_BITS]];
}

/** The strength of one suit's rank mask, or 0 under five cards. Within seven cards a flush is the best hand. */
export function flushStrength(suitedRanks: number): number {
  if (!isBuilt) buildTables();
  return flushStrengths[suitedRanks];
}
