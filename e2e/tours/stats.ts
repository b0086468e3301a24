import { STAGES } from "@trainer/engine/betting";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import type { Tour } from "../languages/guide";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("Pro");
  await guide.signIn(user);
  await guide.page.goto("/stats");
  await guide.see("stats:results.empty");
  await guide.checkpoint("empty");

  await user.seed(
    "drillAttempt",
    [...STAGES, ...STAGES].map((stage, index) =>
      sampleRecord("drillAttempt", { stage, correct: index % 3 > 0 })
    )
  );
  await user.seed(
    "session",
    ["0.00", "0.00", "2400.00", "0.00", "150.00"].map((payout) => sampleRecord("session", { payout }))
  );
  await guide.page.reload();
  await guide.see("stats:accuracy.byStage");
  await guide.checkpoint("accuracy");
  await guide.text("sessions:recordOnly").scrollIntoViewIfNeeded();
  await guide.checkpoint("results");
};
