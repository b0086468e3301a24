import { bettingAfter, heroDecisions, legalMoves, type HandLog } from "../betting";
import { className, classOf, shuffleFront, type RandomSource } from "../cards";
import { preflopPolicyAt, withLikelySuits } from "../opponents";
import { dealDrill, type Scenario } from "../scenarios";
import type { Sliced } from "../slices";
import { CLASSES_BY_STRENGTH } from "../solver";
import { countLeaks, leakKey, type LeakCount } from "./countLeaks";
import { scenarioOfHand } from "./scenarioOfHand";

export interface MarkedHand extends HandLog {
  decisions: { actionIndex: number; leak: string | null }[];
}

export interface LeakDrills extends LeakCount {
  spots: {
    scenario: Scenario;
    /** The classes to deal there, in order. */
    hands: string[];
    /** The leak came later in the hand, which a preflop drill cannot reach. */
    leadsUpTo: boolean;
  }[];
}

const LEAKS_DRILLED = 3;
const SPOTS_PER_LEAK = 2;
/** How many classes on each side of a range's edge the hands are drawn from. */
const EDGE_WIDTH = 10;
const TIGHT_LEAKS = ["openTooTight", "foldTooMuch", "missedShove", "blindDefence", "missedValue"];

function drawSome(classes: number[], count: number, random: RandomSource): number[] {
  const drawn = Math.min(count, classes.length);
  shuffleFront(random, classes, drawn);
  return classes.slice(0, drawn);
}

/**
 * The hand that was held, and hands from the edge of the reference's range: mostly those that the leak gets wrong,
 * and one from the other side, so that no one answer always passes.
 */
function handsToDeal(scenario: Scenario, held: HandLog, leak: string, random: RandomSource): string[] {
  const log = dealDrill(scenario, random);
  const turn = log.actions.length;
  const policy = preflopPolicyAt(log, () => "solid")(turn, log.heroSeat);
  const passes = legalMoves(bettingAfter(log, turn)).canCheck ? policy.call : policy.fold;
  const barelyOut = CLASSES_BY_STRENGTH.filter((hand) => passes[hand] > 0.5).slice(0, EDGE_WIDTH);
  const barelyIn = CLASSES_BY_STRENGTH.filter((hand) => passes[hand] <= 0.5).slice(-EDGE_WIDTH);
  const [missed, other] = TIGHT_LEAKS.includes(leak) ? [barelyIn, barelyOut] : [barelyOut, barelyIn];
  const [first, second] = withLikelySuits(held.holeCards);
  const hands = new Set([
    classOf(first, second),
    ...drawSome(missed, 2, random),
    ...drawSome(other, 1, random)
  ]);
  return drawSome([...hands], hands.size, random).map(className);
}

/** Drills for the commonest leaks, in the spots where they were marked. Earlier hands in the list are preferred. */
export function* weaknessDrills(hands: MarkedHand[], random: RandomSource): Sliced<LeakDrills[]> {
  const commonest = countLeaks(hands.flatMap(({ decisions }) => decisions.map(({ leak }) => leak)));
  const plan: LeakDrills[] = [];
  for (const { leak, count } of commonest.slice(0, LEAKS_DRILLED)) {
    const spots = new Map<string, LeakDrills["spots"][number]>();
    for (const hand of hands) {
      if (spots.size === SPOTS_PER_LEAK) break;
      const mark = hand.decisions.find((each) => each.leak !== null && leakKey(each.leak) === leakKey(leak));
      const scenario = mark && scenarioOfHand(hand);
      yield;
      if (!mark || !scenario || spots.has(JSON.stringify(scenario))) continue;
      spots.set(JSON.stringify(scenario), {
        scenario,
        hands: handsToDeal(scenario, hand, leak, random),
        leadsUpTo: mark.actionIndex !== heroDecisions(hand)[0].actionIndex
      });
    }
    plan.push({ leak, count, spots: [...spots.values()] });
  }
  return plan;
}
