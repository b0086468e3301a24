import { foldForSearch } from "../../i18n/typedText";

const SEPARATOR = /[,;，；、\n]/;
const isSameTag = (tag: string, other: string): boolean => foldForSearch(tag) === foldForSearch(other);

export const hasTag = (tags: string[], tag: string): boolean => tags.some((other) => isSameTag(tag, other));

/** Tags as typed between commas. Of those that a search could not tell apart, the first is kept. */
export function readTags(typed: string): string[] {
  const byFolded = new Map<string, string>();
  for (const piece of typed.split(SEPARATOR)) {
    const tag = piece.trim().replace(/^[#＃]\s*/, "");
    const folded = foldForSearch(tag);
    if (tag !== "" && !byFolded.has(folded)) byFolded.set(folded, tag);
  }
  return [...byFolded.values()];
}

export const writeTags = (tags: string[]): string => tags.join(", ");

export function toggleTag(typed: string, tag: string): string {
  const tags = readTags(typed);
  return writeTags(hasTag(tags, tag) ? tags.filter((other) => !isSameTag(tag, other)) : [...tags, tag]);
}

const RECENT_HANDS = 200;
const SUGGESTIONS = 8;

/** `hands` come latest first. */
export function recentTags(hands: readonly { tags: string[] }[]): string[] {
  const tags = hands.slice(0, RECENT_HANDS).flatMap((hand) => hand.tags);
  return readTags(writeTags(tags)).slice(0, SUGGESTIONS);
}
