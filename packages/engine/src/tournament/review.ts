import { preflopPolicyAt } from "../opponents";
import type { Sliced } from "../slices";
import { allInLuck, judgeAllIns } from "../solver";
import { seatedPlayers } from "./field";
import { handLogOf } from "./handInPlay";
import { tableReadOf } from "./opponentTurn";
import type { HandReview, RunState } from "./runState";

/** Judges a hand whose betting is over, against the styles that really sit at the table. Pass it to `finishHand`. */
export function* reviewHand(run: RunState): Sliced<HandReview> {
  const log = handLogOf(run);
  const players = seatedPlayers(run);
  const policyAt = preflopPolicyAt(log, (seat) => players[seat].style, tableReadOf(run));
  const verdicts = yield* judgeAllIns(log, policyAt);
  return { verdicts, luck: yield* allInLuck(log) };
}
