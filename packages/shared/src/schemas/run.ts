import { z } from "zod";

import { LIMITS } from "./limits";
import { chipsSchema, instantSchema, playerCountSchema, stageSchema } from "./values";

/** A run that has ended. The run in progress stays on its device. */
export const runDraftSchema = z.object({
  presetId: z.string().min(1).max(LIMITS.nameLength),
  state: z.enum(["Busted", "Won", "Abandoned"]),
  /** Null for a run played from its first hand. */
  startedFrom: stageSchema.nullable(),
  stage: stageSchema,
  level: z.int().min(1),
  fieldSize: playerCountSchema,
  playersLeft: playerCountSchema,
  heroStack: chipsSchema,
  handsPlayed: z.int().min(0),
  finishPlace: playerCountSchema.nullable(),
  /** In payout units, which have no cash value. */
  payout: z.number().min(0),
  startedAt: instantSchema,
  endedAt: instantSchema
});
