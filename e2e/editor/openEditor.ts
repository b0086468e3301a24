import type { RecordDraft } from "@trainer/shared/schemas";

import { writtenHand } from "../../packages/engine/tests/support/writtenHand";
import { handDraftOf } from "../../packages/shared/tests/support/records";
import { openSignedIn, type User } from "../support/accounts";
import type { startSuite } from "../support/suite";
import { thumbOn } from "./thumb";

/** Nine players at 500/1,000 with a big-blind ante. The hero opens on the button and wins on the flop. */
export const EARLIER_HAND: RecordDraft<"hand"> = {
  ...handDraftOf(
    writtenHand({
      stacks: [40_000, null, null, null, null, null, null, null, null],
      smallBlind: 500,
      bigBlind: 1000,
      ante: 1000,
      anteType: "bigBlind",
      hands: ["QsJs"],
      board: "Jh7d2c",
      actions: "fold, fold, fold, fold, fold, fold, raise 2200, fold, call, check, bet 3000, fold"
    })
  ),
  playedAt: new Date().toISOString(),
  tags: ["steal"]
};

export async function openEditor(app: Awaited<ReturnType<typeof startSuite>>, user: User, query = "") {
  const page = await openSignedIn(app, user);
  await page.goto(`/hand-editor${query}`);
  return { page, thumb: thumbOn(page) };
}
