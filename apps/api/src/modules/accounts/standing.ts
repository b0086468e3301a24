import { effectivePlan } from "@trainer/shared/rules";
import type { Account, Locale } from "@trainer/shared/schemas";

import { DAY, isoTime } from "../../lib/clock";
import type { StoredUser } from "./accountsRepository";

export const PLAN_PERIOD_DAYS = 30;
export const PLAN_PERIOD = PLAN_PERIOD_DAYS * DAY;

/** The account as it stands at `now`. Local billing charges nothing, so a renewal only moves the expiry on. */
export function accountAt(user: StoredUser, now: number, localBilling: boolean): Account {
  const planRenews = user.planRenews && localBilling;
  let expiry = user.planExpiresAt?.getTime();
  while (planRenews && expiry !== undefined && expiry <= now) expiry += PLAN_PERIOD;
  const planExpiresAt = expiry === undefined ? null : isoTime(expiry);
  return {
    id: user.id,
    email: user.email,
    locale: user.locale as Locale,
    plan: effectivePlan({ plan: user.plan, planExpiresAt }, now),
    planExpiresAt,
    planRenews,
    createdAt: user.createdAt.toISOString()
  };
}
