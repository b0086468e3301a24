import { bettingAfter, rivalsOf, toMove, type BettingState, type HandLog } from "../../betting";
import { CLASS_COUNT, hasKnownSuit, parseCard, seededRandom } from "../../cards";
import type { Sliced } from "../../slices";
import { allInChoiceOf, type AllInChoice } from "./allInChoice";
import { valueChoices, type ChoiceValues } from "./playOuts";
import { decisionsIfAllFold, playTree, type PlayNode } from "./playTree";
import type { PolicyAt } from "./policyMoves";
import { priceHand, type PricedHand } from "./pricedHand";
import { rangesShown } from "./shownRanges";
import { prepareDeals } from "./tableDeals";

export interface AllInVerdict {
  actionIndex: number;
  kind: "call" | "shove";
  chose: "fold" | "allIn";
  /** The hero's prize equity after each choice, in payout units. */
  foldValue: number;
  allInValue: number;
  judgement: "right" | "close" | "mistake";
  /** What the other choice would have gained; 0 if nothing. */
  cost: number;
  /** Whole percents by class: what a call is up against, or what each seat behind would play against a shove. */
  ranges: { seat: number; weights: number[] }[];
}

/** Choices are close within the worth of this many chips: a part of a big blind or of the stake, if that is more. */
const CLOSE_BB = 0.15;
const CLOSE_SHARE_OF_STAKE = 0.01;
const CLOSE_STANDARD_ERRORS = 3;
const ERROR_SHARE_OF_GAP = 0.05;
/** Beyond this chance of betting after the flop, the value of going in is a guess. */
const MOST_UNFINISHED = 0.15;
/** Fixed, so that a hand always gets the same verdict. */
const SEED = 1;

/** The prize equity of the chips by which two choices may differ and still be close. */
function closeMargin({ log, startStacks, prizeOf }: PricedHand, stake: number): number {
  const chips = Math.max(CLOSE_BB * log.bigBlind, CLOSE_SHARE_OF_STAKE * stake);
  const richer = startStacks.map((stack, seat) => (seat === log.heroSeat ? stack + chips : stack));
  return prizeOf(richer) - prizeOf(startStacks);
}

/** Whether more deals could no longer change the judgement, or the cost by much. */
function isSettled({ foldValue, allInValue, error, unfinishedShare }: ChoiceValues, margin: number): boolean {
  const allowed = Math.max(
    margin / CLOSE_STANDARD_ERRORS,
    ERROR_SHARE_OF_GAP * Math.abs(allInValue - foldValue)
  );
  return error <= allowed || unfinishedShare > MOST_UNFINISHED;
}

function rangesToShow(
  state: BettingState,
  kind: AllInChoice["kind"],
  shown: (number[] | null)[],
  ifAllIn: PlayNode
): AllInVerdict["ranges"] {
  const decisions = kind === "shove" ? decisionsIfAllFold(ifAllIn) : [];
  return rivalsOf(state, state.toAct).flatMap((seat) => {
    const decision = decisions.find((node) => node.seat === seat);
    if (kind === "call" && shown[seat] === null && state.stacks[seat] > 0) return [];
    const [first] = decision?.options ?? [];
    const folds = first?.move.type === "fold" ? first.weights : null;
    const weights = Array.from({ length: CLASS_COUNT }, (_, handClass) =>
      Math.round(100 * (shown[seat]?.[handClass] ?? 1 - (folds?.[handClass] ?? 0)))
    );
    return [{ seat, weights }];
  });
}

function* judgeAction(
  hand: PricedHand,
  policyAt: PolicyAt,
  actionIndex: number
): Sliced<AllInVerdict | null> {
  const { log } = hand;
  const state = bettingAfter(log, actionIndex);
  const isFirstIn = log.actions.slice(0, actionIndex).every(({ type }) => type === "fold");
  const choice = allInChoiceOf(state, toMove(state, log.actions[actionIndex]), isFirstIn);
  if (choice === null) return null;

  const { kind, chose, allInMove, stake } = choice;
  const ranges = yield* rangesShown(log, actionIndex, policyAt);
  const random = seededRandom(SEED);
  const heroCards = log.holeCards.map(parseCard);
  const deal = yield* prepareDeals(
    { heroSeat: log.heroSeat, heroCards, ranges, folded: state.folded },
    random
  );
  const ifFold = playTree(hand, policyAt, actionIndex, { type: "fold", to: 0 });
  yield;
  const ifAllIn = playTree(hand, policyAt, actionIndex, allInMove);
  const margin = closeMargin(hand, stake);
  const values = yield* valueChoices({ ifFold, ifAllIn }, deal, random, (soFar) => isSettled(soFar, margin));
  if (values === null || values.unfinishedShare > MOST_UNFINISHED) return null;

  const { foldValue, allInValue, error } = values;
  const gain = chose === "allIn" ? allInValue - foldValue : foldValue - allInValue;
  const isClose = Math.abs(gain) <= Math.max(margin, CLOSE_STANDARD_ERRORS * error);
  return {
    actionIndex,
    kind,
    chose,
    foldValue,
    allInValue,
    judgement: isClose ? "close" : gain > 0 ? "right" : "mistake",
    cost: Math.max(0, -gain),
    ranges: rangesToShow(state, kind, ranges, ifAllIn)
  };
}

/**
 * Judges each time that the hero faced an all-in before the flop, or shoved or folded first in when short. It looks
 * at how the opponents play, never at the cards that they held or that came.
 */
export function* judgeAllIns(log: HandLog, policyAt: PolicyAt): Sliced<AllInVerdict[]> {
  const hand = priceHand(log);
  if (hand === null || log.holeCards.filter(hasKnownSuit).length !== 2) return [];
  const verdicts: AllInVerdict[] = [];
  for (const [actionIndex, { street, seat }] of log.actions.entries()) {
    if (street !== "preflop" || seat !== log.heroSeat) continue;
    const verdict = yield* judgeAction(hand, policyAt, actionIndex);
    if (verdict !== null) verdicts.push(verdict);
  }
  return verdicts;
}
