import { refitHand, seatOfPosition, setupFaults, type HandLog } from "@trainer/engine/betting";

import { dealtBoard, heldBy } from "./cardSlots";
import type { DraftContent, Play } from "./handDraft";
import { positionIn, tableOf } from "./tableOfFields";

/** Players keep their positions at another table. One whose position it lacks leaves with their actions. */
function reseat(play: Play, table: HandLog): Play {
  const seatNow = (seat: number): number =>
    seatOfPosition(positionIn(play, seat), table.button, table.stacks.length);
  const stays = (_: unknown, index: number): boolean => seatNow(play.actions[index].seat) >= 0;
  return {
    ...play,
    button: table.button,
    stacks: table.stacks.map(({ seat }) => ({
      seat,
      chips: play.stacks.find((stack) => seatNow(stack.seat) === seat)?.chips ?? null
    })),
    actions: play.actions.filter(stays).map((action) => ({ ...action, seat: seatNow(action.seat) })),
    origins: play.origins.filter(stays),
    pickedWinners: play.pickedWinners.map((seats) => seats.map(seatNow))
  };
}

/**
 * The hand that a draft describes now; null while its table cannot be dealt. The actions are fitted afresh
 * from the last one entered, so a stack that passes through "2" on its way to "25,000" harms none of them.
 */
export function playOf({ fields, cards, play }: DraftContent): Play | null {
  const table = tableOf(fields);
  if (table === null || setupFaults(table).length > 0) return null;

  const dealt: Play = {
    ...table,
    origins: [],
    holeCards: heldBy(cards, "hero"),
    board: dealtBoard(cards),
    opponentCards: table.stacks
      .map(({ seat }) => ({ seat, cards: heldBy(cards, positionIn(table, seat)) }))
      .filter(({ seat, cards: held }) => seat !== table.heroSeat && held.length > 0)
  };
  if (play === null) return dealt;
  const before = reseat(play, table);
  const { actions, origins, pickedWinners } = before;
  return refitHand(before, { ...dealt, actions, origins, pickedWinners });
}
