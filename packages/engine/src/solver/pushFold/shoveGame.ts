import type { BettingState } from "../../betting";
import type { PairValues } from "./pairValues";
import { RIVAL_COMBOS, type RangeTally } from "./rangeTally";
import { potWithin, stakesAgainst, type PushFoldSpot } from "./spot";

/** The part of its pot that a random hand, all-in from the blinds, takes from two hands that chose to play. */
const BLIND_ALL_IN_EQUITY = 0.25;

/** A spot's chips once the blinds are in, and the worth of what can become of them. */
export interface PostedTable {
  spot: PushFoldSpot;
  posted: BettingState;
  /** What each seat keeps if it stays out. */
  keptStacks: number[];
  valuesOf: PairValues;
}

/** The shover against one caller. Values are by seat. */
export interface Duel {
  caller: number;
  stake: number;
  /** The caller is all-in already, or has nothing to add. */
  isForced: boolean;
  shoverWins: number[];
  callerWins: number[];
}

/** What follows when everyone has folded to one seat. Values are by seat. */
export interface ShoveGame {
  shover: number;
  isForced: boolean;
  uncalled: number[];
  /** In seat order. */
  duels: Duel[];
  /** Indexes of `duels`, largest stake first. Of several callers, the largest decides the shover's fate. */
  byStake: number[];
}

export function keptStacksOf({ stacks, contributions, deadMoney }: BettingState): number[] {
  return stacks.map((behind, seat) => {
    const stake = contributions[seat];
    return behind || BLIND_ALL_IN_EQUITY * (stake + potWithin(stake, contributions, deadMoney));
  });
}

/** The chips that two seats have between them, pot included, when the others keep theirs. */
function chipsOfPair({ posted, keptStacks }: PostedTable, first: number, second: number): number {
  let chips = posted.pot;
  for (let seat = 0; seat < posted.seatCount; seat++) {
    chips += posted.stacks[seat] - (seat === first || seat === second ? 0 : keptStacks[seat]);
  }
  return chips;
}

/** By seat: the values when one seat takes the pot with no showdown. */
export function uncontestedValues(table: PostedTable, winner: number): number[] {
  const bystander = winner === 0 ? 1 : 0;
  const kept = table.keptStacks[bystander];
  return table.valuesOf(winner, Math.max(0, chipsOfPair(table, winner, bystander) - kept), bystander, kept);
}

/** By seat: the values when two seats put in their stakes and the first wins. */
function duelValues(table: PostedTable, stakes: number[], winner: number, loser: number): number[] {
  const { stacks, contributions: postedChips, deadMoney } = table.posted;
  const contributions = postedChips.slice();
  contributions[winner] = stakes[winner];
  contributions[loser] = stakes[loser];
  const winnerBehind = stacks[winner] + postedChips[winner] - stakes[winner];
  const loserBehind = stacks[loser] + postedChips[loser] - stakes[loser];
  // What all-in blinds keep comes out of the main pot and the loser's side pot alike.
  const pots = Math.max(0, chipsOfPair(table, winner, loser) - winnerBehind - loserBehind);
  const largerStake = Math.max(stakes[winner], stakes[loser]);
  const winnerShare =
    potWithin(stakes[winner], contributions, deadMoney) / potWithin(largerStake, contributions, deadMoney);
  const won = pots * winnerShare;
  return table.valuesOf(winner, winnerBehind + won, loser, loserBehind + pots - won);
}

function duelOf(table: PostedTable, stakes: number[], shover: number, caller: number): Duel {
  return {
    caller,
    stake: stakes[caller],
    isForced: stakes[caller] <= table.posted.contributions[caller],
    shoverWins: duelValues(table, stakes, shover, caller),
    callerWins: duelValues(table, stakes, caller, shover)
  };
}

export function shoveGameOf(table: PostedTable, shover: number): ShoveGame {
  const stakes = stakesAgainst(table.spot, table.posted, shover);
  const duels: Duel[] = [];
  for (let caller = shover + 1; caller < stakes.length; caller++) {
    duels.push(duelOf(table, stakes, shover, caller));
  }
  return {
    shover,
    isForced: table.posted.stacks[shover] === 0,
    uncalled: uncontestedValues(table, shover),
    duels,
    byStake: duels.map((_, index) => index).sort((first, second) => duels[second].stake - duels[first].stake)
  };
}

/**
 * What `seat` is worth after a shove with `handClass`, while the callers from duel `fromDuel` on have yet to act.
 * `calls` holds their ranges, by duel.
 */
export function valueAfterShove(
  game: ShoveGame,
  calls: RangeTally[],
  handClass: number,
  seat: number,
  fromDuel: number
): number {
  const { duels, byStake } = game;
  let value = 0;
  let nobodyYet = 1;
  for (let place = 0; place < byStake.length; place++) {
    const index = byStake[place];
    if (index < fromDuel) continue;
    const { met, won } = calls[index];
    const { shoverWins, callerWins } = duels[index];
    const ifLost = callerWins[seat];
    value += nobodyYet * (met[handClass] * ifLost + won[handClass] * (shoverWins[seat] - ifLost));
    nobodyYet *= 1 - met[handClass] / RIVAL_COMBOS;
  }
  return value / RIVAL_COMBOS + nobodyYet * game.uncalled[seat];
}

/** The equity at which a call is worth as much as a fold, given the ranges of the callers behind. */
export function equityToCall(
  game: ShoveGame,
  calls: RangeTally[],
  typicalShove: number,
  index: number
): number {
  const { caller, isForced, shoverWins, callerWins } = game.duels[index];
  if (isForced) return 0;
  const ifFold = valueAfterShove(game, calls, typicalShove, caller, index + 1);
  return (ifFold - shoverWins[caller]) / (callerWins[caller] - shoverWins[caller]);
}
