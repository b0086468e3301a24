import type { Position } from "@trainer/engine/betting";

import type { Marker, Meaning, TokenOf } from "../tokens";

/**
 * One language's words. Each entry is a regular expression in lower case with no accents, in which a space also
 * stands for a hyphen or for nothing.
 */
export interface Lexicon {
  positions: Partial<Record<Position, string>>;
  vaguePositions: Partial<Record<Position, string>>;
  actions: Record<TokenOf<"action">["type"], string>;
  minimumRaise: string;
  stages: Partial<Record<TokenOf<"stage">["stage"], string>>;
  /** By number of seats. */
  tables: Record<number, string>;
  numbers: Record<number, string>;
  ranks: Record<string, string>;
  /** Plurals, which name a pocket pair. */
  pairs: Record<string, string>;
  suits: Record<string, string>;
  markers: Partial<Record<Marker, string>>;
}

export function wordsOf(lexicon: Lexicon): [pattern: string, meaning: Meaning][] {
  const each = <Key extends string>(words: Partial<Record<Key, string>>, meaningOf: (key: Key) => Meaning) =>
    (Object.entries(words) as [Key, string][]).map(([key, pattern]): [string, Meaning] => [
      pattern,
      meaningOf(key)
    ]);
  return [
    ...each(lexicon.positions, (position) => ({ kind: "position", position })),
    ...each(lexicon.vaguePositions, (position) => ({ kind: "position", position, vague: true })),
    ...each(lexicon.actions, (type) => ({ kind: "action", type })),
    [lexicon.minimumRaise, { kind: "action", type: "raise", minimum: true }],
    ...each(lexicon.stages, (stage) => ({ kind: "stage", stage })),
    ...each<string>(lexicon.tables, (seats) => ({ kind: "table", seats: Number(seats) })),
    ...each<string>(lexicon.numbers, (value) => ({ kind: "number", value: Number(value) })),
    ...each(lexicon.ranks, (rank) => ({ kind: "rank", rank })),
    ...each(lexicon.pairs, (rank) => ({ kind: "hand", hand: rank + rank })),
    ...each(lexicon.suits, (suit) => ({ kind: "suit", suit })),
    ...each(lexicon.markers, (kind) => ({ kind }))
  ];
}

/** Numbers from `first` upwards, in steps. */
export const counting = (first: number, step: number, words: string): Record<number, string> =>
  Object.fromEntries(words.split(/\s+/).map((word, index) => [first + index * step, word]));
