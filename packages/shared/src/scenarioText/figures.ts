import type { Position } from "@trainer/engine/betting";

import { isImplied } from "./impliedWords";
import { isOthersHand } from "./heroHand";
import { neighbour, type Deed } from "./roles";
import { isKind, isPassive, type Token, type TokenOf } from "./tokens";

type Figure = TokenOf<"amount" | "number">;

/** Past this, a figure after "opens" is the stack, unless the sentence says "opens to". */
const LARGEST_OPEN_BB = 6;

export interface Figures {
  sizes: Map<Deed, Figure>;
  stacks: Map<Position | "hero" | "villains", number>;
  /** A bare 77 is a pocket pair. */
  pair: string | undefined;
  unplaced: Token[];
}

function sizedDeed(tokens: Token[], figure: Figure, deeds: Deed[]): Deed | undefined {
  const index = tokens.indexOf(figure);
  const [word, next] = [tokens[index - 1], tokens[index + 1]];
  if (isKind(word, "with", "stack", "effective") || isKind(next, "stack", "effective")) return undefined;
  const before = neighbour(tokens, figure, -1);
  const follows = (deed: Deed): boolean =>
    before === deed.action ||
    (deed.actor === before && before !== undefined && before.end >= deed.action.end);
  const precedes = ({ action, actor }: Deed): boolean =>
    action === next || (actor === next && action === tokens[index + 2] && figure.value <= LARGEST_OPEN_BB);
  const deed = deeds.find(follows) ?? deeds.find(precedes);
  if (!deed || isPassive(deed.action)) return undefined;
  const isStated = isKind(word, "to") || (isKind(figure, "amount") && figure.unit === "times");
  const isOpen = deed === deeds[0] && (deed.action.type === "open" || deed.action.type === "raise");
  return isOpen && !isStated && figure.value > LARGEST_OPEN_BB ? undefined : deed;
}

function ownerOf(
  tokens: Token[],
  figure: Figure,
  hero: Position,
  deeds: Deed[]
): Position | "hero" | "villains" {
  const index = tokens.indexOf(figure);
  const [before, after] = [neighbour(tokens, figure, -1), neighbour(tokens, figure, 1)];
  const isDescribing = isKind(tokens[index + 1], "position") && !isKind(before, "position", "hero");
  const subject = isDescribing ? after : (deeds.find(({ action }) => action === before)?.actor ?? before);
  if (isKind(subject, "villain")) return "villains";
  const isEffective = [tokens[index - 1], tokens[index + 1]].some((token) => isKind(token, "effective"));
  return isKind(subject, "position") && subject.position !== hero && !isEffective ? subject.position : "hero";
}

/** A bare number is a stack beside a word that says so, or after "with" unless it could be two ranks, as 76 could. */
function isStackFigure(figure: Figure, before: Token | undefined, after: Token | undefined): boolean {
  if (isKind(figure, "amount")) return figure.unit === "bigBlinds";
  if (isKind(before, "stack", "effective") || isKind(after, "stack", "effective")) return true;
  const [, high, low] = /^(10|[2-9])([2-9]|10)$/.exec(String(figure.value)) ?? [];
  return (
    isKind(before, "with") && !isKind(after, "unknown", "left", "players") && !(Number(high) >= Number(low))
  );
}

/** In "BB vs BTN open 20bb" or "BB vs SB shove 10bb" the one depth is the spot's, and so the hero's too. */
function depthOfSpot(tokens: Token[], { sizes, stacks }: Figures): number | undefined {
  const shoves = [...sizes].filter(([{ action }]) => action.type === "shove").map(([, { value }]) => value);
  const depths = [...stacks.values(), ...shoves];
  const isHeading =
    !tokens.some((token) => isKind(token, "hero") && !isImplied(token)) ||
    tokens.some(
      (token, index) =>
        isKind(token, "position") &&
        isKind(tokens[index + 1], "versus") &&
        isKind(tokens[index + 2], "position") &&
        isKind(tokens[index + 3], "amount")
    );
  return isHeading && depths.length === 1 ? depths[0] : undefined;
}

/** Gives each figure to a raise or a stack. */
export function placeFigures(tokens: Token[], hero: Position, deeds: Deed[]): Figures {
  const figures: Figures = { sizes: new Map(), stacks: new Map(), pair: undefined, unplaced: [] };
  const { sizes, stacks } = figures;
  const hasHand = tokens.some((token) => isKind(token, "hand"));

  tokens.forEach((figure, index) => {
    if (!isKind(figure, "amount", "number")) return;
    const deed = sizedDeed(tokens, figure, deeds);
    const isStack = isStackFigure(figure, tokens[index - 1], tokens[index + 1]);
    const isPair =
      isKind(figure, "number") &&
      /^([2-9])\1$/.test(String(figure.value)) &&
      !isKind(tokens[index - 1], "to");
    const owner = ownerOf(tokens, figure, hero, deeds);

    if (isPair && !isStack && !hasHand && !figures.pair && !isOthersHand(tokens, figure, hero))
      figures.pair = String(figure.value);
    else if (deed && !sizes.has(deed)) sizes.set(deed, figure);
    else if (isStack && (stacks.get(owner) ?? figure.value) === figure.value) stacks.set(owner, figure.value);
    else figures.unplaced.push(figure);
  });

  const depth = stacks.get("hero") ?? depthOfSpot(tokens, figures);
  if (depth !== undefined) stacks.set("hero", depth);
  return figures;
}
