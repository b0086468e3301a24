import type { Stage } from "../betting";
import { randomBelow, randomUnit, shuffleFront, type RandomSource } from "../cards";
import { allInChance } from "./allInRate";

/** A pot that ends without an all-in moves this share of the shorter stack, up to a cap that grows with the table. */
const SMALL_POT_SHARE = 1 / 3;
const smallPotCapBb = (seatCount: number): number => 3 + Math.floor(seatCount / 2);

export interface TableConditions {
  tableMax: number;
  bigBlind: number;
  stage: Stage;
}

/** An even-money bet, so that no stack gains or loses chips on average. */
function gamble(stacks: number[], first: number, second: number, stake: number, random: RandomSource): void {
  const won = randomBelow(random, 2) === 0 ? stake : -stake;
  stacks[first] += won;
  stacks[second] -= won;
}

function playTable(
  stacks: number[],
  table: number[],
  conditions: TableConditions,
  random: RandomSource
): void {
  const { bigBlind, stage } = conditions;
  const shortestFirst = table.slice().sort((first, second) => stacks[first] - stacks[second]);
  const shorterOf = (first: number, second: number): number => Math.min(stacks[first], stacks[second]);
  // From the deepest down, so that a short stack that has just doubled is not put at risk again.
  for (let rank = table.length - 2; rank >= 0; rank--) {
    const player = shortestFirst[rank];
    const coveredBy = table.length - 1 - rank;
    if (randomUnit(random) >= allInChance(stacks[player] / bigBlind, table.length, coveredBy, stage))
      continue;
    const rival = shortestFirst[rank + 1 + randomBelow(random, coveredBy)];
    gamble(stacks, player, rival, shorterOf(player, rival), random);
  }
  const [first, second] = table;
  const blinds = Math.min(
    smallPotCapBb(table.length),
    Math.floor((SMALL_POT_SHARE * shorterOf(first, second)) / bigBlind)
  );
  gamble(stacks, first, second, blinds * bigBlind, random);
}

/**
 * The stacks after one hand at each table away from the hero. No cards are dealt there: the players are spread
 * over balanced tables, and each table sees all-ins as often as a played table would, and one small pot.
 */
export function playOtherTables(
  startStacks: number[],
  conditions: TableConditions,
  random: RandomSource
): number[] {
  const stacks = startStacks.slice();
  const players = stacks.map((_, player) => player);
  shuffleFront(random, players, players.length);
  for (let tablesLeft = Math.ceil(players.length / conditions.tableMax); tablesLeft > 0; tablesLeft--) {
    const table = players.splice(0, Math.ceil(players.length / tablesLeft));
    if (table.length > 1) playTable(stacks, table, conditions, random);
  }
  return stacks;
}
