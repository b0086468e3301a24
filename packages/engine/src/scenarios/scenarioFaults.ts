import { MAX_SEATS, MIN_SEATS, POSITIONS, positionsFor, STAGES } from "../betting";
import { STACK_RANGE_BB, STAGE_DEPTH_BB, type ScenarioFault } from "./faults";
import { combosOfHand } from "./fixedHand";
import { playLine } from "./playLine";
import { villainPositions, type Scenario } from "./scenario";

/** Past this, a stack is a slip of the finger, and its chips may not be countable. */
const ABSURD_STACK_BB = 1_000_000;

function seatFaults({ tableMax, heroPosition, villainStacksBb, actionLine }: Scenario): ScenarioFault[] {
  const seated = positionsFor(tableMax);
  const named = new Set([heroPosition, ...actionLine.map(({ position }) => position)]);
  const faults = [...named]
    .filter((position) => !seated.includes(position))
    .map((position): ScenarioFault => ({ code: "noSuchPosition", position }));
  if (seated.includes(heroPosition) && villainStacksBb.length !== tableMax - 1)
    faults.push({ code: "villainCount" });
  return faults;
}

/** One fault for each size that is out of range, however many seats share it. */
function stackFaults(scenario: Scenario): ScenarioFault[] {
  const positions = [scenario.heroPosition, ...villainPositions(scenario)];
  const stacks = [scenario.heroStackBb, ...scenario.villainStacksBb];
  return stacks.flatMap((valueBb, index): ScenarioFault[] => {
    const fits = valueBb >= STACK_RANGE_BB.least && valueBb <= STACK_RANGE_BB.most;
    const isRepeat = stacks.slice(0, index).includes(valueBb);
    return fits || isRepeat ? [] : [{ code: "stackOutOfRange", position: positions[index], valueBb }];
  });
}

function orderFaults({ heroPosition, actionLine }: Scenario): ScenarioFault[] {
  const turns = actionLine.map(({ position }) => POSITIONS.indexOf(position));
  return actionLine.flatMap(({ position }, index): ScenarioFault[] => {
    if (turns[index] >= POSITIONS.indexOf(heroPosition)) return [{ code: "afterHero", position }];
    return index > 0 && turns[index] <= turns[index - 1] ? [{ code: "outOfOrder", position }] : [];
  });
}

function stageFaults({ stage, tableMax, heroStackBb, villainStacksBb }: Scenario): ScenarioFault[] {
  const valueBb =
    villainStacksBb.reduce((sum, stack) => sum + stack, heroStackBb) / (villainStacksBb.length + 1);
  const { leastEarly, mostLate } = STAGE_DEPTH_BB;
  const isLate = STAGES.indexOf(stage) >= STAGES.indexOf("Bubble");
  const faults: ScenarioFault[] = [];
  if (stage === "LateReg" && valueBb < leastEarly)
    faults.push({ code: "tooShallowForStage", valueBb, limitBb: leastEarly });
  if (isLate && valueBb > mostLate) faults.push({ code: "tooDeepForStage", valueBb, limitBb: mostLate });
  if (stage === "HeadsUp" && tableMax !== MIN_SEATS) faults.push({ code: "headsUpSeats" });
  return faults;
}

/** Every reason why a scenario cannot be dealt. */
export function scenarioFaults(scenario: Scenario): ScenarioFault[] {
  const { tableMax, hand } = scenario;
  if (!Number.isInteger(tableMax) || tableMax < MIN_SEATS || tableMax > MAX_SEATS)
    return [{ code: "tableSize" }];
  const [stacks, seats, order] = [stackFaults(scenario), seatFaults(scenario), orderFaults(scenario)];
  // A stack that is merely too deep can still play its line, whose own faults are then listed with it.
  const hasChips = stacks.every(
    ({ valueBb = 0 }) => valueBb > STACK_RANGE_BB.most && valueBb < ABSURD_STACK_BB
  );
  const isPlayable = hasChips && seats.length === 0 && order.length === 0;
  return [
    ...stacks,
    ...seats,
    ...order,
    ...(isPlayable ? playLine(scenario).faults : []),
    ...stageFaults(scenario),
    ...(hand !== null && combosOfHand(hand).length === 0 ? [{ code: "badHand" as const }] : [])
  ];
}
