import { isKind, type Meaning, type Token } from "./tokens";

/** "Shoving from the button" and "pagar un push" leave out who acts. */
const SUBJECTLESS_VERB = /(ing|ar|ir)$/i;

const implied = (meaning: Meaning, at: number): Token => ({ ...meaning, start: at, end: at });

export const isImplied = ({ start, end }: Token): boolean => start === end;

/** Adds the words that players leave out: the "I" before an opening verb, and the "raises" of "UTG 2x". */
export function withImpliedWords(tokens: Token[], text: string): Token[] {
  const namesHero = tokens.some((token) => isKind(token, "hero"));
  return tokens.flatMap((token, index) => {
    const isOwnVerb =
      index === 0 &&
      !namesHero &&
      isKind(token, "action") &&
      SUBJECTLESS_VERB.test(text.slice(token.start, token.end));
    if (isOwnVerb) return [implied({ kind: "hero" }, token.start), token];
    const isBareSize =
      isKind(token, "amount") &&
      token.unit === "times" &&
      isKind(tokens[index - 1], "position") &&
      !isKind(tokens[index - 2], "action") &&
      !isKind(tokens[index + 1], "action");
    return isBareSize ? [implied({ kind: "action", type: "raise" }, token.start), token] : [token];
  });
}
