import assert from "node:assert/strict";
import { test } from "node:test";

import { hermesMissing, runOnHermes } from "./runOnHermes";
import { runSamples } from "./samples";

/** Math.exp and its like may differ in their last bit between JavaScript engines. */
const parseRounded = (json: string) =>
  JSON.parse(json, (_key, value) => (typeof value === "number" ? Number(value.toFixed(7)) + 0 : value));

test("the engine gives the same results on Hermes as on Node", { skip: hermesMissing }, (t) => {
  const onNode = parseRounded(JSON.stringify(runSamples()));
  const hands = [...onNode.tournament.hands, ...onNode.fromTheBubble.hands];
  const verdicts = hands.flatMap((hand) => hand.verdicts);
  assert.ok(verdicts.length > 0 && hands.some((hand) => hand.meter?.risk > 0), "the seed reaches an all-in");
  assert.equal(onNode.equity.approximate, false);

  const printed = runOnHermes('import { runSamples } from "./samples"; print(JSON.stringify(runSamples()));');
  assert.deepEqual(parseRounded(printed), onNode);
  t.diagnostic(`${hands.length} hands and ${verdicts.length} verdicts agree`);
});
