import { reviewLater, type HandToReview } from "@trainer/engine/tournament";
import { useEffect } from "react";

import { runInSlices } from "@/utilities/runInSlices";
import { settleReview } from "@/utilities/table/runProgress";

import { useSittingStore } from "./useSitting";

/** Reviews and counts the first of the hands that were left before their review was ready. */
export function useLateReviews(hand: HandToReview | undefined): void {
  const store = useSittingStore();
  useEffect(() => {
    if (!hand) return;
    return runInSlices(reviewLater(hand), (review) => {
      const sitting = store.state.get().value;
      if (sitting?.unreviewed[0] === hand) void store.set({ ...sitting, ...settleReview(sitting, review) });
    });
  }, [hand, store]);
}
