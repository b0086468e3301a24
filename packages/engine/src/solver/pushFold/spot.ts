import { startBetting, type AnteType, type BettingState } from "../../betting";

/** At this depth or less, a player who is first in shoves or folds. Deeper, a small raise is too good an option. */
export const PUSH_FOLD_BB = 15;

export interface PushFoldSpot {
  /** In preflop order, before posting: the last is the big blind. */
  stacks: number[];
  smallBlind: number;
  bigBlind: number;
  ante: number;
  anteType: AnteType;
  /** The rest of the tournament, or null to play for chips. */
  field: { otherStacks: number[]; payouts: number[] } | null;
}

/** The spot with its forced bets posted. Seats are the spot's indexes. */
export function postBlinds({ stacks, smallBlind, bigBlind, ante, anteType }: PushFoldSpot): BettingState {
  const button = Math.max(0, stacks.length - 3);
  return startBetting({ stacks, button, smallBlind, bigBlind, ante, anteType });
}

/** What each seat has in the pot once it has called the shover, or gone all-in trying. */
export function stakesAgainst(spot: PushFoldSpot, posted: BettingState, shover: number): number[] {
  const reach = posted.stacks.map((behind, seat) => behind + posted.contributions[seat]);
  const priceOfCall = Math.max(reach[shover], spot.bigBlind + (spot.anteType === "each" ? spot.ante : 0));
  return reach.map((chips) => Math.min(chips, priceOfCall));
}

/** The most that a seat with this stake can win from the chips that the others have put in. */
export function potWithin(stake: number, contributions: readonly number[], deadMoney: number): number {
  let pot = deadMoney;
  for (let seat = 0; seat < contributions.length; seat++) pot += Math.min(stake, contributions[seat]);
  return pot;
}
