import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useSessionStart } from "@/hooks/sessions/useSessionStart";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { SessionEditorView } from "@/screens/sessions/SessionEditorView";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";

import { renderInApp } from "../support/renderInApp";
import { SIGNED_IN } from "../support/signedIn";

function Editor({ onClose }) {
  return <SessionEditorView start={useSessionStart(undefined)} onClose={onClose} />;
}

test("a session saved offline is in the phone's own storage after a restart", async () => {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const app = new SignInState(thisDevice);
  await app.accept(SIGNED_IN, null);
  const onClose = jest.fn();
  await renderInApp(
    <WorkspaceProvider workspace={app.status.get().workspace}>
      <Editor onClose={onClose} />
    </WorkspaceProvider>
  );

  fireEvent.changeText(await screen.findByLabelText("Name", {}, { timeout: 30_000 }), "Sunday turbo");
  fireEvent.changeText(screen.getByLabelText("Buy-in (record only)"), "100+10");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 30_000 });

  const restarted = new SignInState(thisDevice);
  await restarted.resume();
  const sessions = restarted.status.get().workspace.records.list("session");
  await sessions.load();
  expect(sessions.state.get().records).toMatchObject([{ name: "Sunday turbo", buyIn: "110.00" }]);
});
