import assert from "node:assert/strict";
import { test } from "node:test";

import { POSITIONS, STAGES } from "@trainer/engine/betting";
import { seededRandom } from "@trainer/engine/cards";
import { LINE_ACTIONS, randomScenario, scenarioFaults } from "@trainer/engine/scenarios";
import { scenarioDraftSchema } from "@trainer/shared/schemas";
import fc from "fast-check";

import { fieldOfFault } from "../../../src/utilities/study/faultFields";
import { FIRST_FORM, formOfScenario, scenarioOfForm } from "../../../src/utilities/study/scenarioForm";
import { handOfTyped } from "../../../src/utilities/study/typedHand";

const faultsOf = (fields) => {
  const scenario = scenarioOfForm({ ...FIRST_FORM, ...fields });
  return scenarioFaults(scenario).map(
    (fault) => `${fault.code} at ${fieldOfFault(fault, scenario.heroPosition)}`
  );
};

test("suitedness may be a word of any language", () => {
  for (const typed of ["A-K suited", "ak del mismo palo", "AK同花"]) assert.equal(handOfTyped(typed), "AKs");
  for (const typed of ["AK off", "AK offsuit", "AK de distinto palo", "AK非同花", "AK 杂色"])
    assert.equal(handOfTyped(typed), "AKo");
});

test("a hand is read as people type it", () => {
  const typed = [
    "aqs",
    "QAo",
    "1010",
    "a10 s",
    "ＡＫｓ",
    "ah kd",
    "AsKs",
    "10♥9♥",
    "黑桃A 红桃K",
    "  ",
    "AK"
  ];
  assert.deepEqual(typed.map(handOfTyped), [
    "AQs",
    "AQo",
    "TT",
    "ATs",
    "AKs",
    "AhKd",
    "AsKs",
    "Th9h",
    "AsKh",
    null,
    "AK"
  ]);
});

test("a scenario comes back unchanged from the form", () => {
  const random = seededRandom(1);
  for (let count = 0; count < 100; count++) {
    const scenario = { ...randomScenario(random), rangeId: null };
    assert.deepEqual(scenarioOfForm(formOfScenario(scenario)), scenario);
  }
});

test("each mistake is one fault, beside its own field", () => {
  assert.deepEqual(faultsOf({}), []);
  assert.deepEqual(faultsOf({ heroStackBb: null }), ["stackOutOfRange at stack.BTN"]);
  assert.deepEqual(faultsOf({ tableMax: 2 }), ["noSuchPosition at heroPosition"]);
  assert.deepEqual(faultsOf({ actionLine: [{ position: "CO", type: "open", sizeBb: NaN }] }), [
    "raiseTooSmall at line.CO"
  ]);
});

test("any form can be validated, and one that passes can be stored", () => {
  const position = fc.constantFrom(...POSITIONS);
  const amount = fc.constantFrom(null, null, NaN, 0, 1, 1.001, 2, 2.25, 9, 25, 300, 1e12);
  const action = fc.record({ position, type: fc.constantFrom(...LINE_ACTIONS), sizeBb: amount });
  const fields = fc.record({
    tableMax: fc.integer({ min: 2, max: 9 }),
    heroPosition: position,
    heroStackBb: amount,
    hasEqualStacks: fc.boolean(),
    stacksBb: fc.dictionary(position, amount, { maxKeys: 3 }),
    actionLine: fc.array(action, { maxLength: 2 }),
    stage: fc.constantFrom(...STAGES)
  });
  fc.assert(
    fc.property(fields, (form) => {
      const draft = { ...scenarioOfForm({ ...FIRST_FORM, ...form }), origin: "Manual", validated: true };
      return scenarioFaults(draft).length > 0 || scenarioDraftSchema.safeParse(draft).success;
    }),
    { seed: 1, numRuns: 5000 }
  );
});
