import type { Tour } from "../languages/guide";
import { submitCredentials } from "../support/accounts";

export const tour: Tour = async (guide) => {
  const user = await guide.createUser();
  guide.ownText(user.email);

  await guide.page.goto("/auth");
  await guide.see("account:tagline");
  await guide.checkpoint("sign-in");
  await guide.page.goto("/sign-in");
  await guide.tap("account:signIn.switch");
  await submitCredentials(guide.page, user);
  await guide.see("errors:codes.email_taken");
  await guide.checkpoint("sign-up");

  await guide.signIn(user);
  await guide.page.goto("/profile");
  await guide.see("sync:upToDate");
  await guide.checkpoint("profile");

  await guide.tap("profile:export.title");
  await guide.tap("profile:export.file.json");
  await guide.see("profile:export.outcome.complete");
  await guide.checkpoint("export");
  await guide.closeSheet();
  await guide.tap("profile:signOut.action");
  await guide.checkpoint("sign-out");
  await guide.closeSheet();
  await guide.tap("profile:deletion.action");
  await guide.checkpoint("deletion");
  await guide.closeSheet();

  await guide.tap("profile:plan");
  await guide.see("plans:noCharge");
  await guide.checkpoint("plans");
  await guide.tap("plans:choose", { plan: guide.t("plans:name.Pro") });
  await guide.see("plans:checkout.message");
  await guide.checkpoint("checkout");
  await guide.tap("plans:checkout.confirm");
  await guide.see("plans:outcome.purchased");
  await guide.checkpoint("purchased");
  await guide.tap("plans:stop.action");
  await guide.checkpoint("stop-renewal");
};
