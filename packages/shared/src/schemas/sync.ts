import { z } from "zod";

import { REFUSAL_CODES, fieldCodesSchema, reasonSchema } from "./errors";
import { LIMITS } from "./limits";
import { recordEditSchema } from "./records";
import { idSchema, instantSchema } from "./values";

/**
 * Names a state of the user's records on the server, and is null until they first change. A device sends the last one
 * that it was given. A server that has gone back to a backup does not know it, and answers `history_lost`.
 */
export const checkpointSchema = idSchema.nullable();
export type Checkpoint = z.infer<typeof checkpointSchema>;

const requestFields = { checkpoint: checkpointSchema.default(null) };
const replyFields = { checkpoint: checkpointSchema, serverTime: instantSchema };

/** Each edit is checked on its own against `recordEditSchema`, so that one bad record blocks no other. */
export const pushRequestSchema = z.object({
  edits: z.array(z.unknown()).max(LIMITS.editsPerPush, "too_long"),
  ...requestFields
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushAnswerSchema = z.discriminatedUnion("status", [
  /** The server holds this edit. Keep its `updatedAt`, which is earlier if yours was in the future. */
  z.object({ status: z.literal("stored"), updatedAt: instantSchema }),
  /** A later edit has won. Take it in place of yours, whatever the times say. */
  z.object({ status: z.literal("superseded"), current: recordEditSchema }),
  z.object({
    status: z.literal("refused"),
    code: z.enum(REFUSAL_CODES),
    fields: fieldCodesSchema.optional(),
    reasons: z.array(reasonSchema).optional()
  })
]);
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

/** `answers[i]` answers `edits[i]`. */
export const pushReplySchema = z.object({ answers: z.array(pushAnswerSchema), ...replyFields });
export type PushReply = z.infer<typeof pushReplySchema>;

/** The first pull sends 0, and each later one the cursor of the reply before it. */
export const pullRequestSchema = z.object({ cursor: z.int().min(0), ...requestFields });
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullReplySchema = z.object({
  edits: z.array(recordEditSchema),
  cursor: z.int(),
  more: z.boolean(),
  ...replyFields
});
