import { z } from "zod";

import { LIMITS } from "./limits";
import { currencySchema, daySchema, moneySchema, nameSchema, notesSchema, playerCountSchema } from "./values";

export const SESSION_TYPES = ["LiveMTT", "OnlineMTT", "Cash"] as const;

export const sessionDraftSchema = z
  .object({
    type: z.enum(SESSION_TYPES),
    name: nameSchema,
    date: daySchema,
    currency: currencySchema,
    /** The price of one entry. */
    buyIn: moneySchema,
    entries: z.int().min(1).max(LIMITS.entries),
    payout: moneySchema,
    finishPlace: playerCountSchema.nullable(),
    fieldSize: playerCountSchema.nullable(),
    notes: notesSchema
  })
  .refine(
    ({ finishPlace, fieldSize }) => finishPlace === null || fieldSize === null || finishPlace <= fieldSize,
    {
      path: ["finishPlace"],
      error: "place_beyond_field"
    }
  );
