import { POSITIONS, type Position } from "@trainer/engine/betting";
import type { LineAction } from "@trainer/engine/scenarios";

import type { Figures } from "./figures";
import type { Deed } from "./roles";
import { isAnswer, isKind } from "./tokens";

/** "CO calls UTG's open" tells the answer first. Any other order is kept, for the validator to judge. */
export function inOrderOfPlay(deeds: Deed[]): Deed[] {
  const opening = deeds.find(({ action }) => !isAnswer(action));
  if (opening === undefined || opening === deeds[0]) return deeds;
  const [opener, first] = [opening.actor, deeds[0].actor];
  const actsEarlier =
    opener && first && POSITIONS.indexOf(opener.position) < POSITIONS.indexOf(first.position);
  const isToldBackwards = opening.action.type === "open" || actsEarlier;
  return isToldBackwards ? [opening, ...deeds.filter((deed) => deed !== opening)] : deeds;
}

/** Names each action by what came before it, and turns multiples into big blinds. */
export function readLine(deeds: Deed[], positions: Position[], sizes: Figures["sizes"]): LineAction[] {
  let bet: number | null = 1;
  let increment = 1;
  let isRaised = false;

  return deeds.map((deed, index): LineAction => {
    const { type: told, minimum } = deed.action;
    const position = positions[index];
    if (told === "limp" || told === "call") return { position, type: isRaised ? told : "limp", sizeBb: null };

    const type = told !== "raise" ? told : isRaised ? "threeBet" : "open";
    const figure = sizes.get(deed);
    const isMultiple = isKind(figure, "amount") && figure.unit === "times";
    let sizeBb = figure?.value ?? null;
    if (figure && isMultiple) sizeBb = bet === null ? null : Math.round(figure.value * bet * 100) / 100;
    else if (minimum && !figure && bet !== null) sizeBb = bet + increment;

    if (sizeBb !== null && bet !== null) increment = sizeBb - bet;
    bet = sizeBb;
    isRaised = true;
    return { position, type, sizeBb };
  });
}
