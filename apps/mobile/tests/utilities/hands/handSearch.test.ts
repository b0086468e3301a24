import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleRecord } from "../../../../../packages/shared/tests/support/records";
import { handSearch } from "../../../src/utilities/hands/handSearch";

const HANDS = {
  suited: sampleRecord("hand", {
    holeCards: ["Ks", "As"],
    board: ["Th", "7c", "2d"],
    heroPosition: "UTG1",
    notes: "Bubble cooler. ¡Qué presión!"
  }),
  offsuit: sampleRecord("hand", {
    holeCards: ["Ah", "Kd"],
    heroPosition: "BB",
    tags: ["3bet", "泡沫期"],
    sessionId: "sunday"
  }),
  forgotten: sampleRecord("hand", {
    holeCards: ["Ax", "Kh"],
    heroPosition: "CO",
    decisions: [{ actionIndex: 0, verdict: "Mistake", leak: "callTooWide" }]
  }),
  tens: sampleRecord("hand", { holeCards: ["Td", "Tc"], heroPosition: "UTG", notes: "Folded to AK, sadly" })
};
const search = handSearch([
  ["CO", "Cutoff"],
  ["sunday", "Sunday Million"],
  ["callTooWide", "Calling too wide"]
]);
const found = (query: string) =>
  Object.entries(HANDS)
    .filter(([, hand]) => search(query)(hand))
    .map(([name]) => name)
    .join(" ");

for (const [rule, cases] of Object.entries({
  "a hand class matches the hole cards in either order, and a note that names it": {
    AK: "suited offsuit forgotten tens",
    ka: "suited offsuit forgotten",
    TT: "tens",
    "1010": "tens"
  },
  "a forgotten suit is neither suited nor offsuit": { AKs: "suited", ako: "offsuit" },
  "cards match the hole cards and the board, however they are typed": {
    AhKd: "offsuit",
    "kd, ah": "offsuit",
    "10h": "suited",
    "A♥️": "offsuit",
    黑桃A: "suited",
    ＡｈＫｄ: "offsuit",
    AhKs: ""
  },
  "a position matches only itself, never part of a word": {
    bb: "offsuit",
    co: "forgotten",
    utg: "tens",
    "UTG+1": "suited"
  },
  "notes and tags match in part, whatever the case or accents": {
    cool: "suited",
    PRESION: "suited",
    "#3bet": "offsuit",
    泡沫: "offsuit"
  },
  "names of positions, sessions and leaks match": {
    cutoff: "forgotten",
    "sunday million": "offsuit",
    "too wide": "forgotten"
  },
  "every word must match": { "ak bubble": "suited", "tt bubble": "" },
  "signs are plain text": { "[a-z]+": "", "\\": "", " , ": "suited offsuit forgotten tens" }
})) {
  test(rule, () => {
    for (const [query, expected] of Object.entries(cases)) assert.equal(found(query), expected, query);
  });
}
