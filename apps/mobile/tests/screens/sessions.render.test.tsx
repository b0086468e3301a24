import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useSessionStart } from "@/hooks/sessions/useSessionStart";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { SessionEditorView } from "@/screens/sessions/SessionEditorView";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";

import { renderInApp } from "../support/renderInApp";

const NOW = new Date().toISOString();
const SIGNED_IN = {
  account: {
    id: "3f2b8a52-6c1e-4d0a-9b57-0c7d1e2f3a4b",
    email: "ana@example.com",
    locale: "en",
    plan: "Free",
    planExpiresAt: null,
    planRenews: false,
    createdAt: NOW
  },
  usage: { utcDate: NOW.slice(0, 10), used: 0, limit: 20, resetsAt: NOW },
  serverTime: NOW,
  accessToken: "access",
  refreshToken: "refresh"
};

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
