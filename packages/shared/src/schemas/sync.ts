import { z } from "zod";

import { REFUSAL_CODES, fieldCodesSchema, reasonSchema } from "./errors";
import { LIMITS } from "./limits";
import { recordEditSchema } from "./records";
import { instantSchema } from "./values";

/** Each edit is checked on its own against `recordEditSchema`, so that one bad record blocks no other. */
export const pushRequestSchema = z.object({
  edits: z.array(z.unknown()).max(LIMITS.editsPerPush, "too_long")
});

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
export const pushReplySchema = z.object({ answers: z.array(pushAnswerSchema), serverTime: instantSchema });
export type PushReply = z.infer<typeof pushReplySchema>;

/** The first pull sends 0, and each later one the cursor of the reply before it. */
export const pullRequestSchema = z.object({ cursor: z.int().min(0) });

export const pullReplySchema = z.object({
  edits: z.array(recordEditSchema),
  cursor: z.int(),
  more: z.boolean(),
  serverTime: instantSchema
});
export type PullReply = z.infer<typeof pullReplySchema>;
