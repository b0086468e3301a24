import { cardOf, RANKS, rankOf, rankOfText, suitOf, type Card } from "./notation";

// A class's index is row * 13 + column on the usual grid: AA first, suited hands above the diagonal.
const GRID_SIZE = 13;
const ACE = 12;
const CLASS_NAME = /^([2-9TJQKA])([2-9TJQKA])([so]?)$/;

export const CLASS_COUNT = 169;
export const COMBO_COUNT = 1326;

/** One frequency from 0 to 1 for each of the 169 classes. */
export type ClassWeights = ArrayLike<number>;

/** How a seat plays each class. The four shares of a class sum to 1, and `call` includes a check. */
export interface PreflopPolicy {
  fold: ClassWeights;
  call: ClassWeights;
  raise: ClassWeights;
  shove: ClassWeights;
  raiseTo: number;
}

export interface ClassShape {
  highRank: number;
  lowRank: number;
  suited: boolean;
}

function classOfRanks(firstRank: number, secondRank: number, suited: boolean): number {
  const firstIsRow = firstRank > secondRank === suited;
  return firstIsRow
    ? (ACE - firstRank) * GRID_SIZE + ACE - secondRank
    : (ACE - secondRank) * GRID_SIZE + ACE - firstRank;
}

export const classOf = (first: Card, second: Card): number =>
  classOfRanks(rankOf(first), rankOf(second), suitOf(first) === suitOf(second));

export function classShape(index: number): ClassShape {
  const row = Math.floor(index / GRID_SIZE);
  const column = index % GRID_SIZE;
  return {
    highRank: ACE - Math.min(row, column),
    lowRank: ACE - Math.max(row, column),
    suited: row < column
  };
}

/** "AA", "AKs" or "AKo". */
export function className(index: number): string {
  const { highRank, lowRank, suited } = classShape(index);
  const ranks = RANKS[highRank] + RANKS[lowRank];
  return highRank === lowRank ? ranks : ranks + (suited ? "s" : "o");
}

/** The inverse of `className`, with the ranks in either order; -1 for any other text. */
export function classIndex(name: string): number {
  const [, first, second, suffix] = CLASS_NAME.exec(name) ?? [];
  if (!first || (first === second) !== (suffix === "")) return -1;
  return classOfRanks(rankOfText(first), rankOfText(second), suffix === "s");
}

export function comboCount(index: number): number {
  const column = index % GRID_SIZE;
  const row = (index - column) / GRID_SIZE;
  if (row === column) return 6;
  return row < column ? 4 : 12;
}

/** Every pair of cards in a class, the higher card first. */
export function combosOf(index: number): [Card, Card][] {
  const { highRank, lowRank, suited } = classShape(index);
  const combos: [Card, Card][] = [];
  for (let high = cardOf(highRank, 0); rankOf(high) === highRank; high++) {
    for (let low = cardOf(lowRank, 0); rankOf(low) === lowRank && low < high; low++) {
      if ((suitOf(high) === suitOf(low)) === suited) combos.push([high, low]);
    }
  }
  return combos;
}

/** The share of all 1,326 combinations that a range holds. */
export function rangeShare(weights: ClassWeights): number {
  let combos = 0;
  for (let index = 0; index < CLASS_COUNT; index++) combos += weights[index] * comboCount(index);
  return combos / COMBO_COUNT;
}
