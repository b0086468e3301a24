import { sampleRecord } from "../../packages/shared/tests/support/records";
import type { Tour } from "../languages/guide";
import { fillStorage } from "../support/storage";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser("Pro");
  const [firstId] = await user.seed("session", [
    sampleRecord("session", { name: "Sunday turbo", date: "2025-09-28" }),
    ...Array.from({ length: 9 }, () =>
      sampleRecord("session", { name: "Nightly", payout: "0.00", finishPlace: null })
    ),
    sampleRecord("session", {
      name: "Aria",
      type: "Cash",
      date: "2025-09-27",
      currency: "USD",
      payout: "12500.50",
      finishPlace: null,
      fieldSize: null
    })
  ]);
  await user.seed(
    "hand",
    [true, false].map((reviewed) => sampleRecord("hand", { sessionId: firstId, reviewed }))
  );
  await user.expirePlan();
  await guide.signIn(user);

  await guide.page.goto("/sessions");
  await guide.see("hands:reviewProgress");
  await guide.checkpoint("list");

  await guide.page.getByText("Aria").click();
  await guide.see("plans:readOnlyNotice");
  await guide.checkpoint("read-only");
  await guide.tap("sessions:removal.action");
  await guide.checkpoint("removal");
  await guide.closeSheet();
  await guide.tap("common:back");

  await guide.page.getByText("Sunday turbo").click();
  await guide.see("hands:row.reviewed");
  await guide.checkpoint("editor");
  await guide.tap("sessions:field.date");
  await guide.checkpoint("calendar");
  await guide.closeSheet();

  const freeSpace = await fillStorage(guide.page);
  await guide.tap("common:save");
  await guide.see("sync:notSaved");
  await guide.checkpoint("not-saved");
  await freeSpace();
  await guide.tap("common:retry");

  await guide.tap("sessions:add");
  await guide.tap("common:save");
  await guide.see("errors:codes.required");
  await guide.checkpoint("errors");
  await guide.fill("sessions:field.name", "Main");
  await guide.fill("sessions:field.buyIn", "55");
  await guide.tap("common:save");
  await guide.see("plans:limit.session.message");
  await guide.checkpoint("limit");
  await guide.tap("plans:limit.session.choose");
  await guide.checkpoint("make-room");
};
