import { deckWithout, DECK_SIZE, suitOf, SUITS, type Card } from "../cards";
import { flushStrength, rankKeyOf, rankStrength, suitedRanksOf } from "../evaluator";
import type { Sliced } from "../slices";
import { awardPots, BOARD_SIZE, toEquities } from "./potShares";
import { rankDraws, suitedDraws } from "./rankDraws";

const FLUSH_SIZE = 5;
const HANDS_PER_SLICE = 2500;

interface Tally {
  /** Each player's hole cards with the board so far. */
  rankKeys: number[];
  strengths: number[];
  shares: number[];
}

/** Awards `ways` pots by ranks alone, and leaves each player's strength in the tally. */
function awardByRanks({ rankKeys, strengths, shares }: Tally, drawnKey: number, ways: number): void {
  for (let player = rankKeys.length - 1; player >= 0; player--) {
    strengths[player] = rankStrength(rankKeys[player] + drawnKey);
  }
  awardPots(strengths, ways, shares);
}

function* awardIgnoringSuits(tally: Tally, deck: Card[], toCome: number): Sliced<void> {
  const { rankKeys, ways } = rankDraws(deck, toCome);
  const drawsPerSlice = Math.floor(HANDS_PER_SLICE / tally.rankKeys.length);
  for (let draw = 0; draw < rankKeys.length; draw++) {
    if (draw % drawsPerSlice === 0) yield;
    awardByRanks(tally, rankKeys[draw], ways[draw]);
  }
}

/** Takes back the pots of the run-outs that give someone a flush in this suit, and awards them again. */
function* correctForFlushes(
  tally: Tally,
  holdings: Card[][],
  deck: Card[],
  toCome: number,
  suit: number
): Sliced<void> {
  const { strengths, shares } = tally;
  const isSuited = (card: Card): boolean => suitOf(card) === suit;
  const offSuit = deck.filter((card) => !isSuited(card));
  const heldRanks = holdings.map((cards) => suitedRanksOf(cards, suit));
  const mostHeld = Math.max(...holdings.map((cards) => cards.filter(isSuited).length));
  const flushes = holdings.map(() => 0);
  const playerCount = holdings.length;
  let handsRated = 0;
  for (let suitedCount = Math.max(0, FLUSH_SIZE - mostHeld); suitedCount <= toCome; suitedCount++) {
    yield;
    const { rankKeys, ways } = rankDraws(offSuit, toCome - suitedCount);
    for (const { rankKey, ranks } of suitedDraws(deck.filter(isSuited), suitedCount)) {
      for (let player = 0; player < playerCount; player++)
        flushes[player] = flushStrength(heldRanks[player] | ranks);
      for (let draw = rankKeys.length - 1; draw >= 0; draw--) {
        awardByRanks(tally, rankKey + rankKeys[draw], -ways[draw]);
        for (let player = 0; player < playerCount; player++)
          strengths[player] = flushes[player] || strengths[player];
        awardPots(strengths, ways[draw], shares);
      }
      handsRated += 2 * playerCount * rankKeys.length;
      if (handsRated < HANDS_PER_SLICE) continue;
      handsRated = 0;
      yield;
    }
  }
}

/**
 * Each hand's exact share of the pot, ties split. Run-outs are counted by ranks and only those with a flush by
 * suit, which turns the 1.7 million boards of a preflop all-in into some tens of thousands.
 */
export function* exactEquity(hands: readonly (readonly Card[])[], board: readonly Card[]): Sliced<number[]> {
  const seen = [...hands.flat(), ...board];
  const deck = deckWithout(seen);
  const toCome = BOARD_SIZE - board.length;
  if (toCome < 0 || deck.length + seen.length !== DECK_SIZE || hands.some((hand) => hand.length !== 2)) {
    throw new RangeError("Equity needs two cards a hand, at most five on the board, and no card twice");
  }
  const holdings = hands.map((hand) => [...hand, ...board]);
  const tally = {
    rankKeys: holdings.map(rankKeyOf),
    strengths: hands.map(() => 0),
    shares: hands.map(() => 0)
  };
  yield* awardIgnoringSuits(tally, deck, toCome);
  // A flush needs three of its suit on the board, so no run-out is corrected twice.
  for (const suit of SUITS.keys()) yield* correctForFlushes(tally, holdings, deck, toCome, suit);
  return toEquities(tally.shares);
}
