import { standingOf, turnOf } from "@trainer/engine/tournament";

import { findRun, sittingOf } from "../../apps/mobile/tests/support/sittings";
import type { Tour } from "../languages/guide";
import { facesAllIn, facesOpen, reopenWith } from "../table/storedRun";

const deciding = findRun((run) => facesOpen(run) && run.handsPlayed > 4, { from: "Bubble" });
const allIn = findRun(facesAllIn, { from: "Bubble" });
const newStage = findRun((run) => turnOf(run) === "deal" && standingOf(run).stage === "HandForHand", {
  from: "Bubble"
});
const ended = findRun(({ finish, history }) => !!finish?.payout && history.costliestDecisions.length > 0, {
  from: "Bubble"
});

export const tour: Tour = async (guide) => {
  const { page } = guide;
  const user = await guide.createUser();
  await user.useHands(14);
  await guide.signIn(user);
  const look = async (key: string, name: string) => {
    await guide.see(key);
    await guide.checkpoint(name);
  };
  await look("train:counter.used", "train");

  await reopenWith(page, user, sittingOf(deciding), "/");
  await look("train:resume.action", "continue");
  await guide.tap("train:preset.name");
  await look("train:replace.message", "replace");
  await guide.closeSheet();
  await guide.tap("train:resume.action");
  await guide.control("poker:action.fold").click({ trial: true });
  await guide.checkpoint("deciding");

  await guide.tap("table:hud.payJump");
  await look("glossary:meaning.payJump", "glossary");
  await guide.closeSheet();
  await guide.tap("table:felt.you");
  await look("table:seat.vpip", "seat");
  await guide.closeSheet();
  await guide.tap("table:menu.title");
  await look("table:menu.level", "menu");
  await guide.tap("table:abandon.action");
  await look("table:abandon.message", "abandon");

  await reopenWith(page, user, sittingOf(allIn));
  await guide.control("poker:action.fold").click({ trial: true });
  await look("icm:price.underIcm", "all-in");
  await guide.tap("icm:meter.spoken");
  await look("icm:ladder.title", "meter");
  await guide.closeSheet();
  await guide.tap("poker:action.fold");
  await guide.control("table:over.save").click({ trial: true });
  await guide.checkpoint("hand-over");
  await guide.tap("table:over.verdict");
  await look("icm:verdict.basis", "verdict");

  await user.useHands(6);
  await reopenWith(page, user, sittingOf(newStage, { announcedStage: "Bubble" }));
  await guide.control("table:news.deal").click({ trial: true });
  await guide.checkpoint("new-stage");
  await guide.tap("table:news.deal");
  await look("plans:dailyHands.message", "limit");
  await guide.closeSheet();
  await look("table:blocked.limit", "blocked");

  await reopenWith(page, user, sittingOf(ended), "/run-summary");
  await look("train:summary.biggest", "summary");
};
