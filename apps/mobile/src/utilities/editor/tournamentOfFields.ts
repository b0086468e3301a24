import type { TournamentContext } from "@trainer/engine/betting";

import { readAmount } from "../../i18n/amounts/readAmount";
import type { HandFields } from "./handDraft";
import { readPayouts } from "./payoutLines";

/** Null for an empty field, and NaN for one that cannot be read. */
export function readPlayersLeft(typed: string, locale: string): number | null {
  const reading = readAmount(typed, { kind: "chips", locale });
  if (reading.ok) return reading.value;
  return reading.code === "empty" ? null : NaN;
}

export const hasTournamentFields = ({
  source,
  stage,
  playersLeft,
  averageStack,
  payouts
}: HandFields): boolean =>
  source !== "Cash" && (stage !== null || averageStack !== null || (playersLeft + payouts).trim() !== "");

export function tournamentOf(fields: HandFields, locale: string): TournamentContext | null {
  if (!hasTournamentFields(fields)) return null;
  const reading = readPayouts(fields.payouts, locale);
  return {
    stage: fields.stage,
    playersLeft: readPlayersLeft(fields.playersLeft, locale),
    averageStack: fields.averageStack,
    payouts: reading.ok ? reading.payouts : [],
    otherStacks: null
  };
}
