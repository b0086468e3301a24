import assert from "node:assert/strict";

import { bettingAfter, tryAction } from "../../src/betting";
import { writtenHand } from "../support/writtenHand";

/** The betting after a written hand, all of whose actions must be legal. */
export function stateAfter(written) {
  const log = writtenHand(written);
  const state = bettingAfter(log, 0);
  for (const action of log.actions) assert.equal(tryAction(state, action), null, JSON.stringify(action));
  return state;
}
