import type { RandomSource } from "@trainer/engine/cards";
import {
  dealHand,
  finishHand,
  playHeroMove,
  playOpponentMove,
  turnOf,
  type RunState
} from "@trainer/engine/tournament";

import type { Hero } from "./heroes";

/** Plays a run to its end by the very steps that the app takes. `onHand` sees each hand once its betting is over. */
export function playRun(
  start: RunState,
  hero: Hero,
  random: RandomSource,
  onHand: (played: RunState, next: RunState) => void
): RunState {
  let run = start;
  for (let turn = turnOf(run); turn !== "ended"; turn = turnOf(run)) {
    if (turn === "deal") run = dealHand(run, random);
    else if (turn === "hero") run = playHeroMove(run, hero(run, random));
    else if (turn === "opponent") run = playOpponentMove(run, random);
    else {
      const played = run;
      run = finishHand(played, random);
      onHand(played, run);
    }
  }
  return run;
}
