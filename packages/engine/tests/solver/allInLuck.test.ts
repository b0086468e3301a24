import assert from "node:assert/strict";
import { test } from "node:test";
import { runToEnd } from "../../src/slices";
import { allInLuck } from "../../src/solver";
import { tournamentHand } from "./tournamentHand";

function luckOf(board: string, actions: string, hands: (string | null)[] = ["AhAd", "KsKc"]) {
  return runToEnd(
    allInLuck(tournamentHand({ stacks: [1000, 1000], ante: 0, hands, board, actions }, [600, 400]))
  );
}

const TO_THE_TURN = "call, check, check, check";

test("aces that hold before the flop gain the share that kings had", () => {
  const { chips, prize } = luckOf("2c7s9dJh3h", "allin, allin")!;
  assert.ok(Math.abs(chips - 0.1874 * 2000) < 20, `${chips}`);
  assert.ok(Math.abs(prize - chips / 10) < 1e-6);
});

test("luck counts from the street on which the chips went in", () => {
  const { chips } = luckOf("2c7s9dJhKh", `${TO_THE_TURN}, allin, allin`)!;
  assert.ok(Math.abs(chips + (42 / 44) * 2000) < 1e-9, `${chips}`);
});

test("a hand that cannot lose has no luck", () => {
  assert.deepEqual(luckOf("AsAc9dKhKd", "call, check, allin, allin"), { chips: 0, prize: 0 });
});

test("there is none with no cards to come, no showdown, or a hand unseen", () => {
  assert.equal(luckOf("2c7s9dJhKh", `${TO_THE_TURN}, check, check, allin, allin`), null);
  assert.equal(luckOf("", "allin, fold"), null);
  assert.equal(luckOf("2c7s9dJhKh", "allin, allin", ["AhAd", null]), null);
});
