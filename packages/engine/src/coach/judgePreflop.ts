import { bigBlindSeat, isAggressive, smallBlindSeat } from "../betting";
import { classIndex, className, classOf, parseCard, RANKS } from "../cards";
import { preflopPolicyAt } from "../opponents";
import type { PreflopAction, Reference } from "../scenarios";
import type { AllInVerdict } from "../solver";
import { calling, givingUp, raising, type DecisionSpot } from "./decisionSpot";
import type { Finding, FoundLeak, Play } from "./findings";
import type { HandWorth } from "./judgePrice";

/** A raise this many times the reference's risks far more than the same job needs. */
const OVERSIZED_TIMES = 3;
/** Up to this depth, moving in is a fair stand-in for any raise. */
const DEEPEST_FAIR_SHOVE_BB = 25;
/** An action taken at least this often, here or one kicker away, is at the edge of the range. */
const EDGE_SHARE = 0.25;
/** With stacks this many times the call, any pair is paid enough when it flops a set. */
const SET_MINING_TIMES = 15;

/** A raise that covers every rival is a shove, whatever the hero keeps behind. */
function playedAction({ move, reach }: DecisionSpot): PreflopAction {
  if (isAggressive(move)) return move.to >= reach ? "shove" : "raise";
  return move.type === "fold" ? "fold" : "call";
}

export function playOfReference(spot: DecisionSpot, { action, raiseTo }: Reference): Play {
  if (action === "fold") return givingUp(spot);
  if (action === "call") return calling(spot);
  return raising(spot, (action === "raise" ? raiseTo : null) ?? spot.legal.maxTo);
}

function leakOfFolding({ state, legal }: DecisionSpot, missed: PreflopAction): FoundLeak {
  if (state.raiseCount === 0) return missed === "shove" ? "missedShove" : "openTooTight";
  const blinds = [smallBlindSeat, bigBlindSeat].map((seatOf) => seatOf(state.button, state.seatCount));
  return state.raiseCount === 1 && blinds.includes(legal.seat) ? "blindDefence" : "foldTooMuch";
}

function leakOfPlaying({ state }: DecisionSpot, played: PreflopAction): FoundLeak {
  if (played === "shove") return "shoveTooWide";
  if (state.raiseCount === 0) return "openTooWide";
  return played === "raise" ? "badBluff" : "callTooWide";
}

/** The class one step stronger or weaker: the next pair, or the next kicker. -1 where there is none. */
function neighbourOf(handClass: number, step: 1 | -1): number {
  const [high, low, suits = ""] = className(handClass);
  const next = RANKS[RANKS.findIndex((rank) => rank === low) + step];
  if (next === undefined || (high !== low && next === high)) return -1;
  return classIndex(high === low ? next + next : high + next + suits);
}

/** Whether the reference, which disagrees about folding this hand, agrees about the one next to it. */
function isAtEdge({ log, actionIndex, move, reach, toCall }: DecisionSpot): boolean {
  const { fold } = preflopPolicyAt(log, () => "solid")(actionIndex, log.heroSeat);
  const handClass = classOf(parseCard(log.holeCards[0]), parseCard(log.holeCards[1]));
  const [high, low] = className(handClass);
  if (high === low && move.type === "call" && reach >= SET_MINING_TIMES * toCall) return true;
  const didFold = move.type === "fold";
  // Where the reference plays nothing else, aces are still no near thing.
  if (didFold && high + low === "AA") return false;
  const neighbour = neighbourOf(handClass, didFold ? -1 : 1);
  return neighbour >= 0 && (didFold ? fold[neighbour] : 1 - fold[neighbour]) >= EDGE_SHARE;
}

function isOversized(spot: DecisionSpot, { shares, raiseTo }: Reference): boolean {
  const { state, move, reach } = spot;
  if (!isAggressive(move) || shares.shove > 0) return false;
  if (move.to >= reach && reach <= DEEPEST_FAIR_SHOVE_BB * state.bigBlind) return false;
  const usual = raiseTo ?? state.currentBet + state.pot;
  return Math.min(move.to, reach) > OVERSIZED_TIMES * usual;
}

export function judgeByReference(spot: DecisionSpot, reference: Reference): Finding {
  const played = playedAction(spot);
  const betterLine = playOfReference(spot, reference);
  const isRight = reference.right.includes(played);
  const isPlayable = reference.shares.fold <= 1 - EDGE_SHARE;

  if (isPlayable && isOversized(spot, reference))
    return { reason: "oversized", betterLine, leak: "betSizing" };
  if (isRight) return { reason: "followsReference" };
  if (played !== "fold" && isPlayable) return { reason: "otherWayIn", betterLine };
  if (isAtEdge(spot) && !isOversized(spot, reference)) return { reason: "edgeOfRange", betterLine };
  return played === "fold"
    ? { reason: "foldedPlayable", betterLine, leak: leakOfFolding(spot, reference.action) }
    : { reason: "outsideRange", betterLine, leak: leakOfPlaying(spot, played) };
}

export function judgeByVerdict(spot: DecisionSpot, verdict: AllInVerdict, worth: HandWorth | null): Finding {
  const { kind, chose, judgement } = verdict;
  if (judgement !== "mistake") return { reason: judgement === "right" ? "allInRight" : "allInClose" };
  if (chose === "fold") {
    return kind === "shove"
      ? { reason: "allInWrong", betterLine: raising(spot, spot.legal.maxTo), leak: "missedShove" }
      : { reason: "allInWrong", betterLine: calling(spot), leak: "foldTooMuch" };
  }
  const winsChips = worth !== null && worth.neededUnderIcm !== null && worth.equity >= spot.equityNeeded;
  const leak = kind === "shove" ? "shoveTooWide" : winsChips ? "ignoredIcm" : "callTooWide";
  return { reason: "allInWrong", betterLine: givingUp(spot), leak };
}
