import { ACTION_TYPES, ANTE_TYPES, STREETS } from "@trainer/engine/betting";
import { CLASS_COUNT } from "@trainer/engine/cards";
import { z } from "zod";

import { LIMITS } from "./limits";
import {
  MAX_SEATS,
  cardSchema,
  chipsSchema,
  currencySchema,
  idSchema,
  instantSchema,
  notesSchema,
  playerCountSchema,
  positionSchema,
  seatSchema,
  stageSchema,
  tableMaxSchema
} from "./values";

export const HAND_SOURCES = ["LiveMTT", "OnlineMTT", "Cash", "Standalone", "Simulation", "Drill"] as const;
export type HandSource = (typeof HAND_SOURCES)[number];

export const DECISION_VERDICTS = ["Good", "Mistake", "Unsure"] as const;
export type DecisionVerdict = (typeof DECISION_VERDICTS)[number];

/** The leaks that the app translates. Any other leak is the user's own text. */
export const COMMON_LEAKS = [
  "openTooWide",
  "openTooTight",
  "callTooWide",
  "foldTooMuch",
  "shoveTooWide",
  "missedShove",
  "ignoredIcm",
  "blindDefence",
  "betSizing",
  "missedValue",
  "badBluff",
  "tilt"
] as const;
export type CommonLeak = (typeof COMMON_LEAKS)[number];

const actionIndexSchema = z.int().min(0).lt(LIMITS.actionsPerHand);

const tournamentSchema = z.object({
  stage: stageSchema.nullable(),
  playersLeft: playerCountSchema.nullable(),
  payouts: z.array(z.number().min(0).max(LIMITS.chips)).max(LIMITS.paidPlaces),
  averageStack: z.number().min(0).max(LIMITS.chips).nullable(),
  otherStacks: z.array(chipsSchema).max(LIMITS.otherStacks).nullable()
});

/** The shape of the engine's `HandLog`. Whether the hand could have been played is `validateHand`'s question. */
export const handLogSchema = z.object({
  stacks: z.array(z.object({ seat: seatSchema, chips: chipsSchema.nullable() })).max(MAX_SEATS),
  button: seatSchema,
  heroSeat: seatSchema,
  smallBlind: chipsSchema,
  bigBlind: chipsSchema,
  ante: chipsSchema,
  anteType: z.enum(ANTE_TYPES),
  straddle: chipsSchema,
  rake: chipsSchema,
  holeCards: z.array(cardSchema).max(2),
  opponentCards: z.array(z.object({ seat: seatSchema, cards: z.array(cardSchema).max(2) })).max(MAX_SEATS),
  board: z.array(cardSchema).max(5),
  actions: z
    .array(
      z.object({
        street: z.enum(STREETS),
        seat: seatSchema,
        type: z.enum(ACTION_TYPES),
        amount: chipsSchema
      })
    )
    .max(LIMITS.actionsPerHand),
  pickedWinners: z.array(z.array(seatSchema).max(MAX_SEATS)).max(MAX_SEATS),
  tournament: tournamentSchema.nullable()
});

const decisionSchema = z.object({
  actionIndex: actionIndexSchema,
  verdict: z.enum(DECISION_VERDICTS),
  leak: z.string().min(1).max(LIMITS.leakLength, "too_long").nullable()
});
export type DecisionMark = z.infer<typeof decisionSchema>;

export const allInVerdictSchema = z.object({
  actionIndex: actionIndexSchema,
  kind: z.enum(["call", "shove"]),
  chose: z.enum(["fold", "allIn"]),
  foldValue: z.number(),
  allInValue: z.number(),
  judgement: z.enum(["right", "close", "mistake"]),
  cost: z.number(),
  ranges: z
    .array(z.object({ seat: seatSchema, weights: z.array(z.int().min(0).max(100)).length(CLASS_COUNT) }))
    .max(MAX_SEATS)
});

export const handDraftSchema = handLogSchema.extend({
  source: z.enum(HAND_SOURCES),
  sessionId: idSchema.nullable(),
  playedAt: instantSchema,
  /** Set for a cash hand, whose amounts are whole minor units. */
  currency: currencySchema.nullable(),
  tableMax: tableMaxSchema,
  heroPosition: positionSchema,
  potByStreet: z.array(z.int().min(0)).max(STREETS.length),
  resultChips: z.int(),
  notes: notesSchema,
  tags: z.array(z.string().min(1).max(LIMITS.tagLength, "too_long")).max(LIMITS.tagsPerHand, "too_long"),
  reviewed: z.boolean(),
  decisions: z.array(decisionSchema).max(LIMITS.actionsPerHand),
  allInVerdicts: z.array(allInVerdictSchema).max(MAX_SEATS)
});
