import { utcDayOf } from "@trainer/shared/rules";

import { isoTime } from "../../lib/clock";
import type { Database } from "../../lib/database";

interface DealTerms {
  now: number;
  plansRenew: boolean;
  freeLimit: number;
}

interface DealOutcome {
  allowed: boolean;
  used: number;
  paid: boolean;
}

export interface TrainingRepository {
  /** Null for an unknown user. */
  takeDeal(userId: string, dealId: string, terms: DealTerms): Promise<DealOutcome | null>;
  usageHistory(userId: string): Promise<{ utcDate: string; soloHands: number }[]>;
}

export function trainingRepository(database: Database): TrainingRepository {
  return {
    async takeDeal(userId, dealId, { now, plansRenew, freeLimit }) {
      const [{ outcome }] = await database.$queryRaw<{ outcome: DealOutcome | null }[]>`
        SELECT take_deal(
          ${userId}::uuid, ${dealId}::uuid, ${isoTime(now)}::text::timestamp, ${plansRenew}::boolean, ${freeLimit}::integer
        ) AS outcome`;
      return outcome;
    },
    async usageHistory(userId) {
      const days = await database.dailyUsage.findMany({ where: { userId }, orderBy: { utcDate: "asc" } });
      return days.map(({ utcDate, soloHands }) => ({ utcDate: utcDayOf(utcDate.getTime()), soloHands }));
    }
  };
}
