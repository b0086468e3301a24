import { BOARD_SIZES, MAX_SEATS } from "../../betting";
import { randomUnit, type Card, type RandomSource } from "../../cards";
import { takeFreeCard } from "../../equity";
import { boardEvaluator } from "../../evaluator";
import type { Sliced } from "../../slices";
import { preflopWinChance } from "../preflopEquity";
import type { Decision, Ending, PlayNode } from "./playTree";
import type { TableDeal } from "./tableDeals";

const DEALS_PER_BATCH = 4000;
const MOST_DEALS = 24_000;
const DEALS_PER_SLICE = 30;

/** In payout units. */
export interface ChoiceValues {
  foldValue: number;
  allInValue: number;
  /** The standard error of their difference. */
  error: number;
  /** How often going in leaves the hero with betting to come after the flop. */
  unfinishedShare: number;
}

function chooseOption({ options }: Decision, handClass: number, random: RandomSource): number {
  let roll = randomUnit(random);
  for (let option = 0; option < options.length; option++) {
    roll -= options[option].weights[handClass];
    if (roll < 0) return option;
  }
  return 0;
}

const strengths = new Array<number>(MAX_SEATS).fill(0);

/** Two hands need no board: the table knows how often each wins. */
function duelPrize({ showdownSeats: [first, second], prizeOf }: Ending, classes: number[]): number {
  const wins = preflopWinChance(classes[first], classes[second]);
  const losses = preflopWinChance(classes[second], classes[first]);
  strengths[second] = 0;
  strengths[first] = 1;
  const ifWin = prizeOf(strengths);
  strengths[first] = -1;
  const ifLose = prizeOf(strengths);
  strengths[first] = 0;
  return wins * ifWin + losses * ifLose + (1 - wins - losses) * prizeOf(strengths);
}

function prizeAt(ending: Ending, { cards, classes, taken }: TableDeal, random: RandomSource): number {
  const { showdownSeats, prizeOf } = ending;
  if (showdownSeats.length === 1) return prizeOf(strengths);
  if (showdownSeats.length === 2) return duelPrize(ending, classes);
  const board: Card[] = [];
  while (board.length < BOARD_SIZES.river) board.push(takeFreeCard(random, taken));
  for (const card of board) taken[card] = 0;
  const strengthOf = boardEvaluator(board);
  for (const seat of showdownSeats) strengths[seat] = strengthOf(cards[2 * seat], cards[2 * seat + 1]);
  return prizeOf(strengths);
}

function* playToEnding(root: PlayNode, classes: number[], random: RandomSource): Sliced<Ending> {
  let node = root;
  while (node.seat !== null) {
    const option = chooseOption(node, classes[node.seat], random);
    if (node.next[option] === undefined) yield;
    node = node.next[option] ??= node.grow(option);
  }
  return node;
}

/**
 * Plays both of the hero's choices out on the same deals, in batches until the values are precise enough.
 * Null if no deal fits what the opponents have done.
 */
export function* valueChoices(
  { ifFold, ifAllIn }: { ifFold: PlayNode; ifAllIn: PlayNode },
  deal: TableDeal,
  random: RandomSource,
  isPreciseEnough: (values: ChoiceValues) => boolean
): Sliced<ChoiceValues | null> {
  let foldSum = 0;
  let gainSum = 0;
  let squareSum = 0;
  let unfinished = 0;
  for (let count = 1; ; count++) {
    if (count % DEALS_PER_SLICE === 0) yield;
    if (!deal.redeal()) return null;
    const foldPrize = prizeAt(yield* playToEnding(ifFold, deal.classes, random), deal, random);
    const ending = yield* playToEnding(ifAllIn, deal.classes, random);
    const gain = prizeAt(ending, deal, random) - foldPrize;
    foldSum += foldPrize;
    gainSum += gain;
    squareSum += gain * gain;
    if (ending.isUnfinished) unfinished++;
    if (count % DEALS_PER_BATCH !== 0) continue;

    const values = {
      foldValue: foldSum / count,
      allInValue: (foldSum + gainSum) / count,
      error: Math.sqrt(Math.max(0, squareSum - (gainSum * gainSum) / count)) / count,
      unfinishedShare: unfinished / count
    };
    if (count >= MOST_DEALS || isPreciseEnough(values)) return values;
  }
}
