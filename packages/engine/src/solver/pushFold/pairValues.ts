import { groupRestOfField, prizesAt, timeGrid } from "../../icm";
import type { PushFoldSpot } from "./spot";

// A spot has some eighty outcomes, too many to run ICM afresh for each. But in each only two stacks change, and
// in ICM's race of clocks a seat's expected prize is linear in each rival's chance of still waiting. So the slopes,
// found once, give every outcome exactly, at a fraction of the cost.

/** What each seat is worth when two of them end with these stacks and the others keep theirs. */
export type PairValues = (first: number, firstStack: number, second: number, secondStack: number) => number[];

/** Slopes are found by dividing by the gap between two stacks, so equal ones are moved this far apart. */
const LEAST_GAP = 1e-5;

interface Moment {
  time: number;
  weight: number;
  /** By seat: the chance of not having placed yet, and the prize to expect from placing now. */
  waiting: number[];
  prizes: number[];
  /** By seat and rival: how that prize grows with the rival's chance of waiting. */
  slopes: number[];
}

function spreadApart(stacks: readonly number[]): number[] {
  const spread: number[] = [];
  for (let stack of stacks) {
    while (spread.some((other) => Math.abs(other - stack) < LEAST_GAP * stack)) stack *= 1 + 2 * LEAST_GAP;
    spread.push(stack);
  }
  return spread;
}

/** Takes prizes by how many seats have placed, and averages out whether the seats in a span have. */
function averageOut(prizes: number[], waiting: number[], from: number, to: number): number[] {
  const averaged = prizes.slice();
  let count = prizes.length;
  for (let seat = from; seat < to; seat++) {
    const stays = waiting[seat];
    count--;
    for (let ahead = 0; ahead < count; ahead++) {
      const later = averaged[ahead + 1];
      averaged[ahead] = later + stays * (averaged[ahead] - later);
    }
  }
  averaged.length = count;
  return averaged;
}

/** The prize that each seat of a span expects, with all the others averaged out. */
function prizesBySeat(prizes: number[], waiting: number[], from: number, to: number): number[] {
  if (to - from === 1) return prizes;
  const middle = (from + to) >> 1;
  const earlier = prizesBySeat(averageOut(prizes, waiting, middle, to), waiting, from, middle);
  return earlier.concat(prizesBySeat(averageOut(prizes, waiting, from, middle), waiting, middle, to));
}

function slopesOf(prizes: number[], waiting: number[]): number[] {
  const seatCount = prizes.length;
  const slopes = new Array<number>(seatCount * seatCount).fill(0);
  for (let seat = 1; seat < seatCount; seat++) {
    for (let rival = 0; rival < seat; rival++) {
      const gap = waiting[rival] - waiting[seat];
      if (gap === 0) continue;
      slopes[seat * seatCount + rival] = slopes[rival * seatCount + seat] =
        (prizes[seat] - prizes[rival]) / gap;
    }
  }
  return slopes;
}

function momentsOf(stacks: number[], otherStacks: number[], payouts: number[]): Moment[] {
  const totalChips = [...stacks, ...otherStacks].reduce((sum, chips) => sum + chips);
  const { tolerance, pointAt } = timeGrid(totalChips, payouts.length, "coarse");
  const rest = groupRestOfField(otherStacks);
  const moments: Moment[] = [];
  for (;;) {
    const { time, weight } = pointAt(moments.length);
    const waiting = stacks.map((stack) => Math.exp(-stack * time));
    const prizes = prizesBySeat(prizesAt(rest, time, payouts, stacks.length), waiting, 0, stacks.length);
    moments.push({ time, weight, waiting, prizes, slopes: slopesOf(prizes, waiting) });
    if (prizes.every((prize) => prize < tolerance * payouts[0])) return moments;
  }
}

function prizeValues(stacks: number[], moments: Moment[]): PairValues {
  const seatCount = stacks.length;
  return (first, firstStack, second, secondStack) => {
    const values = new Array<number>(seatCount).fill(0);
    const firstRow = first * seatCount;
    const secondRow = second * seatCount;
    let firstValue = 0;
    let secondValue = 0;
    for (let index = 0; index < moments.length; index++) {
      const { time, weight, waiting, prizes, slopes } = moments[index];
      const firstWaits = Math.exp(-firstStack * time);
      const secondWaits = Math.exp(-secondStack * time);
      const firstShift = firstWaits - waiting[first];
      const secondShift = secondWaits - waiting[second];
      const slope = slopes[firstRow + second];
      firstValue += weight * firstWaits * (prizes[first] + slope * secondShift);
      secondValue += weight * secondWaits * (prizes[second] + slope * firstShift);

      // For a bystander each shift also tilts the other's slope.
      const gap = waiting[second] - waiting[first];
      const tilt = gap === 0 ? 0 : (firstShift * secondShift) / gap;
      const alongFirst = firstShift + tilt;
      const alongSecond = secondShift - tilt;
      for (let seat = 0; seat < seatCount; seat++) {
        const change = slopes[firstRow + seat] * alongFirst + slopes[secondRow + seat] * alongSecond;
        values[seat] += weight * waiting[seat] * (prizes[seat] + change);
      }
    }
    for (let seat = 0; seat < seatCount; seat++) values[seat] *= stacks[seat];
    values[first] = firstValue * firstStack;
    values[second] = secondValue * secondStack;
    return values;
  };
}

function chipValues(stacks: number[]): PairValues {
  return (first, firstStack, second, secondStack) => {
    const values = stacks.slice();
    values[first] = firstStack;
    values[second] = secondStack;
    return values;
  };
}

/** What is still played for, beyond the prize that everyone is sure of. Empty where nothing is. */
export function prizesAtStake(seatCount: number, field: PushFoldSpot["field"]): number[] {
  if (field === null) return [];
  const playerCount = seatCount + field.otherStacks.length;
  const certain = field.payouts[playerCount - 1] ?? 0;
  return field.payouts
    .slice(0, playerCount)
    .map((payout) => payout - certain)
    .filter((payout) => payout > 0);
}

/** Values outcomes that differ from these positive stacks in two seats, in prizes at stake or else in chips. */
export function preparePairValues(stacks: number[], field: PushFoldSpot["field"]): PairValues {
  const payouts = prizesAtStake(stacks.length, field);
  if (field === null || payouts.length <= 1) return chipValues(stacks);
  const spread = spreadApart(stacks);
  return prizeValues(spread, momentsOf(spread, field.otherStacks, payouts));
}
