// Proves that the walk's checks can fail, by planting each fault on a real screen that passes them.
import assert from "node:assert/strict";
import { test } from "node:test";

import { startSuite } from "../support/suite";
import { createGuide } from "./guide";
import { createVisitLog, findRoutes, findSheets, routeAt } from "./places";
import { READERS } from "./readers";

const app = await startSuite();
const newVisitLog = () => createVisitLog(findRoutes("apps/mobile/app"), findSheets("apps/mobile/src"));
const readerNamed = (wanted) => READERS.find(({ name }) => name === wanted);

async function openNotFound(readerName) {
  const guide = await createGuide(app, readerNamed(readerName), "planted", newVisitLog());
  await guide.page.goto("/no-such-page");
  await guide.see("common:notFound.title");
  return guide;
}

async function faultsWith(guide, html) {
  await guide.page.evaluate((planted) => {
    document.getElementById("planted")?.remove();
    const style = "position: fixed; top: 8px; left: 8px; font: 15px/20px Latin-Regular; white-space: nowrap";
    document.body.insertAdjacentHTML("beforeend", `<div id="planted" style="${style}">${planted}</div>`);
  }, html);
  await guide.checkpoint("fault");
  return guide.faults.splice(0).join("\n");
}

const TARGET = "width: 90px; height: 44px";
const PLANTED = [
  [/untranslated \(welcome\)/, "Welcome"],
  [/untranslated \(dismiss\)/, `<div role="button" aria-label="Dismiss" style="${TARGET}"></div>`],
  [/untranslated \(弃 牌\)/, "弃牌"],
  [/untranslated \(nan\)/, "NaN BB"],
  [/raw key/, "action.fold"],
  [/raw key/, "Subir a {{amount}}"],
  [/\] truncated/, `<div style="width: 40px; overflow: hidden; text-overflow: ellipsis">Retirarse</div>`],
  [/\] clipped/, `<div style="height: 8px; overflow: hidden"><div>Retirarse</div></div>`],
  [/\] overflows its box/, `<div style="width: 40px; border: 1px solid">Retirarse</div>`],
  [/\] off the screen/, `<div style="margin-left: 320px">Retirarse</div>`],
  [
    /\] word broken/,
    `<div style="width: 40px; white-space: normal; overflow-wrap: anywhere">Retirarse</div>`
  ],
  [/\] overlaps "Pasar"/, `<div>Retirarse</div><div style="margin-top: -14px">Pasar</div>`],
  [
    /^fault \[es\] at 130%, overflows its box[^\n]*$/,
    `<div style="width: 70px; border: 1px solid">Retirarse</div>`
  ],
  [/without a role/, `<div tabindex="0" style="${TARGET}">Pasar</div>`],
  [/without a label/, `<div role="button" style="${TARGET}"></div>`],
  [/control of only 90x30/, `<div role="button" style="${TARGET}; height: 30px">Pasar</div>`]
];

test("each kind of fault is caught, and sound text is not", async () => {
  const guide = await openNotFound("es");
  assert.equal(await faultsWith(guide, "UTG+1 sube a 12,5 mil · AKs · Td"), "");
  for (const [expected, html] of PLANTED) assert.match(await faultsWith(guide, html), expected);
});

test("the pseudo-language catches an English word that the catalog also uses", async () => {
  assert.match(await faultsWith(await openNotFound("pseudo"), "Fold"), /untranslated \(fold\)/);
});

test("a route or sheet stays unvisited until a checkpoint really shows it", async () => {
  const visits = newVisitLog();
  const guide = await createGuide(app, readerNamed("en"), "planted", visits);
  const left = () =>
    ["/session-editor", "components/kit/CalendarSheet.tsx"].filter((place) =>
      visits.unvisited().includes(place)
    );
  await guide.signIn(await guide.createUser());
  await guide.page.goto("/session-editor");
  await guide.control("sessions:field.date").waitFor();
  assert.equal(left().length, 2);

  await guide.checkpoint("screen");
  assert.deepEqual(left(), ["components/kit/CalendarSheet.tsx"]);
  await guide.tap("sessions:field.date");
  await guide.checkpoint("sheet");
  assert.deepEqual(left(), []);
  assert.ok(visits.unvisited().includes("components/glossary/GlossarySheet.tsx"));
});

test("an address counts for the route that the router would pick", () => {
  const routes = ["/", "/coach/[id]", "/coach/career"];
  const picked = ["/", "/coach/career", "/coach/42", "/coach/42/more"].map((address) =>
    routeAt(address, routes)
  );
  assert.deepEqual(picked, ["/", "/coach/career", "/coach/[id]", "/+not-found"]);
});
