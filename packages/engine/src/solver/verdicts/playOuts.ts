import { BOARD_SIZES, MAX_SEATS } from "../../betting";
import { randomUnit, shuffleFront, type RandomSource } from "../../cards";
import { boardEvaluator } from "../../evaluator";
import type { Sliced } from "../../slices";
import type { Decision, Ending, PlayNode } from "./playTree";
import type { TableDeal } from "./tableDeals";

const DEALS_PER_BATCH = 2000;
const MOST_DEALS = 16_000;
const DEALS_PER_SLICE = 20;
/** As many as a nine-seat deal leaves cards for. */
const BOARDS_IF_ALL_IN = 6;
/** Who wins a showdown among the others hardly moves the hero's prize. */
const BOARDS_IF_FOLD = 1;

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

/** The mean over several boards cut from one shuffle. They share no card, so their luck largely cancels. */
function prizeAt(
  { showdownSeats, prizeOf }: Ending,
  deal: TableDeal,
  boardCount: number,
  random: RandomSource
): number {
  if (showdownSeats.length === 1) return prizeOf(strengths);
  const { cards } = deal;
  const stub = deal.stub();
  const cardCount = boardCount * BOARD_SIZES.river;
  shuffleFront(random, stub, cardCount);
  let sum = 0;
  for (let first = 0; first < cardCount; first += BOARD_SIZES.river) {
    const strengthOf = boardEvaluator(stub.slice(first, first + BOARD_SIZES.river));
    for (let place = 0; place < showdownSeats.length; place++) {
      const seat = showdownSeats[place];
      strengths[seat] = strengthOf(cards[2 * seat], cards[2 * seat + 1]);
    }
    sum += prizeOf(strengths);
  }
  return sum / boardCount;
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
    const foldPrize = prizeAt(
      yield* playToEnding(ifFold, deal.classes, random),
      deal,
      BOARDS_IF_FOLD,
      random
    );
    const ending = yield* playToEnding(ifAllIn, deal.classes, random);
    const gain = prizeAt(ending, deal, BOARDS_IF_ALL_IN, random) - foldPrize;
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
