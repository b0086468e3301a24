import { PLANS, effectivePlan, usageAt } from "@trainer/shared/rules";
import {
  type Account,
  type AccountStatus,
  LOCALES,
  type Locale,
  type Plan,
  type Usage,
  accountStatusSchema
} from "@trainer/shared/schemas";
import { z } from "zod";

import type { StoredValue, StoredValues } from "../../storage/storedValues";
import { type Signal, createSignal } from "../../utilities/signal";

const knownAccountSchema = accountStatusSchema.omit({ serverTime: true }).extend({
  /** The server's clock less the device's. */
  clockOffsetMs: z.number(),
  /** A language chosen here that the server has not heard of yet. */
  unsentLocale: z.enum(LOCALES).nullable()
});
export type KnownAccount = z.infer<typeof knownAccountSchema>;

export const knownAccountIn = (values: StoredValues): StoredValue<KnownAccount> =>
  values("account", knownAccountSchema);

/** The account as it stands now: a plan past its expiry is Free, and yesterday's count is gone. */
export interface AccountStanding {
  account: Account;
  plan: Plan;
  usage: Usage;
}

function standingAt({ account, usage, unsentLocale }: KnownAccount, now: number): AccountStanding {
  const plan = effectivePlan(account, now);
  return {
    account: { ...account, locale: unsentLocale ?? account.locale },
    plan,
    usage:
      now < Date.parse(usage.resetsAt) ? { ...usage, limit: PLANS[plan].dailyHands } : usageAt(plan, 0, now)
  };
}

export function knownAccountOf(status: AccountStatus, deviceNow: number): KnownAccount {
  const { account, usage, serverTime } = status;
  return { account, usage, clockOffsetMs: Date.parse(serverTime) - deviceNow, unsentLocale: null };
}

/** What the server last said of the account, kept on the device so that the app opens offline. */
export class AccountState {
  readonly standing: Signal<AccountStanding>;
  private latestServerTime = "";

  constructor(
    private known: KnownAccount,
    private readonly stored: StoredValue<KnownAccount>,
    private readonly deviceNow: () => number
  ) {
    this.standing = createSignal(standingAt(known, this.now()));
  }

  /** The server's time, as well as the device can tell it. */
  now(): number {
    return this.deviceNow() + this.known.clockOffsetMs;
  }

  /** The standing at this moment, which is also announced if it has changed. */
  current(): AccountStanding {
    const standing = standingAt(this.known, this.now());
    if (JSON.stringify(standing) !== JSON.stringify(this.standing.get())) this.standing.set(standing);
    return standing;
  }

  get unsentLocale(): Locale | null {
    return this.known.unsentLocale;
  }

  chooseLocale(locale: Locale): void {
    this.change({ unsentLocale: locale });
  }

  acceptStatus(status: AccountStatus): void {
    // Replies can overtake each other.
    if (status.serverTime < this.latestServerTime) return;
    this.latestServerTime = status.serverTime;
    this.change({
      ...knownAccountOf(status, this.deviceNow()),
      usage: this.laterUsage(status.usage),
      unsentLocale: this.unsentLocale === status.account.locale ? null : this.unsentLocale
    });
  }

  acceptUsage(usage: Usage): void {
    this.change({ usage: this.laterUsage(usage) });
  }

  private laterUsage(usage: Usage): Usage {
    const held = this.known.usage;
    return held.utcDate === usage.utcDate && held.used > usage.used ? held : usage;
  }

  private change(changes: Partial<KnownAccount>): void {
    this.known = { ...this.known, ...changes };
    void this.stored.set(this.known);
    this.current();
  }
}
