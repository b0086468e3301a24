import assert from "node:assert/strict";
import { test } from "node:test";

import { BUY_IN, payoutsOf, PRESET_IDS, presetById, PRESETS } from "../../src/tournament";

test("there is a preset for each table size, found by its id", () => {
  assert.deepEqual(
    PRESET_IDS.map((id) => presetById(id).tableMax),
    [2, 6, 8, 9]
  );
  assert.equal(presetById("9-max").fieldSize, 100);
  assert.equal(presetById("9-max").paidPlaces, 15);
});

for (const preset of PRESETS) {
  test(`${preset.id} pays out its whole prize pool, to about 15% and more than one table`, () => {
    const payouts = payoutsOf(preset);
    assert.ok(Math.abs(preset.payoutPct.reduce((sum, percent) => sum + percent) - 100) < 1e-9);
    assert.equal(
      payouts.reduce((sum, payout) => sum + payout),
      preset.fieldSize * BUY_IN
    );
    assert.ok(payouts.every((payout, index) => payout > BUY_IN && payout <= (payouts[index - 1] ?? payout)));
    assert.ok(Math.abs(preset.paidPlaces / preset.fieldSize - 0.15) < 0.01);
    assert.ok(preset.paidPlaces > preset.tableMax);
  });

  test(`${preset.id} starts at 40 BB or more, and its blinds rise until they force an end`, () => {
    const bigBlinds = preset.blindSchedule.map(({ bigBlind }) => bigBlind);
    assert.ok(preset.startStack >= 40 * bigBlinds[0]);
    assert.ok(bigBlinds.every((bigBlind, index) => bigBlind > (bigBlinds[index - 1] ?? 0)));
    assert.ok(preset.fieldSize * preset.startStack <= 12 * bigBlinds.at(-1));
    assert.ok(preset.blindSchedule.every((level) => Object.values(level).every(Number.isInteger)));
  });
}
