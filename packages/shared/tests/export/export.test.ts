import assert from "node:assert/strict";
import { test } from "node:test";

import { exportCsv, exportJson } from "../../src/export";
import type { Account } from "../../src/schemas";
import { sampleRecord } from "../support/records";

const firstRow = (csv: string) => csv.slice(csv.indexOf("\r\n") + 2, -2);
const notesCell = (notes: string) =>
  firstRow(exportCsv("session", [sampleRecord("session", { notes })])).split(",120,")[1];

test("a CSV starts with a byte order mark and its heading, even when empty", () => {
  assert.equal(
    exportCsv("session", []),
    "\uFEFFid,date,type,name,currency,buyIn,entries,payout,net,finishPlace,fieldSize,notes\r\n"
  );
});

test("a user's text never becomes a formula, while a loss stays a number", () => {
  for (const text of ["=1+1", "+1", "-2bb", "@x", " =1", "＝1"]) assert.equal(notesCell(text), `'${text}`);
  assert.equal(notesCell("\0=1"), "'=1");
  const session = sampleRecord("session", { name: "=x", buyIn: "12.50", entries: 1, payout: "0.00" });
  assert.match(firstRow(exportCsv("session", [session])), /,'=x,EUR,12\.50,1,0\.00,-12\.50,/);
});

test("no text starts a formula where a spreadsheet splits on semicolons, tabs or lines instead", () => {
  assert.equal(notesCell("a;=1"), `"a;'=1"`);
  assert.equal(notesCell('a\t"=1'), `"a\t'""=1"`);
  assert.equal(notesCell("a\n=1"), `"a\n'=1"`);
});

test("quotes, commas, line breaks and any script stay in their cell", () => {
  assert.equal(notesCell('dijo "sí", 好\nfin'), '"dijo ""sí"", 好\nfin"');
  assert.equal(notesCell("a\nb"), '"a\nb"');
});

test("a hand reads by position, and a cash hand in money", () => {
  const row = (currency: string | null) => firstRow(exportCsv("hand", [sampleRecord("hand", { currency })]));
  assert.match(row(null), /,Ah Kd,.*,SB 1000 \| BB 1000,preflop SB raise 300 \| preflop BB fold,200,100,/);
  assert.match(row("EUR"), /,preflop SB raise 3\.00 \| preflop BB fold,2\.00,1\.00,/);
});

test("the JSON file has a version and every section, empty or not", () => {
  const heading = {
    exportedAt: "2025-01-02T00:00:00.000Z",
    account: { email: "ana@example.com" } as Account
  };
  const hand = [sampleRecord("hand"), sampleRecord("hand")];
  const text = exportJson(
    heading,
    { hand, session: [], run: [], scenario: [], range: [], drillAttempt: [] },
    { more: [1] }
  );
  assert.deepEqual(JSON.parse(text), {
    formatVersion: 1,
    ...heading,
    ...{ hands: hand, sessions: [], runs: [], scenarios: [], ranges: [], drillAttempts: [], more: [1] }
  });
});
