import { POSITIONS, positionsFor, type Position } from "@trainer/engine/betting";
import { defaultScenario, villainPositions, type LineAction, type Scenario } from "@trainer/engine/scenarios";
import { scenarioDraftSchema, type RecordDraft } from "@trainer/shared/schemas";
import { z } from "zod";

import { handOfTyped } from "./typedHand";

const amountSchema = z.number().nullable();
const { tableMax, heroPosition, stage, rangeId, actionLine } = scenarioDraftSchema.shape;

/** The builder's fields, valid or not. An amount is null while empty, and NaN while its text cannot be read. */
export const scenarioFormSchema = z.object({
  tableMax,
  heroPosition,
  heroStackBb: amountSchema,
  hasEqualStacks: z.boolean(),
  /** By position, so that a stack stays with its seat when the table changes. */
  stacksBb: z.record(heroPosition, amountSchema),
  actionLine: z.array(actionLine.element.extend({ sizeBb: amountSchema })),
  stage,
  hand: z.string(),
  rangeId
});
export type ScenarioForm = z.infer<typeof scenarioFormSchema>;

/** A scenario with the range that judges it, if any. */
export type RangedScenario = Scenario & Pick<RecordDraft<"scenario">, "rangeId">;

export const takesSize = ({ type }: LineAction): boolean => type === "open" || type === "threeBet";

export function formOfScenario(scenario: RangedScenario): ScenarioForm {
  const { tableMax, heroPosition, heroStackBb, villainStacksBb, actionLine, stage, hand, rangeId } = scenario;
  const hasEqualStacks = villainStacksBb.every((stack) => stack === heroStackBb);
  const villains = hasEqualStacks ? [] : villainPositions(scenario);
  const stacksBb = Object.fromEntries(
    POSITIONS.map((position) => [position, villainStacksBb[villains.indexOf(position)] ?? null])
  ) as Record<Position, number | null>;
  return {
    tableMax,
    heroPosition,
    heroStackBb,
    hasEqualStacks,
    stacksBb,
    actionLine,
    stage,
    hand: hand ?? "",
    rangeId
  };
}

export const FIRST_FORM = formOfScenario({ ...defaultScenario({ heroPosition: "BTN" }), rangeId: null });

export function scenarioOfForm(form: ScenarioForm): RangedScenario {
  const { tableMax, heroPosition, hasEqualStacks, stacksBb, stage, rangeId } = form;
  const heroStackBb = form.heroStackBb ?? NaN;
  return {
    tableMax,
    heroPosition,
    heroStackBb,
    villainStacksBb: villainPositions(form)
      // A hero with no seat at this table is one fault, and not a surplus opponent as well.
      .slice(0, tableMax - 1)
      .map((position) => (hasEqualStacks ? null : stacksBb[position]) ?? heroStackBb),
    actionLine: form.actionLine.map((action) => ({
      position: action.position,
      type: action.type,
      sizeBb: takesSize(action) ? action.sizeBb : null
    })),
    stage,
    hand: handOfTyped(form.hand),
    rangeId
  };
}

/** Equal for two scenarios that deal and judge alike, wherever they came from. */
export const fingerprintOf = (scenario: RangedScenario): string =>
  JSON.stringify(scenarioOfForm(formOfScenario(scenario)));

/** What a new line of action most likely is: the next seat, opening or else calling the raise before it. */
export function nextLineAction({
  tableMax,
  actionLine
}: Pick<Scenario, "tableMax" | "actionLine">): LineAction {
  const seats = positionsFor(tableMax);
  const last = actionLine.at(-1);
  const position = seats[last ? Math.min(seats.indexOf(last.position) + 1, tableMax - 1) : 0];
  return { position, type: actionLine.some(({ type }) => type !== "limp") ? "call" : "open", sizeBb: null };
}
