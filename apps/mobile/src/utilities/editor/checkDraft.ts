import {
  BOARD_SIZES,
  cardFaults,
  validateHand,
  type HandFault,
  type HandReplay
} from "@trainer/engine/betting";
import { findImpossibleCard } from "@trainer/engine/cards";
import { LIMITS } from "@trainer/shared/schemas";

import { dealtBoard, heldBy } from "./cardSlots";
import type { DraftCards, EditorStep, Play } from "./handDraft";

export type DraftFault = HandFault | { code: "beyondLimits" };

/** The hand as it is saved: board cards that were entered ahead of streets never played are left out. */
export function playedPart(play: Play, { frames }: HandReplay): Play {
  return { ...play, board: play.board.slice(0, frames[frames.length - 1].board.length) };
}

/** What is wrong with the cards, those beyond the streets played included. A duplicate comes first. */
function draftCardFault(cards: DraftCards, play: Play | null): DraftFault | null {
  const board = heldBy(cards, "board");
  const holeCards = heldBy(cards, "hero");
  const shown = play?.opponentCards.flatMap((held) => held.cards) ?? [];
  const duplicate = findImpossibleCard([...holeCards, ...board, ...shown]);
  if (duplicate !== null) return { code: "duplicateCard", card: duplicate };
  if (holeCards.length < 2) return { code: "holeCardCount" };
  const hasGap = dealtBoard(cards).length < board.length;
  if (hasGap || !Object.values(BOARD_SIZES).includes(board.length)) return { code: "boardLength" };
  return (play && cardFaults(play)[0]) ?? null;
}

/** The first thing in the cards or the betting that keeps the hand from being saved. */
export function draftFault(
  cards: DraftCards,
  play: Play | null,
  replay: HandReplay | null
): DraftFault | null {
  const cardFault = draftCardFault(cards, play);
  if (cardFault !== null || play === null || replay === null) return cardFault;
  const { actions } = play;
  if (actions.length > LIMITS.actionsPerHand || actions.some(({ amount }) => amount > LIMITS.chips))
    return { code: "beyondLimits" };
  const validation = validateHand(playedPart(play, replay));
  return validation.ok ? null : validation.faults[0];
}

/** Whether a fault holds the user on a step. Only those that can be mended there do. */
export function blocksStep(fault: DraftFault, step: EditorStep, cards: DraftCards): boolean {
  if (step === "action") return fault.code !== "badRake";
  if (step !== "cards") return false;
  const isInOwnCards = findImpossibleCard([...heldBy(cards, "hero"), ...heldBy(cards, "board")]) !== null;
  return isInOwnCards || fault.code === "holeCardCount" || fault.code === "boardLength";
}
