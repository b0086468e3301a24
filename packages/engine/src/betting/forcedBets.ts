import type { PostKind } from "./frames";
import { bigBlindSeat, smallBlindSeat } from "./seats";
import { addWager, takeChips, type BettingState } from "./state";
import type { TableSetup } from "./vocabulary";

type PostListener = (seat: number, blind: PostKind, amount: number) => void;

/** Posts antes, blinds and the straddle, and gives the seat of the last blind, after which action starts. */
export function postForcedBets(state: BettingState, setup: TableSetup, onPost?: PostListener): number {
  const { seatCount, button } = state;
  const small = smallBlindSeat(button, seatCount);
  const big = bigBlindSeat(button, seatCount);

  if (setup.anteType === "each") {
    for (let step = 0; step < seatCount; step++) {
      const seat = (small + step) % seatCount;
      const ante = takeChips(state, seat, setup.ante);
      state.contributions[seat] = ante;
      onPost?.(seat, "ante", ante);
    }
  }

  const smallPosted = addWager(state, small, setup.smallBlind);
  onPost?.(small, "small", smallPosted);
  const bigPosted = addWager(state, big, setup.bigBlind);
  onPost?.(big, "big", bigPosted);

  if (setup.anteType === "bigBlind") {
    state.deadMoney = takeChips(state, big, setup.ante);
    onPost?.(big, "ante", state.deadMoney);
  }

  if (!setup.straddle) return big;
  const straddler = (big + 1) % seatCount;
  const straddlePosted = addWager(state, straddler, setup.straddle);
  onPost?.(straddler, "straddle", straddlePosted);
  return straddler;
}
