import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { useEditorStart } from "@/hooks/editor/useEditorStart";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { HandEditorView } from "@/screens/editor/HandEditorView";
import { openWorkspace } from "@/services/workspace";
import { deviceStore } from "@/storage/deviceStore";
import { storedValuesOf } from "@/storage/storedValues";
import { userStoreOf } from "@/storage/userStore";

import { renderInApp } from "../../support/renderInApp";

/** A Free account on a phone that cannot reach the server. */
function offlineWorkspace() {
  const now = new Date().toISOString();
  const account = {
    id: randomUUID(),
    email: "a@example.com",
    locale: "en",
    plan: "Free",
    planExpiresAt: null,
    createdAt: now
  };
  const usage = { utcDate: now.slice(0, 10), used: 0, limit: 20, resetsAt: now };
  const store = userStoreOf(deviceStore, account.id);
  return openWorkspace({
    known: { account, usage, clockOffsetMs: 0, unsentLocale: null },
    store,
    values: storedValuesOf(store),
    request: () => new Promise(() => {}),
    deviceNow: Date.now,
    newId: randomUUID
  });
}

function Editor({ onSaved }) {
  return <HandEditorView start={useEditorStart(undefined, undefined)} onSaved={onSaved} onClose={() => {}} />;
}

async function press(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole("button", { name }));
}

test("a hand is recorded and saved on a phone, offline", async () => {
  const workspace = offlineWorkspace();
  const onSaved = jest.fn();
  await renderInApp(
    <WorkspaceProvider workspace={workspace}>
      <Editor onSaved={onSaved} />
    </WorkspaceProvider>
  );

  await press("Next");
  await screen.findByText("Type an amount.");
  fireEvent.changeText(screen.getByLabelText("Big blind"), "200");
  await press("Next");
  fireEvent.press(await screen.findByRole("radio", { name: "BTN" }));
  await press("A", "ace of hearts", "Q", "queen of unknown suit", "Next", "Next");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await press("Folds to BTN", "Raise to 500", "Rest fold", "Save");

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  const [hand] = workspace.records.list("hand").state.get().records;
  expect(hand).toMatchObject({
    id: onSaved.mock.calls[0][0],
    holeCards: ["Ah", "Qx"],
    heroPosition: "BTN",
    resultChips: 500
  });
}, 120_000);
