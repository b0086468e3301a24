import type { User } from "../../generated/client";
import type { Database } from "../../lib/database";

export type StoredUser = User;
type UserChange = Partial<Pick<User, "locale" | "plan" | "planExpiresAt" | "planRenews">>;

export interface AccountsRepository {
  find(userId: string): Promise<StoredUser | null>;
  wasDeleted(userId: string): Promise<boolean>;
  change(userId: string, change: UserChange): Promise<void>;
  /** Every table that holds a user's data cascades from the user's row. */
  remove(userId: string): Promise<void>;
  handsDealtOn(userId: string, utcDate: string): Promise<number>;
}

export function accountsRepository(database: Database): AccountsRepository {
  return {
    find: (id) => database.user.findUnique({ where: { id } }),
    wasDeleted: async (id) => (await database.deletedUser.count({ where: { id } })) > 0,
    async change(id, data) {
      await database.user.updateMany({ where: { id }, data });
    },
    async remove(id) {
      await database.$executeRaw`
        WITH removed AS (DELETE FROM "User" WHERE "id" = ${id}::uuid RETURNING "id")
        INSERT INTO "DeletedUser" SELECT "id" FROM removed`;
    },
    async handsDealtOn(userId, utcDate) {
      const usage = await database.dailyUsage.findUnique({
        where: { userId_utcDate: { userId, utcDate: new Date(utcDate) } }
      });
      return usage?.soloHands ?? 0;
    }
  };
}
