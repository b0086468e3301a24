import { randomUUID } from "node:crypto";

import { type HandLog, validateHand } from "@trainer/engine/betting";

import { writtenHand } from "../../../engine/tests/support/writtenHand";
import type { RecordDraft, RecordKind, RecordOf, RecordStamp, Tombstone } from "../../src/schemas";

const EARLIER = "2025-01-01T00:00:00.000Z";

export function handDraftOf(log: HandLog): RecordDraft<"hand"> {
  const hand = validateHand(log);
  if (!hand.ok) throw new Error(`Not a valid hand: ${JSON.stringify(hand.faults)}`);
  const { ok: _ok, ...derived } = hand;
  return {
    ...log,
    ...derived,
    source: "LiveMTT",
    sessionId: null,
    playedAt: EARLIER,
    currency: null,
    tableMax: 9,
    notes: "",
    tags: [],
    reviewed: false,
    decisions: [],
    allInVerdicts: []
  };
}

const DRAFTS: { [Kind in RecordKind]: RecordDraft<Kind> } = {
  hand: handDraftOf(writtenHand({ stacks: [1000, 1000], hands: ["AhKd", null], actions: "raise 300, fold" })),
  session: {
    type: "LiveMTT",
    name: "Sunday turbo",
    date: "2025-01-01",
    currency: "EUR",
    buyIn: "110.00",
    entries: 3,
    payout: "400.00",
    finishPlace: 7,
    fieldSize: 120,
    notes: ""
  },
  run: {
    presetId: "9-max",
    state: "Busted",
    startedFrom: null,
    stage: "Bubble",
    level: 12,
    fieldSize: 100,
    playersLeft: 17,
    heroStack: 0,
    handsPlayed: 96,
    finishPlace: 18,
    payout: 0,
    startedAt: EARLIER,
    endedAt: EARLIER
  },
  scenario: {
    tableMax: 3,
    heroPosition: "BB",
    heroStackBb: 20,
    villainStacksBb: [20, 20],
    actionLine: [{ position: "BTN", type: "open", sizeBb: 2.2 }],
    stage: "Middle",
    hand: null,
    rangeId: null,
    origin: "Manual",
    validated: true
  },
  range: {
    name: "Button open",
    position: "BTN",
    stage: "Middle",
    cells: { AKs: { fold: 0, call: 0, raise: 75, shove: 25 } }
  },
  drillAttempt: {
    scenarioId: null,
    position: "BB",
    stage: "Middle",
    hand: ["Ah", "Kd"],
    chosen: "shove",
    reference: "shove",
    correct: true,
    at: EARLIER
  }
};

/** A valid record with fresh ids, and whatever `fields` change. */
export function sampleRecord<Kind extends RecordKind>(kind: Kind, fields: Partial<RecordOf<Kind>> = {}) {
  const stamp = {
    id: randomUUID(),
    editId: randomUUID(),
    createdAt: EARLIER,
    updatedAt: EARLIER,
    deleted: false
  };
  return { ...DRAFTS[kind], ...stamp, ...fields } as RecordOf<Kind>;
}

export const sampleEdit = <Kind extends RecordKind>(kind: Kind, fields?: Partial<RecordOf<Kind>>) => ({
  kind,
  record: sampleRecord(kind, fields)
});

export const sampleEdits = <Kind extends RecordKind>(kind: Kind, count: number) =>
  Array.from({ length: count }, (_, index) =>
    sampleEdit(kind, { createdAt: new Date(Date.parse(EARLIER) + index).toISOString() } as Partial<
      RecordOf<Kind>
    >)
  );

const nextStamp = ({ id, createdAt, updatedAt }: RecordStamp): RecordStamp => ({
  id,
  createdAt,
  updatedAt: new Date(Date.parse(updatedAt) + 1000).toISOString(),
  editId: randomUUID()
});

/** The same record, edited a second later. */
export const laterEdit = <Edit extends { kind: RecordKind; record: RecordStamp }>(
  { kind, record }: Edit,
  fields: Partial<Edit["record"]> = {}
) => ({ kind, record: { ...record, ...nextStamp(record), ...fields } }) as Edit;

export const deletionOf = ({ kind, record }: { kind: RecordKind; record: RecordStamp }) => ({
  kind,
  record: { ...nextStamp(record), deleted: true } satisfies Tombstone
});
