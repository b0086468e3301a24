import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { tableGeometry } from "../../../src/utilities/table/tableGeometry";

const ROUNDING = 1e-6;
const rooms = fc.record({
  width: fc.integer({ min: 240, max: 1200 }),
  height: fc.integer({ min: 200, max: 1200 })
});
const forEveryTable = (check) =>
  fc.assert(
    fc.property(rooms, fc.integer({ min: 2, max: 9 }), (room, chairCount) =>
      check(tableGeometry(room, chairCount), room, chairCount)
    ),
    { seed: 9, numRuns: 1000, examples: [[{ width: 356, height: 340 }, 9]] }
  );

const boxesOf = ({ pots, board, chairs }) => [
  pots,
  board,
  ...chairs.flatMap(({ seat, front }) => [seat, front])
];
const overlap = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left) > ROUNDING &&
  Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top) > ROUNDING;

test("no two boxes overlap, whatever the room and the number of chairs", () => {
  forEveryTable((geometry) => {
    const boxes = boxesOf(geometry);
    for (const [index, box] of boxes.entries()) {
      for (const other of boxes.slice(index + 1))
        assert.ok(!overlap(box, other), JSON.stringify([box, other]));
    }
  });
});

test("every box stays inside the room", () => {
  forEveryTable((geometry, room) => {
    for (const { left, top, width, height } of [geometry.felt, ...boxesOf(geometry)]) {
      assert.ok(left > -ROUNDING && left + width < room.width + ROUNDING);
      assert.ok(top > -ROUNDING && top + height < room.height + ROUNDING);
    }
  });
});

test("the chairs run clockwise from the hero at the bottom", () => {
  forEveryTable(({ chairs }, room, chairCount) => {
    const turnsFromBottom = chairs.map(({ seat }) => {
      const right = seat.left + seat.width / 2 - room.width / 2;
      const down = seat.top + seat.height / 2 - room.height / 2;
      return (Math.atan2(-right, down) + 2 * Math.PI + ROUNDING) % (2 * Math.PI);
    });
    assert.equal(chairs.length, chairCount);
    assert.ok(turnsFromBottom[0] < 0.01);
    assert.deepEqual(
      turnsFromBottom,
      [...turnsFromBottom].sort((a, b) => a - b)
    );
  });
});

test("a small phone gets the table at full size, and a tablet a larger one", () => {
  assert.equal(tableGeometry({ width: 356, height: 360 }, 9).scale, 1);
  assert.ok(tableGeometry({ width: 700, height: 700 }, 9).scale > 1.5);
});
