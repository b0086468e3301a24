import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { POSITIONS, STAGES } from "../../src/betting";
import { seededRandom } from "../../src/cards";
import { dealDrill, defaultScenario, LINE_ACTIONS, scenarioFaults } from "../../src/scenarios";

const act = (position, type, sizeBb = null) => ({ position, type, sizeBb });
const codesOf = (given) =>
  scenarioFaults(defaultScenario({ heroPosition: "BTN", ...given })).map(({ code }) => code);

const RULES = [
  ["an open before the hero is valid", { actionLine: [act("UTG", "open", 2.2)] }, []],
  ["stacks of 300 BB are valid", { heroStackBb: 300 }, []],
  ["600 BB is refused once, not once a seat", { heroStackBb: 600 }, ["stackOutOfRange"]],
  ["half a blind is refused", { heroStackBb: 0.5 }, ["stackOutOfRange"]],
  ["a table of six has no UTG+2", { tableMax: 6, heroPosition: "UTG2" }, ["noSuchPosition"]],
  ["the blinds act after the button", { actionLine: [act("SB", "open")] }, ["afterHero"]],
  ["seats act in order", { actionLine: [act("CO", "open"), act("UTG", "call")] }, ["outOfOrder"]],
  [
    "a raised pot cannot be limped",
    { actionLine: [act("UTG", "open"), act("CO", "limp")] },
    ["alreadyRaised"]
  ],
  ["a 3-bet needs a raise before it", { actionLine: [act("CO", "threeBet")] }, ["notRaised"]],
  ["an open is two blinds at least", { actionLine: [act("CO", "open", 1.5)] }, ["raiseTooSmall"]],
  ["a raise cannot pass the stack", { actionLine: [act("CO", "open", 26)] }, ["raiseOverStack"]],
  ["a big blind who is folded to has nothing to decide", { heroPosition: "BB" }, ["noDecision"]],
  ["late registration is 20 BB deep", { stage: "LateReg", heroStackBb: 19 }, ["tooShallowForStage"]],
  ["the bubble is at most 150 BB deep", { stage: "Bubble", heroStackBb: 151 }, ["tooDeepForStage"]],
  ["heads-up has two seats", { stage: "HeadsUp", tableMax: 6 }, ["headsUpSeats"]],
  ["one card cannot be held twice", { hand: "AhAh" }, ["badHand"]],
  [
    "every reason is listed at once",
    { heroStackBb: 600, stage: "ITM", hand: "AK", actionLine: [act("UTG", "open", 1), act("CO", "limp")] },
    ["stackOutOfRange", "raiseTooSmall", "alreadyRaised", "tooDeepForStage", "badHand"]
  ]
];
for (const [rule, given, codes] of RULES) test(rule, () => assert.deepEqual(codesOf(given), codes));

test("any scenario is either dealt or refused with a reason", () => {
  const position = fc.constantFrom(...POSITIONS);
  const size = fc.option(fc.double({ min: 0, max: 40, noNaN: true }));
  const given = fc.record({
    tableMax: fc.integer({ min: 2, max: 9 }),
    heroPosition: position,
    heroStackBb: fc.oneof(fc.double(), fc.double({ min: 1, max: 30, noNaN: true })),
    stage: fc.constantFrom(...STAGES),
    actionLine: fc.array(fc.record({ position, type: fc.constantFrom(...LINE_ACTIONS), sizeBb: size }), {
      maxLength: 3
    })
  });
  const dealtOrRefused = (parts) => {
    const scenario = defaultScenario(parts);
    const deal = () => dealDrill(scenario, seededRandom(1));
    if (scenarioFaults(scenario).length > 0) assert.throws(deal, /Invalid scenario/);
    else assert.equal(deal().holeCards.length, 2);
  };
  fc.assert(fc.property(given, dealtOrRefused), { seed: 7, numRuns: 2000 });
});
