import { POSITIONS, type Position } from "@trainer/engine/betting";
import { LIMITS, type HandSource } from "@trainer/shared/schemas";

import type { DraftContent, HandFields, Play } from "./handDraft";

type Convert = (amount: number) => number;
const CENTS = 100;

const unlessEmpty = (amount: number | null, convert: Convert): number | null =>
  amount === null || Number.isNaN(amount) ? null : convert(amount);

export const stacksBy = (stackAt: (position: Position) => number | null): HandFields["stacks"] =>
  Object.fromEntries(POSITIONS.map((position) => [position, stackAt(position)])) as HandFields["stacks"];

function convertStacks(fields: HandFields, convert: Convert): HandFields {
  return {
    ...fields,
    heroStack: unlessEmpty(fields.heroStack, convert),
    stacks: stacksBy((position) => unlessEmpty(fields.stacks[position], convert))
  };
}

/** The same stacks in the other unit. */
export function withStackUnit(fields: HandFields, stackUnit: HandFields["stackUnit"]): HandFields {
  const bigBlind = fields.bigBlind ?? 1;
  if (stackUnit === fields.stackUnit) return fields;
  const convert: Convert = (stack) => (stackUnit === "bb" ? stack / bigBlind : Math.round(stack * bigBlind));
  return { ...convertStacks(fields, convert), stackUnit };
}

function convertFields(fields: HandFields, convert: Convert): HandFields {
  const converted = { ...(fields.stackUnit === "bb" ? fields : convertStacks(fields, convert)) };
  for (const name of ["smallBlind", "bigBlind", "ante", "straddle", "rake"] as const) {
    converted[name] = unlessEmpty(fields[name], convert);
  }
  return converted;
}

function convertPlay(play: Play, convert: Convert): Play {
  const converted = {
    ...play,
    stacks: play.stacks.map(({ seat, chips }) => ({ seat, chips: unlessEmpty(chips, convert) })),
    actions: play.actions.map((action) => ({ ...action, amount: convert(action.amount) }))
  };
  for (const name of ["smallBlind", "bigBlind", "ante", "straddle"] as const)
    converted[name] = convert(play[name]);
  return converted;
}

/**
 * A cash hand counts cents, so crossing to or from cash rescales every amount: blinds typed as 1 and 2 still
 * read 1 and 2. Where that would leave a fraction of a chip, the cents become the chips.
 */
export function withSource(content: DraftContent, source: HandSource): DraftContent {
  const isCash = source === "Cash";
  const fields = { ...content.fields, source };
  if (isCash === (content.fields.source === "Cash")) return { ...content, fields };
  if (content.play === null) fields.anteType = isCash ? "none" : "bigBlind";

  let allFit = true;
  const convert: Convert = (amount) => {
    const converted = isCash ? amount * CENTS : amount / CENTS;
    allFit &&= Number.isInteger(converted) && converted <= LIMITS.chips;
    return converted;
  };
  const rescaled = {
    fields: convertFields(fields, convert),
    play: content.play && convertPlay(content.play, convert)
  };
  return { ...content, ...(allFit ? rescaled : { fields }) };
}
