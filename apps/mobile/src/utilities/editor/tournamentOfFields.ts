import type { TournamentContext } from "@trainer/engine/betting";

import { readCount } from "../../i18n/amounts/readAmount";
import type { HandFields } from "./handDraft";
import { readPayouts } from "./payoutLines";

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
    playersLeft: readCount(fields.playersLeft, locale),
    averageStack: fields.averageStack,
    payouts: reading.ok ? reading.payouts : [],
    otherStacks: null
  };
}
