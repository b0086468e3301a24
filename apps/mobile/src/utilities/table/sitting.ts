import { STAGES } from "@trainer/engine/betting";
import { PRESET_IDS, type HandToReview, type RunState } from "@trainer/engine/tournament";
import { z } from "zod";

// Only the engine writes a run, so its outline is enough to tell one from a damaged value.
const runOutline = z.object({
  presetId: z.enum(PRESET_IDS),
  chairs: z.array(z.unknown()),
  others: z.array(z.unknown()),
  hand: z.object({ actions: z.array(z.unknown()) }).nullable(),
  history: z.object({ stacks: z.array(z.number()) })
});
const reviewOutline = z.object({ handNumber: z.number(), log: z.object({}), styles: z.array(z.string()) });

/** The latest run on this device, in progress or ended, with what the screens remember about it. */
export const sittingSchema = z.object({
  /** Its record takes this id too, so that recording it twice makes one record. */
  id: z.string(),
  startedAt: z.string(),
  run: z.custom<RunState>((run) => runOutline.safeParse(run).success),
  /** Stored before the server hears of it, so that asking again after a restart counts once. */
  nextDealId: z.string(),
  announcedStage: z.enum(STAGES),
  /** By hand number. */
  savedHands: z.array(z.number()),
  /** Hands that were left before their review was ready, and so are not yet counted in the run's history. */
  unreviewed: z.array(z.custom<HandToReview>((hand) => reviewOutline.safeParse(hand).success))
});
export type Sitting = z.infer<typeof sittingSchema>;
