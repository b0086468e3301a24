import assert from "node:assert/strict";

import { replayHand } from "@trainer/engine/betting";
import { handDraftSchema, type RecordDraft } from "@trainer/shared/schemas";

import { writtenHand } from "../../../../../packages/engine/tests/support/writtenHand";
import { handDraftOf } from "../../../../../packages/shared/tests/support/records";
import { draftFault } from "../../../src/utilities/editor/checkDraft";
import { fieldFaults } from "../../../src/utilities/editor/fieldFaults";
import {
  editorDraftSchema,
  type EditorDraft,
  type HandFields
} from "../../../src/utilities/editor/handDraft";
import { handOfDraft } from "../../../src/utilities/editor/handOfDraft";
import { draftOfHand, newDraft } from "../../../src/utilities/editor/openDraft";
import { playOf } from "../../../src/utilities/editor/playOfDraft";

export type Hand = RecordDraft<"hand">;
export const NOW = new Date("2027-03-04T18:30:00.000Z");

export const savedHand = (written: Parameters<typeof writtenHand>[0], rest: Partial<Hand> = {}): Hand => ({
  ...handDraftOf(writtenHand(written)),
  ...rest
});

export const reopen = (hand: Hand) => draftOfHand(hand, "USD");

export const withFields = (draft: EditorDraft, fields: Partial<HandFields>): EditorDraft => ({
  ...draft,
  fields: { ...draft.fields, ...fields }
});

export const blankDraft = (fields: Partial<HandFields> = {}) =>
  withFields(newDraft({ lastHand: null, session: null, now: NOW, currency: "USD" }), fields);

/** The draft as it comes back after the app was closed. */
export const throughStore = (draft: EditorDraft) =>
  editorDraftSchema.parse(JSON.parse(JSON.stringify(draft)));

export const livePlay = (draft: EditorDraft) => playOf(draft)!;
export const needOf = (draft: EditorDraft) => replayHand(livePlay(draft)).next;

export function faultOf(draft: EditorDraft) {
  const play = playOf(draft);
  return draftFault(draft.cards, play, play && replayHand(play));
}

export function save(draft: EditorDraft, stored: Hand | null = null): Hand {
  assert.deepEqual([fieldFaults(draft.fields, "en-US"), faultOf(draft)], [[], null]);
  const hand = handOfDraft(draft.fields, livePlay(draft), { stored, locale: "en-US", now: NOW });
  return handDraftSchema.parse(JSON.parse(JSON.stringify(hand)));
}
