export const MIN_CARDS = 5;
export const MAX_CARDS = 7;

/** One way to hold cards of some ranks, suits aside. The masks mark ranks held at least 1, 2, 3 and 4 times. */
export interface RankPattern {
  /** How many of each rank, as the digits of a number in base 5. */
  digits: number;
  held: number;
  pairs: number;
  trips: number;
  quads: number;
}

/** Every pattern over the ranks from `firstRank` up to `endRank`, grouped by its number of cards. */
export function rankPatterns(firstRank: number, endRank: number): RankPattern[][] {
  const bySize = Array.from({ length: MAX_CARDS + 1 }, (): RankPattern[] => []);
  bySize[0].push({ digits: 0, held: 0, pairs: 0, trips: 0, quads: 0 });
  for (let rank = firstRank; rank < endRank; rank++) {
    const bit = 1 << rank;
    const digit = 5 ** (rank - firstRank);
    for (let size = 0; size < MAX_CARDS; size++) {
      for (const { digits, held, pairs, trips, quads } of bySize[size]) {
        if (quads & bit) continue;
        bySize[size + 1].push({
          digits: digits + digit,
          held: held | bit,
          pairs: pairs | (held & bit),
          trips: trips | (pairs & bit),
          quads: quads | (trips & bit)
        });
      }
    }
  }
  return bySize;
}
