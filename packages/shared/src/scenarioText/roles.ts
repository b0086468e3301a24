import { POSITIONS } from "@trainer/engine/betting";

import { isAnswer, isKind, isPassive, type Token, type TokenOf } from "./tokens";

type PositionToken = TokenOf<"position">;

/** An action and the seat that the sentence gives it to, if any. */
export interface Deed {
  action: TokenOf<"action">;
  actor: PositionToken | undefined;
}

const ROLE_WORDS = [
  "position",
  "action",
  "fold",
  "hero",
  "villain",
  "versus",
  "defend",
  "and",
  "stop"
] as const;

/** The nearest word that bears on who does what, looking back (-1) or ahead (1). */
export function neighbour(tokens: Token[], from: Token, step: -1 | 1): Token | undefined {
  const index = tokens.indexOf(from);
  const side = step < 0 ? tokens.slice(0, index).reverse() : tokens.slice(index + 1);
  return side.find((token) => isKind(token, ...ROLE_WORDS));
}

/** Whether a verb answers the seat and action that come next, as in "calls the cutoff's shove" or "jam vs CO open". */
function answersNextSeat(tokens: Token[], verb: Token | undefined): boolean {
  if (!isKind(verb, "action")) return false;
  const next = neighbour(tokens, verb, 1);
  if (isKind(next, "versus")) return isKind(neighbour(tokens, next, 1), "position");
  return isAnswer(verb) && isKind(next, "position") && isKind(neighbour(tokens, next, 1), "action");
}

/** How strongly the words around a position say that it is the hero's. */
function heroScore(tokens: Token[], position: PositionToken): number {
  const before = neighbour(tokens, position, -1);
  const after = neighbour(tokens, position, 1);
  const beforeThat = before && neighbour(tokens, before, -1);
  // In "I shove from the button" and "I face an open from UTG" only the first action is the hero's.
  const followsOwnVerb =
    isKind(before, "action", "defend") && isKind(beforeThat, "hero") && !answersNextSeat(tokens, before);
  const clues: [boolean, number][] = [
    [isKind(before, "hero") || followsOwnVerb, 6],
    [isKind(before, "defend") || isKind(after, "defend"), 3],
    [isKind(after, "hero"), isKind(before, "action", "versus") ? 1 : 3],
    [isKind(after, "versus"), 2],
    [isKind(after, "action", "fold") && !answersNextSeat(tokens, after), -3],
    [isKind(before, "action") && !followsOwnVerb, -1],
    [isKind(before, "versus"), -3],
    [isKind(before, "villain"), -6]
  ];
  return clues.reduce((score, [holds, weight]) => score + (holds ? weight : 0), 0);
}

/** The hero's seat. There is none where every seat that was named is plainly someone else's. */
export function findHero(tokens: Token[]): PositionToken | undefined {
  const positions = tokens.filter((token) => isKind(token, "position"));
  const [best] = positions
    .map((token) => ({ token, score: heroScore(tokens, token), turn: POSITIONS.indexOf(token.position) }))
    .sort((first, second) => second.score - first.score || second.turn - first.turn);
  const othersActions = tokens.filter((token) => isKind(token, "action") && !isOwnAction(tokens, token));
  const isSpare = positions.length > othersActions.length && best?.score > -3;
  return best && (best.score >= 0 || isSpare) ? best.token : undefined;
}

/** "Blind versus blind" names no seat: the hero is the big blind once someone has acted. */
export function heroOfBlindBattle(tokens: Token[]): PositionToken | undefined {
  const battle = tokens.find((token) => isKind(token, "blindBattle"));
  const hasAction = tokens.some((token) => isKind(token, "action") && !isOwnAction(tokens, token));
  return battle && { ...battle, kind: "position", position: hasAction ? "BB" : "SB", vague: true };
}

/** A hero who is "first to act", and names no seat, has the first one. */
export function heroFirstToAct(tokens: Token[]): PositionToken | undefined {
  const first = tokens.find((token) => isKind(token, "firstToAct"));
  return first && { ...first, kind: "position", position: "UTG", vague: true };
}

/** "Should I shove?" and "call or fold?" ask about the hero's choice, and are no part of the line. */
export function isOwnAction(tokens: Token[], action: Token, hero?: PositionToken): boolean {
  const before = neighbour(tokens, action, -1);
  const after = neighbour(tokens, action, 1);
  if (isKind(action, "action") && action.count) return false;
  const isOthersVerb = isKind(after, "position") && after.position !== hero?.position && hero !== undefined;
  const followsHero = isKind(before, "hero") || (hero !== undefined && before === hero);
  return (
    (followsHero && (!isOthersVerb || answersNextSeat(tokens, action))) ||
    (isKind(before, "fold") && !isKind(after, "position")) ||
    isKind(after, "fold")
  );
}

/** The actions of the other seats, in the order told. The actor stands before its verb, or else after it. */
export function findDeeds(tokens: Token[], hero: PositionToken): Deed[] {
  const free = new Set(
    tokens.filter((token) => isKind(token, "position") && token.position !== hero.position)
  );
  const take = (token: Token | undefined): PositionToken | undefined =>
    isKind(token, "position") && free.delete(token) ? token : undefined;
  const isIdle = (token: Token | undefined): boolean =>
    !isKind(token && neighbour(tokens, token, 1), "action", "fold");

  return tokens.flatMap((action, index): Deed[] => {
    if (isKind(action, "fold")) take(neighbour(tokens, action, -1));
    if (!isKind(action, "action") || isOwnAction(tokens, action, hero)) return [];
    if (action.count) return Array.from({ length: action.count }, () => ({ action, actor: undefined }));
    const earlier = tokens.slice(0, index).reverse();
    const actor =
      take(neighbour(tokens, action, -1)) ??
      take(neighbour(tokens, action, 1)) ??
      take(earlier.find((token) => free.has(token)));

    // "UTG and LJ limp": seats listed with the actor share a limp or a call.
    const deeds = [{ action, actor }];
    for (let listed = actor; listed && isPassive(action);) {
      const link = neighbour(tokens, listed, -1);
      const other = link && isKind(link, "and", "stop") ? neighbour(tokens, link, -1) : undefined;
      listed = isIdle(other) ? take(other) : undefined;
      if (listed) deeds.unshift({ action, actor: listed });
    }
    return deeds;
  });
}
