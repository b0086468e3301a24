import { randomUUID } from "node:crypto";

import type { KeptRecord } from "@trainer/shared/rules";
import type { Checkpoint, RecordEdit, RecordKind } from "@trainer/shared/schemas";

import { Prisma } from "../../generated/client";
import type { Database, Transaction } from "../../lib/database";
import type { StoredUser } from "../accounts/accountsRepository";

export interface StoredEdit {
  edit: RecordEdit;
  clampedEdits: string[];
}

/** One user's records, while nobody else can change them. */
export interface LockedRecords {
  user: StoredUser;
  find(edits: RecordEdit[]): Promise<StoredEdit[]>;
  oldest(kind: RecordKind, count: number): Promise<KeptRecord[]>;
  /** Resolves to the checkpoint that holds them. */
  write(versions: StoredEdit[]): Promise<Checkpoint>;
}

export interface RecordsRepository {
  /** Null for an unknown user. */
  withLock<Result>(userId: string, work: (records: LockedRecords) => Promise<Result>): Promise<Result | null>;
  hasCheckpoint(userId: string, checkpoint: string): Promise<boolean>;
  /** Undefined for an unknown user. */
  lastCheckpoint(userId: string): Promise<Checkpoint | undefined>;
  changedSince(
    userId: string,
    cursor: number,
    count: number
  ): Promise<{ kind: string; json: string; stamp: bigint }[]>;
  /** The JSON text of the live records, oldest first, a page at a time; only those `containing` a text, if given. */
  livePages(userId: string, kind: RecordKind, containing?: string): AsyncIterable<string[]>;
  countLive(userId: string, kind: RecordKind, containing?: string): Promise<number>;
  /** The JSON text of those of these records that are live, in no order. */
  findLive(userId: string, kind: RecordKind, ids: string[]): Promise<string[]>;
}

const PAGE_SIZE = 200;

/**
 * A planner that underrates a user's records sorts all of them for every page. Given a limit that it cannot see,
 * it walks the index instead.
 */
const firstRows = (count: number): Prisma.Sql => Prisma.sql`LIMIT (SELECT ${count}::integer)`;

function lockedRecords(transaction: Transaction, user: StoredUser): LockedRecords {
  return {
    user,
    async find(edits) {
      const keys = JSON.stringify(edits.map(({ kind, record }) => ({ kind, id: record.id })));
      // Given equalities, a planner with stale figures reads all the user's records through another index for each key.
      // Only the primary key can give the first record from a key on.
      const rows = await transaction.$queryRaw<{ kind: RecordKind; json: string; clampedEdits: string[] }[]>`
        SELECT found."kind", "json", "clampedEdits"::text[]
        FROM json_to_recordset(${keys}::text::json) AS wanted ("kind" text, "id" uuid), LATERAL (
          SELECT * FROM "SyncedRecord" WHERE ("userId", "kind", "id") >= (${user.id}::uuid, wanted."kind", wanted."id")
          ORDER BY "userId", "kind", "id" LIMIT 1) AS found
        WHERE (found."userId", found."kind", found."id") = (${user.id}::uuid, wanted."kind", wanted."id")`;
      return rows.map(({ kind, json, clampedEdits }) => ({
        edit: { kind, record: JSON.parse(json) },
        clampedEdits
      }));
    },
    async oldest(kind, count) {
      const rows = await transaction.syncedRecord.findMany({
        select: { id: true, createdAt: true },
        where: { userId: user.id, kind, deleted: false },
        orderBy: [{ createdAt: "asc" }, { id: "asc" }],
        take: count
      });
      return rows.map(({ id, createdAt }) => ({ id, createdAt: createdAt.toISOString() }));
    },
    async write(versions) {
      if (versions.length === 0) return user.lastCheckpoint;
      const checkpoint = randomUUID();
      const firstStamp = Number(user.lastStamp) + 1;
      const rows = versions.map(({ edit: { kind, record }, clampedEdits }, index) => {
        const { id, deleted, createdAt } = record;
        return {
          kind,
          id,
          json: JSON.stringify(record),
          deleted,
          createdAt,
          stamp: firstStamp + index,
          clampedEdits
        };
      });
      await transaction.$executeRaw`
        WITH written AS (
          INSERT INTO "SyncedRecord" ("userId", "kind", "id", "json", "deleted", "createdAt", "stamp", "clampedEdits")
          SELECT ${user.id}::uuid, * FROM json_to_recordset(${JSON.stringify(rows)}::text::json) AS given (
            "kind" text, "id" uuid, "json" text, "deleted" boolean, "createdAt" timestamp, "stamp" bigint, "clampedEdits" uuid[])
          ON CONFLICT ("userId", "kind", "id") DO UPDATE SET
            "json" = EXCLUDED."json", "deleted" = EXCLUDED."deleted", "createdAt" = EXCLUDED."createdAt",
            "stamp" = EXCLUDED."stamp", "clampedEdits" = EXCLUDED."clampedEdits"
          RETURNING "stamp"),
        reached AS (INSERT INTO "SyncCheckpoint" VALUES (${user.id}::uuid, ${checkpoint}::uuid))
        UPDATE "User" SET "lastStamp" = (SELECT max("stamp") FROM written), "lastCheckpoint" = ${checkpoint}::uuid
        WHERE "id" = ${user.id}::uuid`;
      return checkpoint;
    }
  };
}

export function recordsRepository(database: Database): RecordsRepository {
  return {
    withLock: (userId, work) =>
      database.$transaction(async (transaction) => {
        const [user] = await transaction.$queryRaw<StoredUser[]>`
          SELECT * FROM "User" WHERE "id" = ${userId}::uuid FOR NO KEY UPDATE`;
        return user ? work(lockedRecords(transaction, user)) : null;
      }),
    hasCheckpoint: async (userId, id) => (await database.syncCheckpoint.count({ where: { userId, id } })) > 0,
    lastCheckpoint: async (id) =>
      (await database.user.findUnique({ select: { lastCheckpoint: true }, where: { id } }))?.lastCheckpoint,
    changedSince: (userId, cursor, count) => database.$queryRaw`
      SELECT "kind", "json", "stamp" FROM "SyncedRecord"
      WHERE "userId" = ${userId}::uuid AND "stamp" > ${cursor}::bigint ORDER BY "stamp" ${firstRows(count)}`,
    countLive: (userId, kind, containing) =>
      database.syncedRecord.count({
        where: { userId, kind, deleted: false, json: { contains: containing } }
      }),
    async findLive(userId, kind, ids) {
      const where = { userId, kind, deleted: false, id: { in: ids } };
      const rows = await database.syncedRecord.findMany({ select: { json: true }, where });
      return rows.map(({ json }) => json);
    },
    async *livePages(userId, kind, containing) {
      const matching = containing ? Prisma.sql`AND strpos("json", ${containing}) > 0` : Prisma.empty;
      let after = { time: "-infinity", id: "00000000-0000-0000-0000-000000000000" };
      for (;;) {
        const rows = await database.$queryRaw<{ json: string; time: string; id: string }[]>`
          SELECT "json", "createdAt"::text AS "time", "id" FROM "SyncedRecord"
          WHERE "userId" = ${userId}::uuid AND "kind" = ${kind} AND NOT "deleted" ${matching}
            AND ("createdAt", "id") > (${after.time}::text::timestamp, ${after.id}::uuid)
          ORDER BY "createdAt", "id" ${firstRows(PAGE_SIZE)}`;
        yield rows.map(({ json }) => json);
        if (rows.length < PAGE_SIZE) return;
        after = rows[rows.length - 1];
      }
    }
  };
}
