import { ANTE_TYPES, POSITIONS, STAGES } from "@trainer/engine/betting";
import { HAND_SOURCES, handLogSchema, type HandSource } from "@trainer/shared/schemas";
import { z } from "zod";

export const EDITOR_STEPS = ["game", "cards", "stacks", "action", "finish"] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

/** Null while its field is empty, and NaN while the text cannot be read. */
const amountSchema = z.number().nullable();

export const stackUnitSchema = z.enum(["chips", "bb"]);

/** The form as typed, faults included: a draft must reopen whatever state it was left in. */
const fieldsSchema = z.object({
  source: z.enum(HAND_SOURCES),
  sessionId: z.string().nullable(),
  date: z.string(),
  currency: z.string(),
  seatCount: z.int(),
  /** Left empty, it is half the big blind. */
  smallBlind: amountSchema,
  bigBlind: amountSchema,
  anteType: z.enum(ANTE_TYPES),
  /** Left empty, a big-blind ante is one big blind. */
  ante: amountSchema,
  straddle: amountSchema,
  rake: amountSchema,
  stage: z.enum(STAGES).nullable(),
  playersLeft: z.string(),
  averageStack: amountSchema,
  payouts: z.string(),
  heroPosition: z.enum(POSITIONS).nullable(),
  heroSeat: z.int(),
  stackUnit: stackUnitSchema,
  heroStack: amountSchema,
  stacks: z.record(z.enum(POSITIONS), amountSchema),
  /** Null until edited, so that an old draft does not overwrite notes that were written since. */
  notes: z.string().nullable(),
  tags: z.string()
});
export type HandFields = z.infer<typeof fieldsSchema>;

const cardsSchema = z.partialRecord(z.enum(["hero", "board", ...POSITIONS]), z.array(z.string().nullable()));
export type DraftCards = z.infer<typeof cardsSchema>;

const playSchema = handLogSchema.extend({
  actions: z.array(handLogSchema.shape.actions.element.extend({ amount: z.number() })),
  /** By action: its index in the saved hand, or null for a new one. Decision marks follow these. */
  origins: z.array(z.int().nullable())
});
export type Play = z.infer<typeof playSchema>;

export const editorDraftSchema = z.object({
  step: z.enum(EDITOR_STEPS),
  fields: fieldsSchema,
  cards: cardsSchema,
  /** The hand as of its last action, under the setup of that moment. `playOf` fits it to today's fields. */
  play: playSchema.nullable()
});
export type EditorDraft = z.infer<typeof editorDraftSchema>;
export type DraftContent = Omit<EditorDraft, "step">;

/** The app dealt these hands, so their table and tournament are facts and not the user's memory. */
export const isDealtByApp = (source: HandSource): boolean => source === "Simulation" || source === "Drill";
