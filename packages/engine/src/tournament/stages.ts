import type { Stage } from "../betting";

export const LATE_REG_LEVELS = 3;

export interface StageFacts {
  level: number;
  playersLeft: number;
  paidPlaces: number;
  tableMax: number;
}

/** The most players that can be left on the bubble. */
export function bubbleStart({ paidPlaces, tableMax }: Pick<StageFacts, "paidPlaces" | "tableMax">): number {
  return paidPlaces + tableMax + 1;
}

export function stageOf(facts: StageFacts): Stage {
  const { level, playersLeft, paidPlaces, tableMax } = facts;
  if (playersLeft <= 2) return "HeadsUp";
  if (playersLeft <= tableMax) return "FinalTable";
  if (playersLeft <= paidPlaces) return "ITM";
  if (playersLeft <= paidPlaces + 2) return "HandForHand";
  if (playersLeft <= bubbleStart(facts)) return "Bubble";
  return level <= LATE_REG_LEVELS ? "LateReg" : "Middle";
}
