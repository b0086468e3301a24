import type { Position } from "@trainer/engine/betting";
import type { HandSource, RecordOf } from "@trainer/shared/schemas";

import { foldForSearch } from "../../i18n/typedText";
import { noonOf } from "../calendarDate";

type Hand = RecordOf<"hand">;

/** An empty list or a null lets every hand through. Within a list, any one value will do. */
export interface HandFilters {
  sources: HandSource[];
  /** Days on this device's calendar, as YYYY-MM-DD, both included. */
  from: string | null;
  to: string | null;
  positions: Position[];
  /** Folded for search. */
  tags: string[];
  reviewed: boolean | null;
}

/** The filters that need the `allFilters` feature, switched off. */
export const NO_PAID_FILTERS = { positions: [], tags: [], reviewed: null };
export const NO_FILTERS: HandFilters = { sources: [], from: null, to: null, ...NO_PAID_FILTERS };

export function countFilters({ sources, from, to, positions, tags, reviewed }: HandFilters): number {
  return [sources.length, from ?? to, positions.length, tags.length, reviewed !== null].filter(Boolean)
    .length;
}

/** Moves one end of the date range, and the other end too where the two would cross. */
export function withDate(filters: HandFilters, end: "from" | "to", day: string): HandFilters {
  const moved = { ...filters, [end]: day };
  return moved.from && moved.to && moved.from > moved.to ? { ...moved, from: day, to: day } : moved;
}

const midnightOf = (day: string, hour: 0 | 24): string =>
  new Date(noonOf(day).setHours(hour, 0, 0, 0)).toISOString();

export function filterTest(filters: HandFilters): (hand: Hand) => boolean {
  const { sources, positions, tags, reviewed } = filters;
  const earliest = filters.from && midnightOf(filters.from, 0);
  const tooLate = filters.to && midnightOf(filters.to, 24);
  return (hand) =>
    (sources.length === 0 || sources.includes(hand.source)) &&
    (earliest === null || hand.playedAt >= earliest) &&
    (tooLate === null || hand.playedAt < tooLate) &&
    (positions.length === 0 || positions.includes(hand.heroPosition)) &&
    (reviewed === null || hand.reviewed === reviewed) &&
    (tags.length === 0 || hand.tags.some((tag) => tags.includes(foldForSearch(tag))));
}

const TAGS_OFFERED = 40;

/** The most used tags, once each however they were spelled. The search finds the rest. */
export function tagChoices(hands: readonly Hand[]): { value: string; label: string }[] {
  const uses = new Map<string, number>();
  for (const { tags } of hands) for (const tag of tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);

  const labels = new Map<string, string>();
  for (const [tag] of [...uses].sort(([, some], [, others]) => others - some)) {
    const folded = foldForSearch(tag);
    if (!labels.has(folded)) labels.set(folded, tag);
  }
  return [...labels].slice(0, TAGS_OFFERED).map(([value, label]) => ({ value, label }));
}
