import { seededRandom } from "../../src/cards";
import {
  botMove,
  dealHand,
  finishHand,
  followAnotherSeat,
  playHeroMove,
  playOpponentMove,
  startRun,
  turnOf
} from "../../src/tournament";

/** The run after whichever step it is waiting for. */
export function step(run, random, heroMove = botMove) {
  const turn = turnOf(run);
  if (turn === "hero") return playHeroMove(run, heroMove(run, random));
  return { deal: dealHand, opponent: playOpponentMove, finishHand, ended: followAnotherSeat }[turn](
    run,
    random
  );
}

export function playUntil(run, turn, random, heroMove = botMove) {
  while (turnOf(run) !== turn) run = step(run, random, heroMove);
  return run;
}

/** Each hand of a whole tournament, as it stood when betting ended and once it was finished. */
export function* handsToTheEnd(presetId, seed, heroMove = botMove) {
  const random = seededRandom(seed);
  let run = startRun(presetId, random);
  while (run.state !== "Won") {
    if (run.state === "Busted" && (run = followAnotherSeat(run, random)).state === "Won") return;
    const played = playUntil(run, "finishHand", random, heroMove);
    run = finishHand(played, random);
    yield { played, next: run };
  }
}
