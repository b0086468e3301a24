import { randomUUID } from "node:crypto";

import type { CoachReport, ReportHeading } from "@trainer/shared/schemas";

import type { CoachReport as ReportRow } from "../../generated/client";
import { isoTime } from "../../lib/clock";
import type { Database } from "../../lib/database";

export interface ReportJob extends Pick<ReportHeading, "id" | "kind" | "handIds"> {
  userId: string;
}
export type LeasedJob = ReportJob & { lease: string };

export interface CoachRepository {
  /** Queues a new report, or a failed one again. Any other is left as it is. */
  enqueue(job: ReportJob, now: number, dueAt: number): Promise<void>;
  /** Takes the job that has waited longest and that no other worker holds. */
  claim(now: number, dueAt: number): Promise<LeasedJob | undefined>;
  /** Null fails the report. Nothing happens once the lease is lost. */
  finish(job: LeasedJob, body: CoachReport["body"]): Promise<void>;
  failOverdue(userId: string, now: number): Promise<void>;
  countPending(userId: string): Promise<number>;
  find(userId: string, id: string): Promise<CoachReport | null>;
  recent(userId: string, count: number): Promise<ReportHeading[]>;
  /** The JSON text of every report, oldest first, a page at a time. */
  pages(userId: string): AsyncIterable<string[]>;
}

const PAGE_SIZE = 50;

const headingOf = ({ id, kind, handIds, status, createdAt }: Omit<ReportRow, "body">): ReportHeading =>
  ({ id, kind, handIds, status, createdAt: createdAt.toISOString() }) as ReportHeading;

const reportOf = (row: ReportRow): CoachReport => ({
  ...headingOf(row),
  body: JSON.parse(row.body ?? "null")
});

export function coachRepository(database: Database): CoachRepository {
  const reports = database.coachReport;
  return {
    async enqueue(job, now, dueAt) {
      const queued = { status: "Pending", dueAt: new Date(dueAt), lease: null };
      await reports.createMany({
        data: { ...job, ...queued, createdAt: new Date(now) },
        skipDuplicates: true
      });
      await reports.updateMany({ where: { userId: job.userId, id: job.id, status: "Failed" }, data: queued });
    },
    async claim(now, dueAt) {
      const [job] = await database.$queryRaw<LeasedJob[]>`
        UPDATE "CoachReport" SET "lease" = ${randomUUID()}::uuid, "dueAt" = ${isoTime(dueAt)}::text::timestamp
        WHERE ("userId", "id") = (
          SELECT "userId", "id" FROM "CoachReport"
          WHERE "status" = 'Pending' AND "lease" IS NULL AND "dueAt" > ${isoTime(now)}::text::timestamp
          ORDER BY "dueAt" LIMIT 1 FOR UPDATE SKIP LOCKED)
        RETURNING "userId", "id", "kind", "handIds"::text[], "lease"`;
      return job;
    },
    async finish({ userId, id, lease }, body) {
      await reports.updateMany({
        where: { userId, id, lease, status: "Pending" },
        data: body ? { status: "Done", body: JSON.stringify(body) } : { status: "Failed" }
      });
    },
    async failOverdue(userId, now) {
      const where = { userId, status: "Pending", dueAt: { lte: new Date(now) } };
      await reports.updateMany({ where, data: { status: "Failed" } });
    },
    countPending: (userId) => reports.count({ where: { userId, status: "Pending" } }),
    async find(userId, id) {
      const row = await reports.findUnique({ where: { userId_id: { userId, id } } });
      return row && reportOf(row);
    },
    async recent(userId, count) {
      const orderBy = { createdAt: "desc" } as const;
      return (await reports.findMany({ omit: { body: true }, where: { userId }, orderBy, take: count })).map(
        headingOf
      );
    },
    async *pages(userId) {
      for (let skip = 0, isFull = true; isFull; skip += PAGE_SIZE) {
        const orderBy = [{ createdAt: "asc" }, { id: "asc" }] as const;
        const rows = await reports.findMany({
          where: { userId },
          orderBy: [...orderBy],
          skip,
          take: PAGE_SIZE
        });
        yield rows.map((row) => JSON.stringify(reportOf(row)));
        isFull = rows.length === PAGE_SIZE;
      }
    }
  };
}
