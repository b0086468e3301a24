import { rangeDraftSchema } from "@trainer/shared/schemas";
import { z } from "zod";

/** A range as it is being edited, which may have no name yet. */
export const rangeFormSchema = rangeDraftSchema.extend({ name: z.string() });
export type RangeForm = z.infer<typeof rangeFormSchema>;

export const BLANK_RANGE: RangeForm = { name: "", position: "BTN", stage: "Middle", cells: {} };
