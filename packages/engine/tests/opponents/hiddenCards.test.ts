import assert from "node:assert/strict";
import { test } from "node:test";

import { BOARD_SIZES } from "../../src/betting";
import { deckWithout, seededRandom, shuffleFront } from "../../src/cards";
import { bettingOf, playOpponentMove, startRun, turnOf } from "../../src/tournament";
import { step } from "../tournament/playedRun";

/** The same run, with every card that the seat to act cannot see dealt afresh. */
function withUnseenCardsChanged(run, random) {
  const { toAct, street } = bettingOf(run);
  const { deal, actions } = run.hand;
  const faceUp = deal.board.slice(0, BOARD_SIZES[street]);
  const deck = deckWithout([...deal.holeCards[toAct], ...faceUp]);
  shuffleFront(random, deck, deck.length);
  const holeCards = deal.holeCards.map((cards, seat) => (seat === toAct ? cards : deck.splice(0, 2)));
  const board = [...faceUp, ...deck.slice(faceUp.length, BOARD_SIZES.river)];
  return { ...run, hand: { deal: { ...deal, holeCards, board }, actions } };
}

test("no decision changes with the cards that a seat cannot see", () => {
  const random = seededRandom(8);
  const streets = new Set();
  for (const presetId of ["9-max", "2-max"]) {
    let run = startRun(presetId, random);
    for (let steps = 0; steps < 250 && run.state !== "Won"; steps++, run = step(run, random)) {
      if (turnOf(run) !== "opponent") continue;
      const [real, changed] = [run, withUnseenCardsChanged(run, random)].map(
        (version) => playOpponentMove(version, seededRandom(steps)).hand.actions
      );
      assert.deepEqual(changed, real);
      streets.add(real.at(-1).street);
    }
  }
  assert.equal(streets.size, 4);
});
