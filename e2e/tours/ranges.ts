import { sampleRecord } from "../../packages/shared/tests/support/records";
import type { Tour } from "../languages/guide";

const CELLS = {
  AA: { fold: 0, call: 0, raise: 100, shove: 0 },
  KK: { fold: 0, call: 25, raise: 75, shove: 0 },
  AKs: { fold: 0, call: 0, raise: 0, shove: 100 },
  AQs: { fold: 50, call: 50, raise: 0, shove: 0 }
};

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("Pro");
  await user.seed("range", [sampleRecord("range", { name: "Steal", stage: "LateReg", cells: CELLS })]);
  await guide.signIn(user);

  await guide.page.goto("/ranges");
  await guide.see("ranges:played");
  await guide.checkpoint("list");
  await guide.page.getByText("Steal").click();
  await guide.see("ranges:editor.hint");
  await guide.checkpoint("editor");

  await guide.tap("ranges:brush.mix");
  await guide.tap("ranges:brush.more");
  await guide.checkpoint("mix");
  await guide.closeSheet();
  for (const [control, name] of [
    ["ranges:list.action", "classes"],
    ["ranges:details.title", "details"],
    ["ranges:removal.action", "removal"]
  ]) {
    await guide.tap(control);
    await guide.checkpoint(name);
    await guide.closeSheet();
  }
};
