import { defaultScenario } from "@trainer/engine/scenarios";

import { sampleRecord } from "../../packages/shared/tests/support/records";
import type { Tour } from "../languages/guide";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("Pro");
  const spot = defaultScenario({
    heroPosition: "BTN",
    heroStackBb: 42.5,
    villainStacksBb: [30, 12, 55, 8.5, 120, 19, 27, 33],
    actionLine: [
      { position: "UTG", type: "open", sizeBb: null },
      { position: "HJ", type: "call", sizeBb: null }
    ],
    stage: "HandForHand",
    hand: "AQs"
  });
  await user.seed("scenario", [sampleRecord("scenario", spot)]);
  await guide.signIn(user);

  await guide.tap("train:scenario");
  await guide.see("study:builder.line.title");
  await guide.checkpoint("builder");
  await guide.fill("study:builder.stack", "600");
  await guide.fill("study:builder.hand", "AK");
  await guide.tap("study:builder.validate");
  await guide.see("study:fault.badHand");
  await guide.checkpoint("faults");
  await guide.closeSheet();

  await guide.tap("study:saved.title");
  await guide.see("study:spot.stacks");
  await guide.checkpoint("saved");
  await guide.tap("study:saved.delete");
  await guide.see("study:saved.removalMessage");
  await guide.checkpoint("removal");
  await guide.tap("common:cancel");
  await guide.text("study:spot.stacks").click();
  await guide.tap("study:builder.validate");
  await guide.see("study:builder.valid");
  await guide.control("study:builder.line.remove").first().scrollIntoViewIfNeeded();
  await guide.checkpoint("valid");

  await guide.tap("study:builder.start");
  await guide.control("poker:action.fold").click({ trial: true });
  await guide.checkpoint("drill");
  await guide.tap("poker:action.fold");
  await guide.control("study:drill.save").click({ trial: true });
  await guide.checkpoint("answer");
  await guide.tap("study:drill.save");
  await guide.see("study:drill.saved");
  await guide.checkpoint("hand-saved");
};
