import { DECK_SIZE, RANKS, rankOf } from "../cards";
import { MAX_CARDS, MIN_CARDS, rankPatterns } from "./rankPatterns";
import { scoreFlush, scoreRanks } from "./strength";

// A rank key counts each rank in base 5, in two halves: twos to sevens in the low 14 bits, the rest above.
// The high half picks a row of the strength table and the low half a column, which leaves no gap and no clash.
const LOW_RANKS = 6;
const LOW_BITS = 14;
const LOW_MASK = (1 << LOW_BITS) - 1;
/** The ways to hold 5, 6 and 7 cards, suits aside. */
const PATTERN_COUNT = 6175 + 18395 + 49205;

/** Each card's share of a rank key. Keys add up, so the key of a partial hand can be kept and extended. */
export const RANK_KEYS: ArrayLike<number> = Int32Array.from({ length: DECK_SIZE }, (_, card) => {
  const rank = rankOf(card);
  return rank < LOW_RANKS ? 5 ** rank : (5 ** (rank - LOW_RANKS)) << LOW_BITS;
});

const rowStarts = new Int32Array(5 ** (RANKS.length - LOW_RANKS));
const columns = new Uint16Array(5 ** LOW_RANKS);
const rankStrengths = new Int32Array(PATTERN_COUNT);
const flushStrengths = new Int32Array(1 << RANKS.length);
let isBuilt = false;

function buildRankStrengths(): void {
  const lowsBySize = rankPatterns(0, LOW_RANKS);
  lowsBySize.flat().forEach((low, column) => (columns[low.digits] = column));
  let slot = 0;
  rankPatterns(LOW_RANKS, RANKS.length).forEach((highs, highSize) => {
    const fewestLows = Math.max(0, MIN_CARDS - highSize);
    for (const { digits, held, pairs, trips, quads } of highs) {
      rowStarts[digits] = slot - columns[lowsBySize[fewestLows][0].digits];
      for (let size = highSize + fewestLows; size <= MAX_CARDS; size++) {
        const lows = lowsBySize[size - highSize];
        for (let index = 0, count = lows.length; index < count; index++) {
          const low = lows[index];
          rankStrengths[slot++] = scoreRanks(
            held | low.held,
            pairs | low.pairs,
            trips | low.trips,
            quads | low.quads,
            size
          );
        }
      }
    }
  });
}

function buildTables(): void {
  buildRankStrengths();
  const sizes = new Uint8Array(flushStrengths.length);
  for (let ranks = 1; ranks < sizes.length; ranks++) {
    const size = (sizes[ranks] = sizes[ranks >> 1] + (ranks & 1));
    if (size >= MIN_CARDS && size <= MAX_CARDS) flushStrengths[ranks] = scoreFlush(ranks, size);
  }
  isBuilt = true;
}

/** The strength of 5 to 7 cards that hold no flush, from the sum of their `RANK_KEYS`. */
export function rankStrength(rankKey: number): number {
  if (!isBuilt) buildTables();
  return rankStrengths[rowStarts[rankKey >> LOW_BITS] + columns[rankKey & LOW_MASK]];
}

/** The strength of one suit's rank mask, or 0 under five cards. Within seven cards a flush is the best hand. */
export function flushStrength(suitedRanks: number): number {
  if (!isBuilt) buildTables();
  return flushStrengths[suitedRanks];
}
