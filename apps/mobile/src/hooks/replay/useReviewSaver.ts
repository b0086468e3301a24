import type { RecordOf } from "@trainer/shared/schemas";

import { useRecordSaver, type RecordSaver } from "../records/useRecordSaver";

type Review = Pick<RecordOf<"hand">, "decisions" | "notes" | "reviewed">;

export interface ReviewSaver extends Pick<RecordSaver<"hand">, "isSaving" | "stalled"> {
  /** Resolves to whether the change is stored. */
  save: (change: Partial<Review>) => Promise<boolean>;
}

export function useReviewSaver(hand: RecordOf<"hand">): ReviewSaver {
  const { save, isSaving, stalled } = useRecordSaver("hand");
  return {
    isSaving,
    stalled,
    save: async (change) => (await save({ ...hand, ...change }, hand.id)) !== null
  };
}
