import { SCENARIO_FAULTS } from "@trainer/engine/scenarios";
import { z } from "zod";

import { LOCALES } from "./account";
import { REPORT_BODIES, spotSchema, type ReportKind } from "./coachReport";
import { LIMITS } from "./limits";
import { idSchema, instantSchema, positionSchema } from "./values";

export const HANDS_PER_ANALYSIS = 5;
/** Reviewed hands with a leak tag that weakness training needs. */
export const LEAK_HANDS_NEEDED = 3;
/** The reason given when there are too few; its `count` says how many there are. */
export const TOO_FEW_LEAK_HANDS = "tooFewLeakHands";

export const reportIdSchema = z.object({ reportId: idSchema });

/** The app makes the id, so that asking twice makes one report. Asking again for a failed one retries it. */
export const reportRequestSchema = z.discriminatedUnion("kind", [
  reportIdSchema.extend({
    kind: z.literal("HandAnalysis"),
    handIds: z.array(idSchema).min(1, "required").max(HANDS_PER_ANALYSIS, "too_long")
  }),
  reportIdSchema.extend({ kind: z.enum(["Summary", "WeaknessPlan"]) })
]);
export type ReportRequest = z.infer<typeof reportRequestSchema>;

const reportHeadingSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(REPORT_BODIES) as ReportKind[]),
  handIds: z.array(idSchema),
  status: z.enum(["Pending", "Done", "Failed"]),
  createdAt: instantSchema
});
export type ReportHeading = z.infer<typeof reportHeadingSchema>;
export const recentReportsSchema = z.object({ reports: z.array(reportHeadingSchema) });

const reportOf = <Kind extends ReportKind, Body extends z.ZodType>(kind: Kind, body: Body) =>
  reportHeadingSchema.extend({ kind: z.literal(kind), body: body.nullable() });

/** `body` is null until the report is Done. */
export const coachReportSchema = z.discriminatedUnion("kind", [
  reportOf("HandAnalysis", REPORT_BODIES.HandAnalysis),
  reportOf("WeaknessPlan", REPORT_BODIES.WeaknessPlan),
  reportOf("Summary", REPORT_BODIES.Summary)
]);
export type CoachReport = z.infer<typeof coachReportSchema>;

export const scenarioTextSchema = z.object({
  text: z.string().trim().min(1, "required").max(LIMITS.scenarioTextLength, "too_long"),
  language: z.enum(LOCALES)
});

/** What a request left out or left open, and the reader filled in. */
export const ASSUMPTIONS = [
  "tableSize",
  "stage",
  "heroStack",
  "villainStacks",
  "seat",
  "action",
  "raiseSize",
  "offsuit",
  "randomHand"
] as const;

export const scenarioReadingSchema = z.object({
  /** As it was understood, so its figures may be any at all while there are faults. */
  scenario: spotSchema
    .extend({
      tableMax: z.number(),
      heroStackBb: z.number(),
      villainStacksBb: z.array(z.number()),
      actionLine: z.array(spotSchema.shape.actionLine.element.extend({ sizeBb: z.number().nullable() })),
      hand: z.string().nullable()
    })
    .nullable(),
  assumed: z.array(z.enum(ASSUMPTIONS)),
  unplaced: z.array(z.string()),
  faults: z.array(
    z.object({
      code: z.enum(SCENARIO_FAULTS),
      position: positionSchema.optional(),
      valueBb: z.number().optional(),
      limitBb: z.number().optional()
    })
  )
});
