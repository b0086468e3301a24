import { bettingAfter, type HandLog } from "../../src/betting";
import { topRange, type PolicyAt } from "../../src/solver";

const band = (from: number, to: number) => {
  const better = topRange(from);
  return topRange(to).map((weight, index) => weight - better[index]);
};

/** The best hands shove, the next raise, the next call. The arguments are the shares at which each band ends. */
const banded = (shove: number, raise: number, call: number, raiseTo = 0) => ({
  shove: band(0, shove),
  raise: band(shove, raise),
  call: band(raise, call),
  fold: band(call, 1),
  raiseTo
});

const SHORT_FIRST_IN = banded(0.3, 0.3, 0.3);
const DEEP_FIRST_IN = banded(0, 0.25, 0.25, 220);
const RAISED_ONCE = banded(0.05, 0.05, 0.2);
const RAISED_TWICE = banded(0, 0, 0.08);

/** Opponents who open, shove, call and re-shove by fixed ranges. */
export function simplePolicyAt(log: HandLog): PolicyAt {
  return (actionCount, seat, instead = []) => {
    const actions = [...log.actions.slice(0, actionCount), ...instead];
    const state = bettingAfter({ ...log, actions }, actions.length);
    if (state.toAct !== seat) throw new Error(`Seat ${seat} is not to act`);
    if (state.raiseCount > 0) return state.raiseCount === 1 ? RAISED_ONCE : RAISED_TWICE;
    return state.stacks[seat] <= 1500 ? SHORT_FIRST_IN : DEEP_FIRST_IN;
  };
}
