import type { CardText } from "../cards";
import type { HandEvent, SeatAction, TableFrame } from "./frames";
import { handsBySeat, type HandLog } from "./handLog";
import { gatheredPots } from "./pots";
import { positionOfSeat } from "./seats";
import { NOBODY, type BettingState } from "./state";
import type { Street } from "./vocabulary";

const knownChips = (chips: number): number | null => (chips === Infinity ? null : chips);

/** Gives a function that, told of each event once `state` shows it, makes the frame for that moment. */
export function frameRecorder(log: HandLog, state: BettingState): (event: HandEvent) => TableFrame {
  const { button, bigBlind, seatCount } = state;
  const hands = handsBySeat(log);
  const positions = hands.map((_, seat) => positionOfSeat(seat, button, seatCount));
  const shown = hands.map(() => false);
  const won = hands.map(() => 0);
  let lastActions = hands.map((): SeatAction | null => null);
  let actionCount = 0;
  let street: Street = "preflop";
  let board: CardText[] = [];

  function note(event: HandEvent): void {
    if (event.kind === "action") {
      actionCount++;
      lastActions[event.seat] = { type: event.type, amount: event.amount, allIn: event.allIn };
    } else if (event.kind === "deal") {
      street = event.street;
      board = [...board, ...event.cards];
      lastActions = lastActions.map((action) => (action?.type === "fold" ? action : null));
    } else if (event.kind === "show") {
      shown[event.seat] = true;
    } else if (event.kind === "win") {
      event.seats.forEach((seat, index) => (won[seat] += event.amounts[index]));
    }
  }

  return (event) => {
    note(event);
    return {
      event,
      actionCount,
      street,
      board,
      pot: state.pot,
      pots: gatheredPots(state),
      button,
      bigBlind,
      toAct: state.toAct === NOBODY ? null : state.toAct,
      seats: hands.map((cards, seat) => ({
        seat,
        position: positions[seat],
        chips: knownChips(state.stacks[seat] + won[seat]),
        wager: state.wagers[seat],
        folded: state.folded[seat],
        allIn: state.stacks[seat] + won[seat] === 0,
        cards,
        shown: shown[seat],
        lastAction: lastActions[seat],
        won: won[seat]
      }))
    };
  };
}
