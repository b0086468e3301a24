import { cardFaults, setupFaults, type HandFault } from "./handFaults";
import type { HandLog } from "./handLog";
import { isSameGroup } from "./potResults";
import { replayHand, type HandReplay } from "./replayHand";
import { positionOfSeat, type Position } from "./seats";
import { BOARD_SIZES, STREETS } from "./vocabulary";

export type HandValidation =
  | { ok: true; potByStreet: number[]; resultChips: number; heroPosition: Position }
  | { ok: false; faults: HandFault[] };

/** Why the log stops too soon, if it does. It may stop anywhere once the hero's result is known. */
function progressFault(log: HandLog, { frames, next, resultChips }: HandReplay): HandFault | null {
  if (next.kind === "illegal")
    return { code: "illegalAction", actionIndex: next.actionIndex, reason: next.code };
  const hasUnplayedActions = frames[frames.length - 1].actionCount < log.actions.length;
  if (resultChips !== null && !hasUnplayedActions) return null;
  if (next.kind === "board") return { code: "boardTooShort", street: next.street };
  return next.kind === "winner" ? { code: "winnerNeeded", potIndex: next.potIndex } : { code: "unfinished" };
}

function playFaults(log: HandLog, replay: HandReplay): HandFault[] {
  const { next, pots, potByStreet } = replay;
  const stop = progressFault(log, replay);
  if (stop !== null && next.kind !== "winner") return [stop];

  const faults: HandFault[] = [];
  const street = STREETS[potByStreet.length - 1];
  if (log.board.length > BOARD_SIZES[street]) faults.push({ code: "boardTooLong", street });
  const isPotFinal = next.kind === "done" || next.kind === "winner";
  if (isPotFinal && log.rake >= potByStreet[potByStreet.length - 1]) faults.push({ code: "badRake" });
  const potIndex = log.pickedWinners.findIndex(
    (picked, index) => picked.length > 0 && !isSameGroup(pots[index]?.winners ?? [], picked)
  );
  if (potIndex >= 0) faults.push({ code: "badWinner", potIndex });
  else if (stop !== null) faults.push(stop);
  return faults;
}

/** Whether a hand could have been played and has a result for the hero. It takes any log of the right shape. */
export function validateHand(log: HandLog): HandValidation {
  const inputFaults = [...setupFaults(log), ...cardFaults(log)];
  if (inputFaults.length > 0) return { ok: false, faults: inputFaults };

  const replay = replayHand(log);
  const faults = playFaults(log, replay);
  const { potByStreet, resultChips } = replay;
  if (faults.length > 0 || resultChips === null) return { ok: false, faults };
  return {
    ok: true,
    potByStreet,
    resultChips,
    heroPosition: positionOfSeat(log.heroSeat, log.button, log.stacks.length)
  };
}
