import assert from "node:assert/strict";
import { test } from "node:test";

import { positionOfSeat, positionsFor, seatOfPosition } from "../../src/betting";

test("a shorter table loses its early positions, keeping UTG down to six seats", () => {
  assert.deepEqual(
    [9, 8, 7, 6, 5, 4, 3, 2].map((seatCount) => positionsFor(seatCount).join(" ")),
    [
      "UTG UTG1 UTG2 LJ HJ CO BTN SB BB",
      "UTG UTG1 LJ HJ CO BTN SB BB",
      "UTG LJ HJ CO BTN SB BB",
      "UTG HJ CO BTN SB BB",
      "HJ CO BTN SB BB",
      "CO BTN SB BB",
      "BTN SB BB",
      "SB BB"
    ]
  );
});

test("the button is BTN, or SB heads-up, and seats and positions map both ways", () => {
  for (let seatCount = 2; seatCount <= 9; seatCount++) {
    for (let button = 0; button < seatCount; button++) {
      assert.equal(positionOfSeat(button, button, seatCount), seatCount === 2 ? "SB" : "BTN");
      for (const position of positionsFor(seatCount)) {
        assert.equal(
          positionOfSeat(seatOfPosition(position, button, seatCount), button, seatCount),
          position
        );
      }
    }
  }
});

test("a position that the table lacks has no seat", () => {
  assert.equal(seatOfPosition("UTG2", 0, 6), -1);
});
