import { positionsFor, unplayedHand, type HandLog, type Stage } from "../betting";
import { payoutsOf, PRESETS, type Preset } from "../tournament";
import type { Scenario } from "./scenario";

/** Chips to the big blind, fine enough for a size such as 2.25 BB. */
export const DRILL_BIG_BLIND = 1000;

export const chipsOf = (bigBlinds: number): number => Math.round(bigBlinds * DRILL_BIG_BLIND);

/** How many players each stage stands for. */
function playersLeftAt(stage: Stage, { fieldSize, paidPlaces }: Preset, seatCount: number): number {
  return {
    LateReg: fieldSize,
    Middle: Math.round(fieldSize / 2),
    Bubble: paidPlaces + 3,
    HandForHand: paidPlaces + 1,
    ITM: paidPlaces,
    FinalTable: seatCount,
    HeadsUp: seatCount
  }[stage];
}

/** The scenario's table before any action or card. Seats are in preflop order. */
export function scenarioTable(scenario: Scenario): HandLog {
  const { tableMax, heroPosition, heroStackBb, villainStacksBb, stage } = scenario;
  const heroSeat = positionsFor(tableMax).indexOf(heroPosition);
  const stacks = [...villainStacksBb.slice(0, heroSeat), heroStackBb, ...villainStacksBb.slice(heroSeat)].map(
    chipsOf
  );
  const preset = PRESETS.find((each) => each.tableMax >= tableMax) as Preset;
  return {
    stacks: stacks.map((chips, seat) => ({ seat, chips })),
    button: Math.max(0, tableMax - 3),
    heroSeat,
    smallBlind: DRILL_BIG_BLIND / 2,
    bigBlind: DRILL_BIG_BLIND,
    ante: DRILL_BIG_BLIND,
    anteType: "bigBlind",
    ...unplayedHand(),
    tournament: {
      stage,
      playersLeft: playersLeftAt(stage, preset, tableMax),
      payouts: payoutsOf(preset),
      averageStack: stacks.reduce((sum, chips) => sum + chips) / tableMax,
      otherStacks: null
    }
  };
}
