import { PLAY_STYLES, type PlayStyle } from "@trainer/engine/opponents";
import { judgeAgainst } from "@trainer/engine/tournament";
import { z } from "zod";

import type { StoredValue } from "../storage/storedValues";
import { finishInSlices } from "../utilities/runInSlices";
import type { Workspace } from "./workspace";

// A hand can be saved before its verdicts are worked out. Its record lacks only the opponents' styles to be
// judged, so those stay on the device, by the record's id, until it has been.
const owedSchema = z.record(z.string(), z.array(z.enum(PLAY_STYLES)));

const owedIn = ({ values }: Workspace): StoredValue<z.infer<typeof owedSchema>> =>
  values("owedVerdicts", owedSchema);

/** Resolves to false if the device refused the verdicts. */
async function judgeSavedHand(workspace: Workspace, id: string, styles: PlayStyle[]): Promise<boolean> {
  const { records, writer } = workspace;
  const hand = await records.find("hand", id);
  if (hand?.stacks.length !== styles.length) return true;
  const allInVerdicts = await finishInSlices(judgeAgainst(styles, hand));
  if (allInVerdicts.length === 0) return true;
  const wasEdited = (await records.find("hand", id))?.editId !== hand.editId;
  if (wasEdited) return judgeSavedHand(workspace, id, styles);
  return (await writer.save("hand", { ...hand, allInVerdicts }, id)).ok;
}

/** Call it before saving the hand, and `settleVerdicts` after. */
export async function oweVerdicts(workspace: Workspace, id: string, styles: PlayStyle[]): Promise<void> {
  const owed = owedIn(workspace);
  await owed.read();
  await owed.set({ ...owed.state.get().value, [id]: styles });
}

/** Adds its verdicts to a hand that is owed them. One that was never saved, or is gone, is owed nothing. */
export async function settleVerdicts(workspace: Workspace, id: string): Promise<void> {
  const owed = owedIn(workspace);
  const styles = (await owed.read())?.[id];
  if (!styles || !(await judgeSavedHand(workspace, id, styles))) return;
  const { [id]: _settled, ...others } = owed.state.get().value ?? {};
  await owed.set(others);
}

/** Settles what was still owed when the app was closed. */
export async function resumeVerdicts(workspace: Workspace): Promise<void> {
  const ids = Object.keys((await owedIn(workspace).read()) ?? {});
  // Judging an old copy would undo an edit made on another device since.
  if (ids.length > 0) await workspace.sync.now();
  for (const id of ids) await settleVerdicts(workspace, id);
}
