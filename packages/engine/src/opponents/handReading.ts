import { BOARD_SIZES, rivalsOf, type HandLog } from "../betting";
import {
  cardOf,
  classOf,
  comboCount,
  hasKnownSuit,
  parseCard,
  rankOfText,
  suitOf,
  SUITS,
  type Card,
  type CardText,
  type RandomSource
} from "../cards";
import { equityAgainstCombos, type ComboRange } from "../equity";
import type { Sliced } from "../slices";
import { followLine } from "./line";
import { boardOn, rangeOfSeat } from "./plausibleRange";
import { NO_HANDS } from "./ranges";
import { shareOfPots } from "./shareOfPots";
import { readTable } from "./tableRead";

/** The hero's position at one point of a recorded hand, read as an opponent would read its own. */
export interface HandReading {
  /** The hero's share of the pots, each against those of `ranges` that contest it. */
  equity: number;
  /** How much of each of the 169 classes a rival's actions leave plausible. Those yet to enter the pot have none. */
  ranges: { seat: number; weights: number[] }[];
  /** Cards to come that would give the hero a straight or a flush. */
  outs: number;
}

/** A suit is forgotten when it did not matter, so each such card takes the free suit that is rarest in sight. */
export function withLikelySuits(texts: CardText[]): Card[] {
  const seen = texts.filter(hasKnownSuit).map(parseCard);
  const timesSeen = (card: Card): number => seen.filter((other) => suitOf(other) === suitOf(card)).length;
  return texts.map((text) => {
    if (hasKnownSuit(text)) return parseCard(text);
    const [card] = SUITS.map((_, suit) => cardOf(rankOfText(text), suit))
      .filter((candidate) => !seen.includes(candidate))
      .sort((first, second) => timesSeen(first) - timesSeen(second));
    seen.push(card);
    return card;
  });
}

/** Reads a valid hand after its first `actionCount` actions. Opponents' cards in the log are never looked at. */
export function* readHand(
  log: HandLog,
  actionCount: number,
  random: RandomSource,
  samples: number
): Sliced<HandReading> {
  const line = followLine(readTable(log), log.actions.slice(0, actionCount));
  const { street } = line.state;
  const [first, second, ...board] = withLikelySuits([
    ...log.holeCards,
    ...log.board.slice(0, BOARD_SIZES[street])
  ]);
  const isInPot = (rival: number): boolean =>
    street !== "preflop" || line.state.stacks[rival] === 0 || line.steps.some(({ seat }) => seat === rival);
  const rivals = rivalsOf(line.state, log.heroSeat).filter(isInPot);
  const comboRanges: ComboRange[] = [];
  for (const rival of rivals) {
    comboRanges.push(rangeOfSeat(line, rival, board, [first, second]));
    yield;
  }
  const equity = yield* shareOfPots(line.state, log.heroSeat, (seats) => {
    const contesting = comboRanges.filter((_, index) => seats.includes(rivals[index]));
    return equityAgainstCombos([first, second], contesting, board, random, samples);
  });
  const ranges = comboRanges.map(({ combos, weights }, rival) => {
    const byClass = Array.from(NO_HANDS);
    combos.forEach((combo, index) => {
      const handClass = classOf(...combo);
      byClass[handClass] += weights[index] / comboCount(handClass);
    });
    return { seat: rivals[rival], weights: byClass };
  });
  const outs = street === "preflop" ? 0 : boardOn(line, board, street).outs(first, second);
  return { equity, ranges, outs };
}
