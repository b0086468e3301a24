import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { useEditorStart } from "@/hooks/editor/useEditorStart";
import { useSavedHand } from "@/hooks/replay/useSavedHand";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { HandEditorView } from "@/screens/editor/HandEditorView";
import { SavedHandView } from "@/screens/replay/SavedHandView";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";

import { renderInApp } from "../support/renderInApp";
import { THREE_STREETS } from "../support/savedHands";
import { SIGNED_IN } from "../support/signedIn";

const PATIENT = { timeout: 30_000 };
const IDS = Array.from({ length: 201 }, () => randomUUID()).sort();

function Replay() {
  return <SavedHandView saved={useSavedHand(IDS.at(-1))} onBack={jest.fn()} />;
}

function Editor() {
  return <HandEditorView start={useEditorStart(undefined, undefined)} onClose={jest.fn()} />;
}

/** Opens a screen on a phone that never finishes reading its oldest hand. */
async function openWhileReading(plan, element) {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const never = () => new Promise(() => {});
  const read = (keys) => (keys.some((key) => key.endsWith(IDS[0])) ? never() : thisDevice.store.read(keys));
  const app = new SignInState({ ...thisDevice, store: { ...thisDevice.store, read } });
  const planExpiresAt = new Date(Date.now() + 86_400_000).toISOString();
  await app.accept(
    { ...SIGNED_IN, account: { ...SIGNED_IN.account, id: randomUUID(), plan, planExpiresAt } },
    null
  );
  const { workspace } = app.status.get();
  await workspace.sync.now();
  const stamp = { createdAt: SIGNED_IN.serverTime, updatedAt: SIGNED_IN.serverTime, deleted: false };
  await workspace.records.keepPulled(
    IDS.map((id) => ({ kind: "hand", record: { ...THREE_STREETS, ...stamp, id, editId: id } }))
  );
  await renderInApp(<WorkspaceProvider workspace={workspace}>{element}</WorkspaceProvider>);
  const { state } = workspace.records.list("hand");
  await waitFor(() => expect(state.get().latest).toHaveLength(200), PATIENT);
}

test("a recent hand replays before the older ones are read", async () => {
  await openWhileReading("Pro", <Replay />);
  expect(await screen.findByRole("button", { name: "Next street" }, PATIENT)).toBeTruthy();
});

test("under a limit the replay waits for the whole list, which tells whether the hand is read-only", async () => {
  await openWhileReading("Free", <Replay />);
  expect(screen.getByLabelText("Loading…")).toBeTruthy();
});

test("the editor carries over the last setup before the older hands are read", async () => {
  await openWhileReading("Pro", <Editor />);
  expect(await screen.findByText(/^50 \/ 100/, {}, PATIENT)).toBeTruthy();
});
