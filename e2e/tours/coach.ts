import { BUBBLE_CALL } from "../../apps/mobile/tests/support/savedHands";
import { sampleRecord } from "../../packages/shared/tests/support/records";
import type { Tour } from "../languages/guide";
import { FOLDED_ACES, LOST_CALL, withLeak } from "../support/coachedHands";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("AI");
  await user.seed("hand", [withLeak(LOST_CALL, "missedValue"), withLeak(BUBBLE_CALL, "ignoredIcm")]);
  await user.seed("session", [sampleRecord("session")]);
  await user.seed("run", [sampleRecord("run")]);
  await user.seed(
    "drillAttempt",
    Array.from({ length: 5 }, (_, index) => sampleRecord("drillAttempt", { correct: index < 2 }))
  );
  await guide.signIn(user);

  await guide.tap("common:tabs.coach");
  await guide.see("coach:recent.empty");
  await guide.checkpoint("home");
  await guide.tap("coach:title.WeaknessPlan");
  await guide.see("coach:weakness.tooFew");
  await guide.checkpoint("too-few-leaks");
  await guide.tap("common:back");

  await user.seed("hand", [withLeak(FOLDED_ACES, "openTooTight")]);
  await guide.tap("coach:title.WeaknessPlan");
  await guide.see("coach:weakness.leadsUpTo");
  await guide.checkpoint("weaknesses");
  await guide.tap("common:back");

  await guide.tap("coach:home.analyze");
  for (const row of [0, 1, 2]) await guide.page.getByRole("checkbox").nth(row).click();
  await guide.checkpoint("picker");
  await guide.tap("coach:picker.ask");
  await guide.see("coach:analysis.notResults");
  await guide.checkpoint("analysis");
  await guide.control("coach:ranges.title").last().click();
  await guide.checkpoint("ranges");
  await guide.closeSheet();
  await guide.tap("common:back");

  await guide.tap("coach:title.Summary");
  await guide.see("coach:career.weakestPosition");
  await guide.checkpoint("career");
  await guide.tap("common:back");
  await guide.see("coach:recent.analysis");
  await guide.checkpoint("recent");

  await guide.tap("coach:home.scenario");
  await guide.checkpoint("scenario-blank");
  await guide.tap("coach:scenario.example.defend");
  await guide.tap("coach:scenario.read");
  await guide.see("coach:scenario.start");
  await guide.checkpoint("scenario-valid");
  guide.ownText("zugzwang");
  await guide.fill("coach:scenario.label", "BTN vs UTG, 600bb, zugzwang");
  await guide.tap("coach:scenario.read");
  await guide.see("coach:scenario.rejected");
  await guide.checkpoint("scenario-rejected");
};
