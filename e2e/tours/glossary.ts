import type { Tour } from "../languages/guide";

export const tour: Tour = async (guide) => {
  await guide.signIn(await guide.createUser());
  await guide.page.goto("/glossary");
  await guide.see("glossary:meaning.meter");
  await guide.checkpoint("list");

  await guide.fill("glossary:search", "zugzwang");
  await guide.see("glossary:noMatch.title");
  await guide.checkpoint("no-match");

  await guide.page.goto("/no-such-page");
  await guide.see("common:notFound.title");
  await guide.checkpoint("not-found");
};
