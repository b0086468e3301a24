import { EARLIER_HAND } from "../editor/openEditor";
import type { Tour } from "../languages/guide";

export const tour: Tour = async (guide) => {
  const { page, tap, fill, see, checkpoint } = guide;
  const press = (name: string) => page.getByText(name, { exact: true }).last().click();
  // Earlier actions and the seats show the same words, above the pad.
  const move = (type: string) => guide.control(`poker:action.${type}`).last().click();
  async function typeCards(cards: string) {
    await tap("editor:typed.title");
    await fill("editor:typed.label", cards);
    await tap("common:done");
  }

  const user = await guide.createUser();
  const [id] = await user.seed("hand", [EARLIER_HAND]);
  await guide.signIn(user);
  await page.goto("/hand-editor");
  await see("editor:cards.position");
  await checkpoint("cards-empty");

  await tap("editor:previous");
  await tap("editor:source.Cash");
  await checkpoint("game-cash");
  await tap("editor:source.LiveMTT");
  await tap("editor:tournament.title");
  await fill("editor:tournament.playersLeft", "3");
  await fill("editor:tournament.payouts", "100\n200");
  await tap("common:next");
  await see("editor:payoutFault.payoutRises");
  await checkpoint("game-faults");
  await fill("editor:tournament.playersLeft", "17");
  await fill("editor:tournament.payouts", "500\n2-15: 100");
  await tap("common:next");

  await press("BTN");
  await typeCards("AhKd A");
  await see("editor:typed.missingSuit");
  await checkpoint("typed-cards");
  await fill("editor:typed.label", "AhKd Ah7c2s");
  await tap("common:done");
  await see("editor:fault.duplicateCard");
  await checkpoint("duplicate");
  await tap("editor:slot.flop");
  await typeCards("Qx");
  await tap("common:next");

  await tap("editor:stacks.useLast");
  await fill("editor:stacks.yours", "17000000");
  await checkpoint("stacks");
  await tap("common:next");
  await see("editor:action.skipHint");
  await checkpoint("action");
  await tap("editor:skipTo.fold", { position: "CO" });
  await move("allin");
  await fill("editor:size.label.allin", "8000");
  await checkpoint("typed-size");
  await tap("common:done");
  await see("editor:action.yourTurn");
  await checkpoint("deep-stack");
  await move("allin");
  await move("fold");
  await move("call");
  await see("editor:slot.turn");
  await checkpoint("run-out");
  await tap("editor:winner.boardForgotten");
  await see("editor:winner.whoWon");
  await checkpoint("winner");
  await tap("editor:winner.split");
  await checkpoint("split");
  await tap("common:cancel");
  await press("BB");
  await tap("common:next");
  await see("editor:finish.tags");
  await checkpoint("finish");
  await tap("editor:discard.new.confirm");
  await see("editor:discard.new.message");
  await checkpoint("discard");

  await page.goto(`/hand-editor?id=${id}`);
  await press("CO");
  await see("editor:action.keep");
  await move("call");
  await see("editor:misfit.outOfTurn");
  await checkpoint("misfit");

  await page.goto("/hand-editor?id=deleted");
  await see("editor:gone.title");
  await checkpoint("gone");
};
