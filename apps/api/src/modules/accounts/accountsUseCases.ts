import { usageAt, utcDayOf } from "@trainer/shared/rules";
import type { Account, AccountStatus, ErrorCode } from "@trainer/shared/schemas";

import { type Clock, isoTime } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
import type { AccountsRepository, StoredUser } from "./accountsRepository";
import { accountAt } from "./standing";

/** How the other modules reach an account. A token outlives its account, so each call starts with `require`. */
export interface Accounts {
  require(userId: string): Promise<Account>;
  /** For a row that the caller has read itself. */
  of(user: StoredUser): Account;
  /** What to answer for a user who has no row. Only a real deletion may say so, since devices wipe on it. */
  missing(userId: string, otherwise?: ErrorCode): Promise<RequestFailure>;
  status(userId: string): Promise<AccountStatus>;
  change(userId: string, change: Parameters<AccountsRepository["change"]>[1]): Promise<AccountStatus>;
  remove(userId: string): Promise<void>;
}

export function accountsUseCases(
  repository: AccountsRepository,
  clock: Clock,
  localBilling: boolean
): Accounts {
  const accounts: Accounts = {
    async require(userId) {
      const user = await repository.find(userId);
      if (!user) throw await accounts.missing(userId);
      return accounts.of(user);
    },
    of: (user) => accountAt(user, clock(), localBilling),
    missing: async (userId, otherwise = "unauthorized") =>
      new RequestFailure((await repository.wasDeleted(userId)) ? "account_deleted" : otherwise),
    async status(userId) {
      const account = await accounts.require(userId);
      const now = clock();
      const used = await repository.handsDealtOn(userId, utcDayOf(now));
      return { account, usage: usageAt(account.plan, used, now), serverTime: isoTime(now) };
    },
    async change(userId, change) {
      await repository.change(userId, change);
      return accounts.status(userId);
    },
    async remove(userId) {
      await accounts.require(userId);
      await repository.remove(userId);
    }
  };
  return accounts;
}
