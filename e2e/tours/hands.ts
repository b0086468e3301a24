import { BUBBLE_CALL, CASH_STEAL, THREE_STREETS } from "../../apps/mobile/tests/support/savedHands";
import type { Tour } from "../languages/guide";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("Pro");
  await user.seed("hand", [
    { ...THREE_STREETS, reviewed: true, tags: ["3bet"] },
    CASH_STEAL,
    {
      ...BUBBLE_CALL,
      notes: "JJ vs AQs",
      decisions: [{ actionIndex: 8, verdict: "Mistake", leak: "ignoredIcm" }]
    }
  ]);
  await guide.signIn(user);

  await guide.tap("common:tabs.hands");
  await guide.see("hands:reviewProgress");
  await guide.checkpoint("list");
  await guide.tap("hands:filters.title");
  await guide.checkpoint("filters");
  await guide.closeSheet();
  await guide.fill("hands:search.label", "72o");
  await guide.see("hands:noMatch.title");
  await guide.checkpoint("no-match");
  await guide.tap("hands:noMatch.showAll");

  await guide.tap("hands:row.mistakes");
  await guide.tap("replay:reveal");
  await guide.tap("replay:nextMark");
  await guide.see("icm:price.underIcm");
  await guide.checkpoint("decision");
  await guide.tap("replay:mark.change");
  await guide.checkpoint("mark");
  await guide.closeSheet();
  await guide.tap("replay:transport.nextStreet");
  await guide.see("replay:equity.exact");
  await guide.checkpoint("run-out");
  await guide.tap("replay:end");
  await guide.see("replay:result");
  await guide.checkpoint("result");

  await guide.tap("replay:review.open");
  await guide.checkpoint("review");
  await guide.tap("replay:notes.edit");
  await guide.fill("replay:notes.prompt", "JJ");
  await guide.checkpoint("notes");
  await guide.closeSheet();
  await guide.checkpoint("discard");
  await guide.tap("replay:discard.confirm");
  await guide.closeSheet();

  await guide.tap("replay:details.open");
  await guide.checkpoint("details");
  await guide.tap("common:delete");
  await guide.checkpoint("removal");
};
