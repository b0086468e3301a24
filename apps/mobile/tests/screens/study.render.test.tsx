import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";

import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { RangeEditorView } from "@/screens/ranges/RangeEditorView";
import { DrillView } from "@/screens/study/DrillView";
import { ScenarioView } from "@/screens/study/ScenarioView";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";

import { renderInApp } from "../support/renderInApp";
import { SIGNED_IN } from "../support/signedIn";

const SLOW = { timeout: 30_000 };

async function renderOffline(view) {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const app = new SignInState(thisDevice);
  const account = { ...SIGNED_IN.account, plan: "Pro", planExpiresAt: "2999-01-01T00:00:00.000Z" };
  await app.accept({ ...SIGNED_IN, account }, null);
  const { workspace } = app.status.get();
  await renderInApp(<WorkspaceProvider workspace={workspace}>{view}</WorkspaceProvider>);
  return async (kind) => {
    const list = workspace.records.list(kind);
    await act(() => list.load());
    return list.state.get().records;
  };
}

const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }, SLOW));

function BuildThenDrill() {
  const [id, setId] = useState(null);
  return id ? <DrillView linked={id} onBack={jest.fn()} /> : <ScenarioView onStart={setId} />;
}

test("a scenario is built and drilled on a phone with no network", async () => {
  const stored = await renderOffline(<BuildThenDrill />);
  fireEvent.changeText(await screen.findByLabelText("Your hand", {}, SLOW), "72o");
  await press("Validate");
  await press("Start");
  await press("Fold");
  await screen.findByText("Right: Fold", {}, SLOW);
  await waitFor(async () =>
    expect(await stored("drillAttempt")).toMatchObject([{ position: "BTN", correct: true }])
  );
});

test("a range is painted without touching the grid", async () => {
  const onClose = jest.fn();
  const stored = await renderOffline(<RangeEditorView id={undefined} onClose={onClose} />);
  await press("List");
  await press(/^AKs/);
  await press("Close");
  await press("Save");
  await waitFor(() => expect(onClose).toHaveBeenCalled(), SLOW);
  expect(await stored("range")).toMatchObject([
    { name: "BTN · Middle stage", cells: { AKs: { raise: 100 } } }
  ]);
});
