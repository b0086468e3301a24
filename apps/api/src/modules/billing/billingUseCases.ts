import type { AccountStatus, Offers, PaidPlan } from "@trainer/shared/schemas";

import type { Clock } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
import type { Accounts } from "../accounts/accountsUseCases";
import { PLAN_PERIOD, PLAN_PERIOD_DAYS } from "../accounts/standing";

const PAID_PLANS: PaidPlan[] = ["Pro", "AI"];

interface BillingUseCases {
  offers(userId: string): Promise<Offers>;
  purchase(userId: string, plan: PaidPlan): Promise<AccountStatus>;
  grant(userId: string, plan: PaidPlan, expiresAt: string): Promise<AccountStatus>;
  cancel(userId: string): Promise<AccountStatus>;
}

export function billingUseCases(accounts: Accounts, clock: Clock, localBilling: boolean): BillingUseCases {
  async function setPlan(
    userId: string,
    plan: PaidPlan,
    planExpiresAt: Date,
    planRenews: boolean
  ): Promise<AccountStatus> {
    await accounts.require(userId);
    if (!localBilling) throw new RequestFailure("billing_unavailable");
    return accounts.change(userId, { plan, planExpiresAt, planRenews });
  }

  return {
    async offers(userId) {
      await accounts.require(userId);
      return {
        offers: localBilling ? PAID_PLANS.map((plan) => ({ plan, periodDays: PLAN_PERIOD_DAYS })) : []
      };
    },
    purchase: (userId, plan) => setPlan(userId, plan, new Date(clock() + PLAN_PERIOD), true),
    grant: (userId, plan, expiresAt) => setPlan(userId, plan, new Date(expiresAt), false),
    async cancel(userId) {
      // The stored expiry may be several renewals old, and the plan runs to the end of the current one.
      const { planExpiresAt } = await accounts.require(userId);
      return accounts.change(userId, {
        planRenews: false,
        planExpiresAt: planExpiresAt ? new Date(planExpiresAt) : null
      });
    }
  };
}
