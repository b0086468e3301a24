import { BOARD_SIZES, type HandLog, type PotOdds, type Street } from "../betting";
import { parseCard, seededRandom, type CardText } from "../cards";
import { equityAgainstRanges } from "../equity";
import { handMeter, type RiskReading } from "../icm";
import { readHand, shareOfPots } from "../opponents";
import { referenceFor, type Reference } from "../scenarios";
import type { Sliced } from "../slices";
import { allInPrice, type AllInVerdict } from "../solver";
import { givingUp, spotAt, type DecisionSpot } from "./decisionSpot";
import {
  ASSESSMENT_OF,
  type Assessment,
  type CoachReason,
  type Finding,
  type FoundLeak,
  type Play
} from "./findings";
import { judgePostflop } from "./judgePostflop";
import { judgeByReference, judgeByVerdict, playOfReference } from "./judgePreflop";
import { judgePrice, type HandWorth } from "./judgePrice";

export interface DecisionReview extends PotOdds {
  actionIndex: number;
  street: Street;
  board: CardText[];
  played: Play;
  assessment: Assessment;
  reason: CoachReason;
  betterLine: Play | null;
  leak: FoundLeak | null;
  /** Against `ranges`, pot by pot; null while nobody has entered the pot. */
  equity: number | null;
  ranges: AllInVerdict["ranges"];
  neededUnderIcm: number | null;
  foldsNeeded: number | null;
  risk: RiskReading["band"] | null;
  reference: { source: Reference["source"]; play: Play } | null;
  verdict: AllInVerdict | null;
}

/** Enough for a standard error under one point of equity. The seed is fixed, so a hand always reads the same. */
const SAMPLES = 4_000;
const SEED = 1;

type RangedWorth = HandWorth & Pick<DecisionReview, "ranges">;

/** Where there is a verdict, its ranges are used, so that the figures agree with it. */
function* worthAt(
  { log, actionIndex, state }: DecisionSpot,
  verdict: AllInVerdict | null
): Sliced<RangedWorth | null> {
  if (verdict?.kind === "shove") return null;
  const neededUnderIcm = allInPrice(log, actionIndex)?.underIcm ?? null;
  const random = seededRandom(SEED);
  if (verdict) {
    const { ranges } = verdict;
    const equity = yield* shareOfPots(state, log.heroSeat, (seats) => {
      const contesting = ranges.filter(({ seat }) => seats.includes(seat));
      const shares = contesting.map(({ weights }) => weights.map((percent) => percent / 100));
      return equityAgainstRanges(log.holeCards.map(parseCard), shares, [], random, SAMPLES);
    });
    return { equity, outs: 0, neededUnderIcm, ranges };
  }
  const { equity, outs, ranges: read } = yield* readHand(log, actionIndex, random, SAMPLES);
  const ranges = read.map(({ seat, weights }) => ({
    seat,
    weights: weights.map((share) => Math.round(100 * share))
  }));
  return ranges.length === 0 ? null : { equity, outs, neededUnderIcm, ranges };
}

/** Whether a call would end the betting, which leaves only the price to judge. */
function isForShowdown({ state, legal, rivals, reach, toCall }: DecisionSpot): boolean {
  const areAllIn = rivals.every((rival) => state.stacks[rival] === 0 || state.wagers[rival] >= legal.callTo);
  return toCall > 0 && legal.callTo >= reach && areAllIn;
}

function judge(
  spot: DecisionSpot,
  verdict: AllInVerdict | null,
  reference: Reference | null,
  worth: HandWorth | null
): Finding {
  if (spot.move.type === "fold" && spot.legal.canCheck)
    return { reason: "foldedForFree", betterLine: givingUp(spot), leak: "foldTooMuch" };
  if (verdict) return judgeByVerdict(spot, verdict, worth);
  if (reference) return judgeByReference(spot, reference);
  if (!worth) throw new RangeError("A decision with no reference has a rival in the pot");
  return spot.state.street === "preflop" ? judgePrice(spot, worth) : judgePostflop(spot, worth);
}

/** The hero's two cards must have their suits. */
export function* reviewDecision(
  log: HandLog,
  actionIndex: number,
  verdict: AllInVerdict | null
): Sliced<DecisionReview> {
  const spot = spotAt(log, actionIndex);
  const { street, type, amount } = log.actions[actionIndex];
  const worth = yield* worthAt(spot, verdict);
  const isPriced = street !== "preflop" || verdict !== null || (worth !== null && isForShowdown(spot));
  const reference = isPriced ? null : referenceFor(log, actionIndex);
  yield;
  const {
    reason,
    betterLine = null,
    leak = null,
    foldsNeeded = null
  } = judge(spot, verdict, reference, worth);
  return {
    actionIndex,
    street,
    board: log.board.slice(0, BOARD_SIZES[street]),
    played: { type, amount },
    assessment: ASSESSMENT_OF[reason],
    reason,
    betterLine,
    leak,
    pot: spot.pot,
    toCall: spot.toCall,
    equityNeeded: spot.equityNeeded,
    equity: worth?.equity ?? null,
    ranges: worth?.ranges ?? [],
    neededUnderIcm: worth?.neededUnderIcm ?? null,
    foldsNeeded,
    risk: handMeter(log, actionIndex)?.band ?? null,
    reference: reference && { source: reference.source, play: playOfReference(spot, reference) },
    verdict
  };
}
