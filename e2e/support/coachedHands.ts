import { heroDecisions } from "@trainer/engine/betting";
import type { RecordDraft } from "@trainer/shared/schemas";

import { writtenHand } from "../../packages/engine/tests/support/writtenHand";
import { handDraftOf } from "../../packages/shared/tests/support/records";

export const FOLDED_ACES = handDraftOf(
  writtenHand({ stacks: [5_000, 5_000, 5_000], hands: ["AhAd"], actions: "fold, fold" })
);

/** Top pair rightly calls the river, and is shown a set. */
export const LOST_CALL = handDraftOf(
  writtenHand({
    stacks: [10_000, 10_000],
    hands: ["AhKd", "9h9c"],
    board: "Ks9d4c2h7s",
    actions: "raise 250, call, check, check, check, check, bet 250, call"
  })
);

/** The hand as reviewed, with a leak on the hero's last decision. */
export function withLeak(hand: RecordDraft<"hand">, leak: string): RecordDraft<"hand"> {
  const [{ actionIndex }] = heroDecisions(hand).slice(-1);
  return { ...hand, reviewed: true, decisions: [{ actionIndex, verdict: "Mistake", leak }] };
}
