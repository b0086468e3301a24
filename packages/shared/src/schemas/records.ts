import { z } from "zod";

import { handDraftSchema } from "./hand";
import { runDraftSchema } from "./run";
import { sessionDraftSchema } from "./session";
import { drillAttemptDraftSchema, rangeDraftSchema, scenarioDraftSchema } from "./study";
import { idSchema, instantSchema } from "./values";

export const RECORD_KINDS = ["hand", "session", "run", "scenario", "range", "drillAttempt"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

const stampSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** New for every edit. It breaks ties in `updatedAt`, and tells a retry from a new edit. */
  editId: idSchema
});
export type RecordStamp = z.infer<typeof stampSchema>;

/** What a delete leaves, so that an older copy cannot bring the record back. */
export const tombstoneSchema = stampSchema.extend({ deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

const liveFields = { ...stampSchema.shape, deleted: z.literal(false) };

export const RECORD_SCHEMAS = {
  hand: handDraftSchema.extend(liveFields),
  session: sessionDraftSchema.safeExtend(liveFields),
  run: runDraftSchema.extend(liveFields),
  scenario: scenarioDraftSchema.extend(liveFields),
  range: rangeDraftSchema.extend(liveFields),
  drillAttempt: drillAttemptDraftSchema.extend(liveFields)
} satisfies Record<RecordKind, z.ZodType>;

type Records = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> };
type Drafts = { [Kind in RecordKind]: Omit<Records[Kind], keyof typeof liveFields> };

export type RecordOf<Kind extends RecordKind> = Records[Kind];
/** A record's content, without the fields that sync gives it. */
export type RecordDraft<Kind extends RecordKind> = Drafts[Kind];

/** One version of a record, as it is queued, pushed and pulled. */
export type RecordEdit<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: { kind: Each; record: RecordOf<Each> | Tombstone };
}[Kind];

const editOf = <Kind extends RecordKind>(kind: Kind) =>
  z.object({
    kind: z.literal(kind),
    record: z.discriminatedUnion("deleted", [RECORD_SCHEMAS[kind], tombstoneSchema])
  });

export const recordEditSchema = z.discriminatedUnion("kind", [
  editOf("hand"),
  editOf("session"),
  editOf("run"),
  editOf("scenario"),
  editOf("range"),
  editOf("drillAttempt")
]);
