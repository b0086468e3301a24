import type { HandAction } from "../betting";

export const ASSESSMENTS = ["good", "close", "mistake", "unjudged"] as const;
export type Assessment = (typeof ASSESSMENTS)[number];

/** Why a decision got its assessment. A reason always comes with the same one. */
export const ASSESSMENT_OF = {
  allInRight: "good",
  allInClose: "close",
  allInWrong: "mistake",
  followsReference: "good",
  edgeOfRange: "close",
  otherWayIn: "close",
  outsideRange: "mistake",
  foldedPlayable: "mistake",
  oversized: "mistake",
  foldedForFree: "mistake",
  pricedIn: "good",
  pricedOut: "good",
  nearPrice: "close",
  impliedOdds: "close",
  calledShort: "mistake",
  foldedAhead: "mistake",
  valueBet: "good",
  semiBluff: "good",
  nothingToBet: "good",
  checkToRaiser: "good",
  slowPlay: "close",
  missedValue: "mistake",
  costlyBluff: "mistake",
  needsFolds: "unjudged",
  suitsMatter: "unjudged"
} as const satisfies Record<string, Assessment>;
export type CoachReason = keyof typeof ASSESSMENT_OF;

export type FoundLeak =
  | "openTooWide"
  | "openTooTight"
  | "callTooWide"
  | "foldTooMuch"
  | "shoveTooWide"
  | "missedShove"
  | "ignoredIcm"
  | "blindDefence"
  | "betSizing"
  | "missedValue"
  | "badBluff";

export type Play = Pick<HandAction, "type" | "amount">;

export interface Finding {
  reason: CoachReason;
  betterLine?: Play;
  /** Only a mistake shows one. */
  leak?: FoundLeak;
  /** How often a bet must win the pot at once to break even as a pure bluff. */
  foldsNeeded?: number;
}
