import type { Figures } from "./figures";
import { isOwnAction, neighbour, type Deed } from "./roles";
import { isKind, type Token, type TokenOf } from "./tokens";

/** Unknown words, and pieces of a hand or a figure that made none. A lone "A" is the article that opens a sentence. */
export function strayWords(tokens: Token[], text: string): Token[] {
  return tokens.filter(
    (token) =>
      isKind(
        token,
        "unknown",
        "suit",
        "card",
        "pair",
        "suited",
        "offsuit",
        "left",
        "not",
        "bigBlinds",
        "times",
        "half"
      ) ||
      (isKind(token, "rank") && text.slice(token.start, token.end) !== "A")
  );
}

/** Seats that were named for nothing, and the hero's own actions, which a drill leaves to the player. */
export function idleWords(
  tokens: Token[],
  hero: TokenOf<"position">,
  deeds: Deed[],
  stacks: Figures["stacks"]
): Token[] {
  const isIdleSeat = (token: TokenOf<"position">): boolean =>
    token.position !== hero.position &&
    !stacks.has(token.position) &&
    !deeds.some(({ actor }) => actor?.position === token.position) &&
    !isKind(neighbour(tokens, token, 1), "fold") &&
    !isKind(neighbour(tokens, token, -1), "versus");
  return tokens.filter((token) =>
    isKind(token, "position")
      ? isIdleSeat(token)
      : isKind(token, "action") && isOwnAction(tokens, token, hero)
  );
}

/** The tokens as they were typed, with neighbours joined. */
export function spell(tokens: Token[], text: string): string[] {
  const spans: [start: number, end: number][] = [];
  for (const { start, end } of [...tokens].sort((first, second) => first.start - second.start)) {
    const last = spans.at(-1);
    if (last && text.slice(last[1], start).trim() === "") last[1] = end;
    else spans.push([start, end]);
  }
  return [...new Set(spans.map(([start, end]) => text.slice(start, end)))];
}
