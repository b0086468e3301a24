import { isAggressive } from "../betting";
import { STRONG_DRAW_OUTS } from "../opponents";
import { calling, givingUp, raising, type DecisionSpot } from "./decisionSpot";
import type { Finding, Play } from "./findings";
import { judgePrice, type HandWorth } from "./judgePrice";

/** Equity against each rival from which worse hands pay a bet, and from which passing one up gives value away. */
const VALUE_EQUITY = 0.62;
const STRONG_EQUITY = 0.8;
const NEAR_NUTS_EQUITY = 0.92;
/** Equity against a bettor counts the bluffs, which fold to a raise, so a raise needs more than a bet. */
const VALUE_RAISE_EQUITY = 0.75;
/** With less, the outs are mostly to a losing hand. */
const LIVE_DRAW_EQUITY = 0.2;
/** With cards to come, a bet of this many pots drives out the hands that would have paid. */
const OVERSIZED_POTS = 5;
/** A bet of twice the pot needs this many folds. Beyond it, worse hands seldom call and the usual bars do not hold. */
const OVERBET_FOLDS = 2 / 3;
/** No plausible range folds this often. */
const HOPELESS_FOLDS = 0.8;
const HOPELESS_EQUITY = 0.35;
const VALUE_BET_POTS = 2 / 3;

const equityEach = ({ rivals }: DecisionSpot, { equity }: HandWorth): number => equity ** (1 / rivals.length);

const valueBet = (spot: DecisionSpot): Play =>
  raising(spot, spot.state.currentBet + VALUE_BET_POTS * (spot.pot + spot.toCall));

function judgeBet(spot: DecisionSpot, worth: HandWorth): Finding {
  const { state, legal, move, reach, pot, toCall, equityNeeded } = spot;
  const risked = Math.min(move.to, reach) - state.wagers[legal.seat];
  const foldsNeeded = risked / (risked + pot);
  const isOverbet = foldsNeeded > OVERBET_FOLDS;
  const strength = equityEach(spot, worth);

  const valueFrom = toCall > 0 ? VALUE_RAISE_EQUITY : VALUE_EQUITY;
  if (strength >= valueFrom && state.street !== "river" && risked > OVERSIZED_POTS * (pot + toCall))
    return { reason: "oversized", betterLine: valueBet(spot), leak: "betSizing" };
  if (strength >= (isOverbet ? NEAR_NUTS_EQUITY : valueFrom)) return { reason: "valueBet" };
  const isDraw = worth.outs >= STRONG_DRAW_OUTS;
  if (isDraw && !isOverbet && strength >= LIVE_DRAW_EQUITY) return { reason: "semiBluff", foldsNeeded };
  if (isDraw || strength > HOPELESS_EQUITY || foldsNeeded < HOPELESS_FOLDS)
    return { reason: "needsFolds", foldsNeeded };
  const betterLine = toCall > 0 && worth.equity >= equityNeeded ? calling(spot) : givingUp(spot);
  return { reason: "costlyBluff", foldsNeeded, betterLine, leak: "badBluff" };
}

/** A check or a call with a hand strong enough to bet or raise; null for any other hand. */
function judgeSlowPlay(spot: DecisionSpot, worth: HandWorth): Finding | null {
  const { log, actionIndex, state, legal, rivals, reach, toCall } = spot;
  const strength = equityEach(spot, worth);
  if (legal.raiseType === null || reach <= legal.callTo) return null;
  if (strength < (toCall > 0 ? NEAR_NUTS_EQUITY : STRONG_EQUITY)) return null;

  const earlier = log.actions.slice(0, actionIndex).filter(({ street }) => street === state.street);
  const yetToAct = rivals.filter(
    (rival) =>
      state.stacks[rival] > 0 &&
      (state.wagers[rival] < state.currentBet || earlier.every(({ seat }) => seat !== rival))
  );
  if (toCall === 0 && state.street !== "river" && yetToAct.includes(state.lastAggressor))
    return { reason: "checkToRaiser" };
  const betterLine = valueBet(spot);
  if (state.street === "river" && yetToAct.length === 0 && strength >= NEAR_NUTS_EQUITY)
    return { reason: "missedValue", betterLine, leak: "missedValue" };
  // Before the river a call keeps the bettor's bluffs in, which is as good as a raise.
  return toCall > 0 && state.street !== "river" ? null : { reason: "slowPlay", betterLine };
}

export function judgePostflop(spot: DecisionSpot, worth: HandWorth): Finding {
  const { move, reach, legal } = spot;
  // A raise that nobody can call is only a call.
  if (isAggressive(move) && reach > legal.callTo) return judgeBet(spot, worth);
  const slowPlay = move.type === "fold" ? null : judgeSlowPlay(spot, worth);
  return slowPlay ?? (move.type === "check" ? { reason: "nothingToBet" } : judgePrice(spot, worth));
}
