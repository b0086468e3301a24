import type { HandLog } from "./handLog";
import { bettingAfter, tryAction } from "./loggedActions";
import { potOdds, type PotOdds } from "./potOdds";
import type { Street } from "./vocabulary";

export interface HeroDecision extends PotOdds {
  actionIndex: number;
  street: Street;
}

/** The price that the hero faced before each of their actions, as far as the log is legal. */
export function heroDecisions(log: HandLog): HeroDecision[] {
  const state = bettingAfter(log, 0);
  const decisions: HeroDecision[] = [];
  for (const [actionIndex, action] of log.actions.entries()) {
    const odds = state.toAct === log.heroSeat ? potOdds(state) : null;
    if (tryAction(state, action) !== null) break;
    if (odds) decisions.push({ actionIndex, street: action.street, ...odds });
  }
  return decisions;
}
