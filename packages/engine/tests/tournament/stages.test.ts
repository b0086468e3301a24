import assert from "node:assert/strict";
import { test } from "node:test";

import { stageOf } from "../../src/tournament";

const nineMax = (playersLeft, level = 8) => stageOf({ level, playersLeft, paidPlaces: 15, tableMax: 9 });

test("each stage starts and ends at its number of players", () => {
  const edges = {
    Middle: [100, 26],
    Bubble: [25, 18],
    HandForHand: [17, 16],
    ITM: [15, 10],
    FinalTable: [9, 3],
    HeadsUp: [2]
  };
  for (const [stage, counts] of Object.entries(edges)) {
    for (const playersLeft of counts) assert.equal(nineMax(playersLeft), stage);
  }
});

test("late registration lasts through level 3, unless a later stage has begun", () => {
  assert.equal(nineMax(90, 3), "LateReg");
  assert.equal(nineMax(90, 4), "Middle");
  assert.equal(nineMax(25, 3), "Bubble");
});
