import {
  bettingAfter,
  BOARD_SIZES,
  type ActionFault,
  type BettingState,
  type HandAction
} from "@trainer/engine/betting";
import { useState } from "react";

import {
  clearWinners,
  enterActions,
  pickWinners,
  removeActions,
  takeBackLast
} from "@/utilities/editor/actionEdits";
import { firstEmptySlot } from "@/utilities/editor/cardSlots";
import type { Play } from "@/utilities/editor/handDraft";

import { useCardEntry, type CardEntry } from "./useCardEntry";
import type { DraftState } from "./useEditorDraft";
import type { LiveHand } from "./useHandEditor";

export interface ActionEntry {
  cardEntry: CardEntry;
  /** Where the next move is written: over an action that was chosen, at the first illegal one, or at the end. */
  index: number;
  /** The betting just before `index`. */
  betting: BettingState;
  isChanging: boolean;
  /** Why the action at `index` no longer fits. */
  misfit: ActionFault | null;
  canUndo: boolean;
  /** Null goes back to what the hand needs next. */
  choose: (index: number | null) => void;
  /** Goes straight to the winner of an all-in whose run-out is forgotten. */
  skipBoard: () => void;
  enter: (actions: HandAction[]) => void;
  remove: (count: number) => void;
  pickWinners: (potIndex: number, seats: number[]) => void;
  clearWinners: () => void;
  undo: () => void;
}

export function useActionEntry(state: DraftState, { play, replay: { next } }: LiveHand): ActionEntry {
  const { cards } = state.draft;
  const [chosen, setChosen] = useState<number | null>(null);
  const [skipsBoard, setSkipsBoard] = useState(false);
  const wantsCard =
    (next.kind === "board" && !skipsBoard) || (play.board.length > 0 && play.board.length < BOARD_SIZES.flop);
  const wantedSlot = chosen === null && wantsCard ? firstEmptySlot(cards, "board") : null;
  const cardEntry = useCardEntry(cards, wantedSlot, (edited) => state.enter({ cards: edited }));
  const illegal = next.kind === "illegal" ? next : null;
  const index = chosen ?? illegal?.actionIndex ?? play.actions.length;

  function choose(actionIndex: number | null): void {
    setChosen(actionIndex === illegal?.actionIndex ? null : actionIndex);
    setSkipsBoard(false);
    cardEntry.release();
  }

  function commit(edited: Play): void {
    state.enter({ play: edited });
    choose(null);
  }

  return {
    cardEntry,
    index,
    betting: bettingAfter(play, index),
    isChanging: chosen !== null,
    misfit: chosen === null ? (illegal?.code ?? null) : null,
    canUndo: state.hasHistory || play.actions.length > 0,
    choose,
    skipBoard() {
      cardEntry.release();
      setSkipsBoard(true);
    },
    enter: (actions) => commit(enterActions(play, index, actions)),
    remove: (count) => commit(removeActions(play, index, count)),
    pickWinners: (potIndex, seats) => commit(pickWinners(play, potIndex, seats)),
    clearWinners: () => commit(clearWinners(play)),
    undo() {
      if (!skipsBoard) state.undo({ play: takeBackLast(play) });
      choose(null);
    }
  };
}
