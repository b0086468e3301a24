import type { DeviceToken, SignInCode } from "../../generated/client";
import { isoTime } from "../../lib/clock";
import type { Database } from "../../lib/database";
import type { StoredUser } from "../accounts/accountsRepository";

type NewUser = Pick<StoredUser, "email" | "passwordHash" | "locale" | "createdAt">;

export interface SignInRepository {
  /** The new user's id, or undefined if the email is taken. */
  addUser(user: NewUser): Promise<string | undefined>;
  findByEmail(email: string): Promise<StoredUser | null>;
  addDevice(userId: string, tokenHash: string, now: number): Promise<void>;
  /** Replaces the hash if it is still the current one and was issued after `notBefore`. */
  rotateDevice(tokenHash: string, nextHash: string, now: number, notBefore: number): Promise<void>;
  findDevice(tokenHash: string): Promise<DeviceToken | null>;
  /** By its current or its previous hash. */
  removeDevice(tokenHash: string): Promise<void>;
  addCode(code: SignInCode): Promise<void>;
  /** Removes the code as it reads it, so that it works once. */
  takeCode(codeHash: string): Promise<SignInCode | undefined>;
  failuresOf(keys: string[], now: number): Promise<Map<string, number>>;
  countFailure(keys: string[], now: number, expiresAt: number): Promise<void>;
  clearFailures(key: string): Promise<void>;
  removeExpired(now: number, tokensNotBefore: number): Promise<void>;
}

export function signInRepository(database: Database): SignInRepository {
  return {
    async addUser(user) {
      const [added] = await database.user.createManyAndReturn({ data: [user], skipDuplicates: true });
      return added?.id;
    },
    findByEmail: (email) => database.user.findUnique({ where: { email } }),
    async addDevice(userId, tokenHash, now) {
      await database.deviceToken.create({ data: { userId, tokenHash, issuedAt: new Date(now) } });
    },
    async rotateDevice(tokenHash, nextHash, now, notBefore) {
      await database.deviceToken.updateMany({
        where: { tokenHash, issuedAt: { gt: new Date(notBefore) } },
        data: { tokenHash: nextHash, previousHash: tokenHash, issuedAt: new Date(now) }
      });
    },
    findDevice: (tokenHash) => database.deviceToken.findUnique({ where: { tokenHash } }),
    async removeDevice(tokenHash) {
      await database.deviceToken.deleteMany({ where: { OR: [{ tokenHash }, { previousHash: tokenHash }] } });
    },
    async addCode(data) {
      await database.signInCode.create({ data });
    },
    async takeCode(codeHash) {
      const [code] = await database.$queryRaw<SignInCode[]>`
        DELETE FROM "SignInCode" WHERE "codeHash" = ${codeHash} RETURNING *`;
      return code;
    },
    async failuresOf(keys, now) {
      const rows = await database.signInThrottle.findMany({
        where: { key: { in: keys }, expiresAt: { gt: new Date(now) } }
      });
      return new Map(rows.map(({ key, failures }) => [key, failures]));
    },
    async countFailure(keys, now, expiresAt) {
      await database.$executeRaw`
        INSERT INTO "SignInThrottle" AS counted ("key", "failures", "expiresAt")
        SELECT unnest(${keys}::text[]), 1, ${isoTime(expiresAt)}::text::timestamp
        ON CONFLICT ("key") DO UPDATE SET
          "failures" = CASE WHEN counted."expiresAt" > ${isoTime(now)}::text::timestamp THEN counted."failures" + 1 ELSE 1 END,
          "expiresAt" = CASE WHEN counted."expiresAt" > ${isoTime(now)}::text::timestamp THEN counted."expiresAt" ELSE EXCLUDED."expiresAt" END`;
    },
    async clearFailures(key) {
      await database.signInThrottle.deleteMany({ where: { key } });
    },
    async removeExpired(now, tokensNotBefore) {
      const expired = { where: { expiresAt: { lte: new Date(now) } } };
      await database.signInThrottle.deleteMany(expired);
      await database.signInCode.deleteMany(expired);
      await database.deviceToken.deleteMany({ where: { issuedAt: { lte: new Date(tokensNotBefore) } } });
    }
  };
}
