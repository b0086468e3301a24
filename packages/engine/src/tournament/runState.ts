import type { HandAction, HandLog, Stage } from "../betting";
import type { Card } from "../cards";
import type { PlayStyle, SeatStats } from "../opponents";
import type { AllInLuck, AllInVerdict } from "../solver";
import type { PresetId } from "./presets";

export interface Player {
  /** From 0 to the field size less one, in order of entry. */
  id: number;
  chips: number;
  style: PlayStyle;
  /** Null until the player has sat with the hero. */
  stats: SeatStats | null;
}

/** Everyone who has chips or is yet to enter. */
export interface Field {
  presetId: PresetId;
  /** Hands that every table has played. It sets the level. */
  clock: number;
  /** The hero's table, clockwise. Stacks here move only when a hand is finished. */
  chairs: (Player | null)[];
  /** The players at every other table. */
  others: Player[];
  entrantsToCome: number;
}

/** All that is settled once the cards are dealt. Lists are by seat. */
export interface Deal {
  /** The hand before any action, with no cards in it. */
  opening: HandLog;
  chairs: number[];
  holeCards: Card[][];
  board: Card[];
}

export const LATE_STARTS = ["Bubble", "FinalTable", "HeadsUp"] as const satisfies Stage[];
export type LateStart = (typeof LATE_STARTS)[number];

export interface Finish {
  place: number;
  /** In payout units. */
  payout: number;
}

export interface HandReview {
  verdicts: AllInVerdict[];
  luck: AllInLuck | null;
}

export interface KeptHand {
  /** Counted from 1 over the hero's hands. */
  handNumber: number;
  log: HandLog;
  resultChips: number;
  verdicts: AllInVerdict[];
}

/** What the summary needs. It stays small: one number a hand and a few whole hands. */
export interface RunHistory {
  /** The hero's chips at the start, and then after each hand. */
  stacks: number[];
  /** The largest first, by big blinds won or lost. */
  biggestHands: KeptHand[];
  /** Hands with an all-in mistake, the costliest first. */
  costliestDecisions: KeptHand[];
  /** Play: how the hero's all-in decisions were judged, and the payout units that the mistakes cost. */
  judgements: Record<AllInVerdict["judgement"], number>;
  mistakeCost: number;
  /** Luck: results less expectation, summed over the all-ins that had cards to come. */
  luck: AllInLuck & { allIns: number };
}

/** A run as plain JSON. Nothing changes one in place: every step returns a new one. */
export interface RunState extends Field {
  state: "Active" | "Busted" | "Won" | "Abandoned";
  /** Null for a run played from its first hand. */
  startedFrom: LateStart | null;
  heroId: number;
  /** The hero's finished hands. */
  handsPlayed: number;
  lastBigBlindChair: number;
  /** Null between hands. It holds every card, so draw from `handLogOf`. */
  hand: { deal: Deal; actions: HandAction[] } | null;
  finish: Finish | null;
  history: RunHistory;
}
