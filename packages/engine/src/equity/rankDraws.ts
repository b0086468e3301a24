import { cardOf, RANKS, rankOf, type Card } from "../cards";
import { RANK_KEYS } from "../evaluator";

/** Draws that differ only in suits, counted together. */
export interface RankDraws {
  rankKeys: number[];
  /** How many real draws each key stands for. */
  ways: number[];
}

/** Every way to draw `count` of these cards, by ranks alone. */
export function rankDraws(cards: readonly Card[], count: number): RankDraws {
  const copies = RANKS.map(() => 0);
  for (const card of cards) copies[rankOf(card)]++;
  const keyOfRank = RANKS.map((_, rank) => RANK_KEYS[cardOf(rank, 0)]);
  const rankKeys: number[] = [];
  const ways: number[] = [];

  function extend(rankLimit: number, missing: number, rankKey: number, waysSoFar: number): void {
    for (let rank = 0; rank < rankLimit; rank++) {
      const available = copies[rank];
      for (
        let taken = 1, key = rankKey, choices = waysSoFar;
        taken <= available && taken <= missing;
        taken++
      ) {
        key += keyOfRank[rank];
        choices = (choices * (available - taken + 1)) / taken;
        if (taken < missing) {
          extend(rank, missing - taken, key, choices);
        } else {
          rankKeys.push(key);
          ways.push(choices);
        }
      }
    }
  }

  if (count === 0) return { rankKeys: [0], ways: [1] };
  extend(RANKS.length, count, 0, 1);
  return { rankKeys, ways };
}

/** The rank key and rank mask of every choice of `count` cards of one suit. */
export function suitedDraws(cards: readonly Card[], count: number): { rankKey: number; ranks: number }[] {
  const draws: { rankKey: number; ranks: number }[] = [];

  function extend(end: number, missing: number, rankKey: number, ranks: number): void {
    if (missing === 0) {
      draws.push({ rankKey, ranks });
      return;
    }
    for (let index = missing - 1; index < end; index++) {
      const card = cards[index];
      extend(index, missing - 1, rankKey + RANK_KEYS[card], ranks | (1 << rankOf(card)));
    }
  }

  extend(cards.length, count, 0, 0);
  return draws;
}
