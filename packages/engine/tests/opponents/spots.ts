import { bettingAfter } from "../../src/betting";
import { classIndex, rangeShare, seededRandom } from "../../src/cards";
import { chooseMove, preflopPolicyAt, readTable } from "../../src/opponents";
import { cardsOf } from "../cards/cardsOf";
import { writtenHand } from "../support/writtenHand";

/** A hand with a big-blind ante, in which seat 0 is the button and stacks are in big blinds of 100. */
export const handWith = (stacksBb, actions = "", rest = {}) =>
  writtenHand({
    stacks: stacksBb.map((depth) => 100 * depth),
    ante: 100,
    anteType: "bigBlind",
    actions,
    ...rest
  });

export const nineAt = (depth) => new Array(9).fill(depth);
export const folds = (count) => new Array(count).fill("fold").join(", ");

export function policyNext(log, style = "solid") {
  const actionCount = log.actions.length;
  return preflopPolicyAt(log, () => style)(actionCount, bettingAfter(log, actionCount).toAct);
}

export const playedShare = (policy) => 1 - rangeShare(policy.fold);

export const usualAction = (policy, name) =>
  ["fold", "call", "raise", "shove"].find((action) => policy[action][classIndex(name)] > 0.5);

/** How often the seat to act makes each kind of move with these cards. */
export function moveShares(log, cards, style = "solid", tries = 60) {
  const view = {
    table: readTable(log),
    actions: log.actions,
    cards: cardsOf(cards),
    board: cardsOf(log.board.join(""))
  };
  const random = seededRandom(1);
  const shares = { fold: 0, check: 0, call: 0, bet: 0, raise: 0 };
  for (let attempt = 0; attempt < tries; attempt++) shares[chooseMove(view, style, random).type] += 1 / tries;
  return shares;
}
