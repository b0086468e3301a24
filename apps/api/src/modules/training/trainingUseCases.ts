import { PLANS, usageAt } from "@trainer/shared/rules";
import type { DealReply } from "@trainer/shared/schemas";

import type { Clock } from "../../lib/clock";
import type { Accounts } from "../accounts/accountsUseCases";
import type { TrainingRepository } from "./trainingRepository";

interface TrainingDependencies {
  repository: TrainingRepository;
  accounts: Accounts;
  clock: Clock;
  plansRenew: boolean;
}

export async function requestDeal(
  { repository, accounts, clock, plansRenew }: TrainingDependencies,
  userId: string,
  dealId: string
): Promise<DealReply> {
  const now = clock();
  const outcome = await repository.takeDeal(userId, dealId, {
    now,
    plansRenew,
    freeLimit: PLANS.Free.dailyHands
  });
  if (!outcome) throw await accounts.missing(userId);
  return { allowed: outcome.allowed, ...usageAt(outcome.paid ? "Pro" : "Free", outcome.used, now) };
}
