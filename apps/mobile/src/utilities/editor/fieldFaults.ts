import { positionsFor, setupFaults, type Position } from "@trainer/engine/betting";
import { LIMITS } from "@trainer/shared/schemas";

import { readCount } from "../../i18n/amounts/readAmount";
import { isDealtByApp, type EditorStep, type HandFields } from "./handDraft";
import { readPayouts } from "./payoutLines";
import { forcedBetsOf, heroPositionOf, stackAt, tableOf } from "./tableOfFields";
import { readTags } from "./tagList";

export type FieldName = Exclude<keyof HandFields, "stacks"> | `stacks.${Position}`;
export type FieldFaultCode =
  | "required"
  | "badBigBlind"
  | "badBlinds"
  | "badAnte"
  | "badStraddle"
  | "badPlayersLeft"
  | "badAverage"
  | "badPayouts"
  | "positionNeeded"
  | "badStack"
  | "stackUnderStraddle"
  | "badRake"
  | "notesTooLong"
  | "badTags";

export interface FieldFault {
  step: EditorStep;
  name: FieldName;
  code: FieldFaultCode;
}
type Check = [name: FieldName, code: FieldFaultCode, isSound: boolean];

const isWithin = (value: number | null, least: number, most: number = LIMITS.chips): boolean =>
  value === null || (value >= least && value <= most);

function blindChecks(fields: HandFields): Check[] {
  const { smallBlind, bigBlind, ante, anteType, straddle } = forcedBetsOf(fields);
  if (fields.bigBlind === null) return [["bigBlind", "required", false]];
  if (!isWithin(bigBlind, 1)) return [["bigBlind", "badBigBlind", false]];
  return [
    ["smallBlind", "badBlinds", isWithin(smallBlind, 0, bigBlind)],
    ["ante", "badAnte", anteType === "none" || isWithin(ante, 1)],
    ["straddle", "badStraddle", straddle === 0 || isWithin(straddle, bigBlind + 1)]
  ];
}

function tournamentChecks(fields: HandFields, locale: string): Check[] {
  if (fields.source === "Cash" || isDealtByApp(fields.source)) return [];
  return [
    [
      "playersLeft",
      "badPlayersLeft",
      isWithin(readCount(fields.playersLeft, locale), fields.seatCount, LIMITS.players)
    ],
    ["averageStack", "badAverage", isWithin(fields.averageStack, 1)],
    ["payouts", "badPayouts", readPayouts(fields.payouts, locale).ok]
  ];
}

const stackFieldAt = (fields: HandFields, position: Position): FieldName =>
  position === fields.heroPosition ? "heroStack" : `stacks.${position}`;

function stackChecks(fields: HandFields): Check[] {
  const positions = positionsFor(fields.seatCount);
  const table = tableOf(fields);
  const coversStraddle = !table || setupFaults(table).every(({ code }) => code !== "badStraddle");
  return [
    ...positions.map((at): Check => [stackFieldAt(fields, at), "badStack", isWithin(stackAt(fields, at), 1)]),
    [stackFieldAt(fields, positions[0]), "stackUnderStraddle", coversStraddle]
  ];
}

function finishChecks({ source, rake, notes, tags: typedTags }: HandFields): Check[] {
  const tags = readTags(typedTags);
  const tagsFit = tags.length <= LIMITS.tagsPerHand && tags.every((tag) => tag.length <= LIMITS.tagLength);
  return [
    ["rake", "badRake", source !== "Cash" || isWithin(rake, 0)],
    ["notes", "notesTooLong", (notes ?? "").length <= LIMITS.notesLength],
    ["tags", "badTags", tagsFit]
  ];
}

/** What is wrong with the fields that apply to this kind of hand, in the order of the steps. */
export function fieldFaults(fields: HandFields, locale: string): FieldFault[] {
  const checksByStep: [EditorStep, Check[]][] = [
    ["game", [...blindChecks(fields), ...tournamentChecks(fields, locale)]],
    ["cards", [["heroPosition", "positionNeeded", heroPositionOf(fields) !== null]]],
    ["stacks", stackChecks(fields)],
    ["finish", finishChecks(fields)]
  ];
  return checksByStep.flatMap(([step, checks]) =>
    checks.filter(([, , isSound]) => !isSound).map(([name, code]) => ({ step, name, code }))
  );
}
