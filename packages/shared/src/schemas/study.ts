import { CLASS_COUNT, className } from "@trainer/engine/cards";
import { LINE_ACTIONS, PREFLOP_ACTIONS } from "@trainer/engine/scenarios";
import { z } from "zod";

import { LIMITS } from "./limits";
import {
  MAX_SEATS,
  cardSchema,
  idSchema,
  instantSchema,
  nameSchema,
  positionSchema,
  stageSchema,
  tableMaxSchema
} from "./values";

const bigBlindsSchema = z.number().min(0).max(LIMITS.chips);

export const scenarioDraftSchema = z.object({
  tableMax: tableMaxSchema,
  heroPosition: positionSchema,
  heroStackBb: bigBlindsSchema,
  /** The other seats, in preflop order. */
  villainStacksBb: z.array(bigBlindsSchema).max(MAX_SEATS - 1),
  /** What happened before the hero, folds left out. `sizeBb` is the total raised to. */
  actionLine: z
    .array(
      z.object({
        position: positionSchema,
        type: z.enum(LINE_ACTIONS),
        sizeBb: bigBlindsSchema.nullable()
      })
    )
    .max(MAX_SEATS - 1),
  stage: stageSchema,
  /** A class ("A5s") or two cards ("AhKd"); null deals at random. */
  hand: z.string().min(2).max(4).nullable(),
  rangeId: idSchema.nullable(),
  origin: z.enum(["Manual", "AI"]),
  validated: z.boolean()
});

const shareSchema = z.int().min(0).max(100);
const rangeCellSchema = z
  .object({ fold: shareSchema, call: shareSchema, raise: shareSchema, shove: shareSchema })
  .refine(({ fold, call, raise, shove }) => fold + call + raise + shove === 100, "invalid");
export type RangeCell = z.infer<typeof rangeCellSchema>;

const CLASS_NAMES = new Set(Array.from({ length: CLASS_COUNT }, (_, index) => className(index)));

export const rangeDraftSchema = z.object({
  name: nameSchema,
  position: positionSchema,
  stage: stageSchema,
  /** Keyed by class name ("AKs"). A missing class folds. */
  cells: z.record(
    z.string().refine((name) => CLASS_NAMES.has(name), "invalid"),
    rangeCellSchema
  )
});

export const drillAttemptDraftSchema = z.object({
  /** Null for a drill on a spot that was not saved. */
  scenarioId: idSchema.nullable(),
  position: positionSchema,
  stage: stageSchema,
  hand: z.array(cardSchema).length(2),
  chosen: z.enum(PREFLOP_ACTIONS),
  reference: z.enum(PREFLOP_ACTIONS),
  correct: z.boolean(),
  at: instantSchema
});
