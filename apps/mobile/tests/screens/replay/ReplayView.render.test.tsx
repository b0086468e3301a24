import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { useSavedHand } from "@/hooks/replay/useSavedHand";
import { WorkspaceProvider } from "@/providers/WorkspaceProvider";
import { SavedHandView } from "@/screens/replay/SavedHandView";
import { SignInState } from "@/services/account/signInState";
import { thisDevice } from "@/services/account/thisDevice";

import { renderInApp } from "../../support/renderInApp";
import { THREE_STREETS } from "../../support/savedHands";
import { SIGNED_IN } from "../../support/signedIn";

const PATIENT = { timeout: 30_000 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, PATIENT));

function Replay({ id }) {
  return (
    <SavedHandView saved={useSavedHand(id)} onBack={jest.fn()} onEdit={jest.fn()} onAskCoach={jest.fn()} />
  );
}

async function openReplay(draft) {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const app = new SignInState(thisDevice);
  await app.accept(SIGNED_IN, null);
  const { workspace } = app.status.get();
  const { id } = await workspace.writer.save("hand", draft);
  await renderInApp(
    <WorkspaceProvider workspace={workspace}>
      <Replay id={id} />
    </WorkspaceProvider>
  );
}

test("a phone steps through a hand, and gives its text to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openReplay(THREE_STREETS);
  await press("Next street");
  fireEvent(screen.getByTestId("poker-table"), "layout", {
    nativeEvent: { layout: { width: 356, height: 340 } }
  });
  expect(screen.getByText("The flop is Kc 7s 2d")).toBeTruthy();
  expect(screen.getByText("Pot 650")).toBeTruthy();

  await press("Details, share, edit and delete");
  await press("Share as text");
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("You bet 400") })
  );
});

test("a hand that could not have been played says so, and can be deleted", async () => {
  await openReplay({ ...THREE_STREETS, stacks: [] });
  expect(await screen.findByText("This hand can't be replayed", {}, PATIENT)).toBeTruthy();
  await press("Delete");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1));
  expect(await screen.findByText("This hand isn't here", {}, PATIENT)).toBeTruthy();
});
