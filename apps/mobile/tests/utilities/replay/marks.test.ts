import assert from "node:assert/strict";
import { test } from "node:test";

import { readLeak, withMark } from "../../../src/utilities/replay/marks";
import { speaking } from "../../support/speaking";

test("an action has one mark, and marks stay in the order of play", () => {
  const late = { actionIndex: 7, verdict: "Good", leak: null } as const;
  const early = { actionIndex: 2, verdict: "Mistake", leak: "tilt" } as const;
  const changed = { ...late, verdict: "Unsure" } as const;
  assert.deepEqual(withMark(withMark([late], early), changed), [early, changed]);
});

test("a common leak typed by its name becomes its code", () => {
  const { leak } = speaking("en-US").words;
  assert.deepEqual(
    [" missed  VALUE", " Limping aces ", "  "].map((typed) => readLeak(typed, leak)),
    ["missedValue", "Limping aces", null]
  );
});
