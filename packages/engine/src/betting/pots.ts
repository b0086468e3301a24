import type { Pot } from "./frames";
import type { BettingState } from "./state";

/** Cuts `paid` into layers, one at each all-in. A player with chips left can still win them all. */
function layerPots(state: BettingState, paid: number[]): Pot[] {
  const { seatCount, button, folded, stacks } = state;
  let contenders: number[] = [];
  for (let step = 1; step <= seatCount; step++) {
    const seat = (button + step) % seatCount;
    if (!folded[seat]) contenders.push(seat);
  }

  const pots: Pot[] = [];
  let layered = 0;
  while (contenders.length > 0) {
    let cap = Infinity;
    for (let index = 0; index < contenders.length; index++) {
      const seat = contenders[index];
      if (stacks[seat] === 0 && paid[seat] < cap) cap = paid[seat];
    }
    let upToCap = state.deadMoney;
    for (let seat = 0; seat < seatCount; seat++) upToCap += paid[seat] < cap ? paid[seat] : cap;
    if (upToCap > layered) pots.push({ amount: upToCap - layered, seats: contenders });
    if (cap === Infinity) break;
    layered = upToCap;
    contenders = contenders.filter((seat) => stacks[seat] > 0 || paid[seat] > cap);
  }
  return pots;
}

/** The main pot and then the side pots, this street's wagers included. */
export function potsOf(state: BettingState): Pot[] {
  return layerPots(state, state.contributions);
}

/** The pots that a seat could win once it has matched the bet, or called for all that it has. */
export function potsOnCalling(state: BettingState, seat: number): Pot[] {
  const [paid, stacks] = [state.contributions.slice(), state.stacks.slice()];
  const call = Math.min(stacks[seat], state.currentBet - state.wagers[seat]);
  paid[seat] += call;
  stacks[seat] -= call;
  return layerPots({ ...state, stacks }, paid).filter(({ seats }) => seats.includes(seat));
}

/** The pots without the wagers that are still in front of the seats. */
export function gatheredPots(state: BettingState): Pot[] {
  return layerPots(
    state,
    state.contributions.map((chips, seat) => chips - state.wagers[seat])
  );
}

/** Equal shares, with the odd chips going one each to the first winners. */
export function splitPot(amount: number, winnerCount: number): number[] {
  const oddChips = amount % winnerCount;
  const share = (amount - oddChips) / winnerCount;
  const shares: number[] = [];
  for (let index = 0; index < winnerCount; index++) shares.push(index < oddChips ? share + 1 : share);
  return shares;
}

export interface Award {
  /** The winners of one pot, from the button's left, and what each takes. */
  seats: number[];
  amounts: number[];
}

function strongestOf(seats: number[], strengths: ArrayLike<number>): number[] {
  let strongest = [seats[0]];
  for (let index = 1; index < seats.length; index++) {
    const lead = strengths[seats[index]] - strengths[strongest[0]];
    if (lead > 0) strongest = [seats[index]];
    else if (lead === 0) strongest.push(seats[index]);
  }
  return strongest;
}

/**
 * Pays out a hand whose betting is over, leaving `state` as it is. `strengths` is by seat, higher wins,
 * and is read only for seats that contest a pot.
 */
export function settle(
  state: BettingState,
  strengths: ArrayLike<number>
): { finalStacks: number[]; awards: Award[] } {
  const finalStacks = state.stacks.slice();
  const awards = potsOf(state).map((pot) => {
    const seats = strongestOf(pot.seats, strengths);
    const amounts = splitPot(pot.amount, seats.length);
    for (let index = 0; index < seats.length; index++) finalStacks[seats[index]] += amounts[index];
    return { seats, amounts };
  });
  return { finalStacks, awards };
}
