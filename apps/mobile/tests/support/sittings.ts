import { randomUUID } from "node:crypto";

import { seededRandom } from "@trainer/engine/cards";
import { runToEnd } from "@trainer/engine/slices";
import {
  botMove,
  dealHand,
  finishHand,
  playHeroMove,
  playOpponentMove,
  reviewHand,
  standingOf,
  startRun,
  startRunAt,
  turnOf,
  type LateStart,
  type PresetId,
  type RunState
} from "@trainer/engine/tournament";

import type { Sitting } from "../../src/utilities/table/sitting";

interface Search {
  presetId?: PresetId;
  from?: LateStart;
  heroMove?: typeof botMove;
}

/** The first state, over seeded runs played step by step, that is wanted. */
export function findRun(
  isWanted: (run: RunState) => boolean,
  { presetId = "9-max", from, heroMove = botMove }: Search = {}
) {
  for (let seed = 1; seed <= 300; seed++) {
    const random = seededRandom(seed);
    let run = from ? runToEnd(startRunAt(presetId, from, random)) : startRun(presetId, random);
    for (;;) {
      if (isWanted(run)) return run;
      const turn = turnOf(run);
      if (turn === "ended") break;
      if (turn === "deal") run = dealHand(run, random);
      else if (turn === "hero") run = playHeroMove(run, heroMove(run, random));
      else if (turn === "opponent") run = playOpponentMove(run, random);
      else run = finishHand(run, random, from && runToEnd(reviewHand(run)));
    }
  }
  throw new Error("No run came to the wanted state");
}

export function sittingOf(run: RunState, given: Partial<Sitting> = {}): Sitting {
  return {
    id: randomUUID(),
    startedAt: new Date().toISOString(),
    run,
    nextDealId: randomUUID(),
    announcedStage: standingOf(run).stage,
    savedHands: [],
    unreviewed: [],
    ...given
  };
}
