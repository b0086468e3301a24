import { ACTION_TYPES, STREETS } from "@trainer/engine/betting";
import { ASSESSMENT_OF, ASSESSMENTS, COACH_ASSUMPTIONS, type CoachReason } from "@trainer/engine/coach";
import { RISK_BANDS } from "@trainer/engine/icm";
import { z } from "zod";

import { COMMON_LEAKS, allInVerdictSchema, handDraftSchema } from "./hand";
import { scenarioDraftSchema } from "./study";
import { cardSchema, currencySchema, idSchema, positionSchema, stageSchema } from "./values";

const countSchema = z.int().min(0);
const leakCountSchema = z.object({ leak: z.string(), count: countSchema });
const playSchema = z.object({ type: z.enum(ACTION_TYPES), amount: z.number() });

const decisionReviewSchema = z.object({
  actionIndex: countSchema,
  street: z.enum(STREETS),
  board: z.array(cardSchema),
  played: playSchema,
  assessment: z.enum(ASSESSMENTS),
  reason: z.enum(Object.keys(ASSESSMENT_OF) as CoachReason[]),
  betterLine: playSchema.nullable(),
  leak: z.enum(COMMON_LEAKS).nullable(),
  pot: z.number(),
  toCall: z.number(),
  equityNeeded: z.number(),
  equity: z.number().nullable(),
  ranges: allInVerdictSchema.shape.ranges,
  neededUnderIcm: z.number().nullable(),
  foldsNeeded: z.number().nullable(),
  risk: z.enum(RISK_BANDS).nullable(),
  reference: z.object({ source: z.enum(["range", "solver", "guideline"]), play: playSchema }).nullable(),
  verdict: allInVerdictSchema.nullable()
});
export type DecisionReview = z.infer<typeof decisionReviewSchema>;

/** It repeats what it needs of the hand, so that it still reads once the hand is edited or deleted. */
const analyzedHandSchema = handDraftSchema
  .pick({ playedAt: true, currency: true, bigBlind: true, holeCards: true, heroPosition: true })
  .extend({
    id: idSchema,
    /** By seat. */
    positions: z.array(positionSchema),
    decisions: z.array(decisionReviewSchema),
    assumed: z.array(z.enum(COACH_ASSUMPTIONS))
  });
export type AnalyzedHand = z.infer<typeof analyzedHandSchema>;

export const spotSchema = scenarioDraftSchema.omit({ rangeId: true, origin: true, validated: true });

const leakDrillsSchema = leakCountSchema.extend({
  spots: z.array(z.object({ scenario: spotSchema, hands: z.array(z.string()), leadsUpTo: z.boolean() }))
});
export type LeakDrills = z.infer<typeof leakDrillsSchema>;

const scoreSchema = z.object({ right: countSchema, total: countSchema });

export const REPORT_BODIES = {
  HandAnalysis: z.object({
    summary: z.record(z.enum(ASSESSMENTS), countSchema),
    hands: z.array(analyzedHandSchema),
    leaks: z.array(leakCountSchema)
  }),
  WeaknessPlan: z.object({ handCount: countSchema, leaks: z.array(leakDrillsSchema) }),
  Summary: z.object({
    hands: z.object({ saved: countSchema, reviewed: countSchema }),
    sessions: z.array(
      z.object({
        currency: currencySchema,
        sessions: countSchema,
        cost: z.string(),
        payout: z.string(),
        net: z.string(),
        roi: z.number().nullable()
      })
    ),
    /** `finished` are those played from the first hand to the hero's last, which the other figures count. */
    runs: z.object({
      played: countSchema,
      finished: countSchema,
      paid: countSchema,
      won: countSchema,
      usualExit: stageSchema.nullable()
    }),
    drills: scoreSchema.extend({
      weakestPosition: scoreSchema.extend({ group: positionSchema }).nullable(),
      weakestStage: scoreSchema.extend({ group: stageSchema }).nullable()
    }),
    leaks: z.array(leakCountSchema)
  })
};
export type ReportKind = keyof typeof REPORT_BODIES;
export type ReportBody<Kind extends ReportKind> = z.infer<(typeof REPORT_BODIES)[Kind]>;
