import type { Position } from "@trainer/engine/betting";

import { neighbour, type Deed } from "./roles";
import { isKind, type Token, type TokenOf } from "./tokens";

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
    (deed.actor === before && before !== undefined && before.start > deed.action.start);
  const precedes = ({ action, actor }: Deed): boolean =>
    action === next || (actor === next && action === tokens[index + 2] && figure.value <= LARGEST_OPEN_BB);
  const deed = deeds.find(follows) ?? deeds.find(precedes);
  if (!deed || deed.action.type === "limp" || deed.action.type === "call") return undefined;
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

/** Gives each figure to a raise or a stack. */
export function placeFigures(tokens: Token[], hero: Position, deeds: Deed[]): Figures {
  const figures: Figures = { sizes: new Map(), stacks: new Map(), pair: undefined, unplaced: [] };
  const { sizes, stacks } = figures;
  const hasHand = tokens.some((token) => isKind(token, "hand"));

  tokens.forEach((figure, index) => {
    if (!isKind(figure, "amount", "number")) return;
    const deed = sizedDeed(tokens, figure, deeds);
    const isCalledStack = [tokens[index - 1], tokens[index + 1]].some((token) =>
      isKind(token, "stack", "effective")
    );
    const isStack = isKind(figure, "amount") ? figure.unit === "bigBlinds" : isCalledStack;
    const isPair =
      isKind(figure, "number") &&
      /^([2-9])\1$/.test(String(figure.value)) &&
      !isKind(tokens[index - 1], "to");
    const owner = ownerOf(tokens, figure, hero, deeds);

    if (isPair && !isStack && !hasHand && !figures.pair) figures.pair = String(figure.value);
    else if (deed && !sizes.has(deed)) sizes.set(deed, figure);
    else if (isStack && (stacks.get(owner) ?? figure.value) === figure.value) stacks.set(owner, figure.value);
    else figures.unplaced.push(figure);
  });

  // In "BB vs BTN open 20bb" the one depth is the spot's, and so the hero's too.
  const isHeading = !tokens.some((token) => isKind(token, "hero"));
  if (isHeading && stacks.size === 1 && !stacks.has("hero")) stacks.set("hero", [...stacks.values()][0]);
  return figures;
}
