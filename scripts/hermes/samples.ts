import { replayHand } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import { knownCardsEquity } from "@trainer/engine/equity";
import { handMeter } from "@trainer/engine/icm";
import { dealDrill, randomScenario, referenceFor } from "@trainer/engine/scenarios";
import { runToEnd } from "@trainer/engine/slices";
import {
  botMove,
  handLogOf,
  reviewHand,
  startRun,
  startRunAt,
  summarizeRun,
  type RunState
} from "@trainer/engine/tournament";

import { playRun } from "../simulate/playRun";

const SEED = 1;
const DRILLS = 10;

function playOut(start: RunState) {
  const hands: object[] = [];
  const end = playRun(start, botMove, seededRandom(SEED), (played) => {
    const log = handLogOf(played);
    const { resultChips } = replayHand(log);
    hands.push({ log, resultChips, meter: handMeter(log, 0), ...runToEnd(reviewHand(played)) });
  });
  return { hands, summary: summarizeRun(end) };
}

/** Seeded work across the engine, whose results must not depend on the JavaScript engine that runs it. */
export function runSamples() {
  const random = seededRandom(SEED);
  const drills = Array.from({ length: DRILLS }, () => dealDrill(randomScenario(random), random));
  return {
    tournament: playOut(startRun("9-max", random)),
    fromTheBubble: playOut(runToEnd(startRunAt("6-max", "Bubble", random))),
    drills: drills.map((log) => referenceFor(log, log.actions.length)),
    equity: runToEnd(
      knownCardsEquity(
        [
          ["Ah", "Kh"],
          ["Qs", "Qd"]
        ],
        []
      )
    )
  };
}
