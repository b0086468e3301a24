import type { Position } from "@trainer/engine/betting";
import type { ScenarioFault } from "@trainer/engine/scenarios";

export type FaultField =
  "tableMax" | "heroPosition" | "stage" | "hand" | `stack.${Position}` | `line.${Position}`;

/** The field of the builder beside which a fault is shown. */
export function fieldOfFault({ code, position }: ScenarioFault, hero: Position): FaultField {
  switch (code) {
    case "tableSize":
    case "villainCount":
    case "headsUpSeats":
      return "tableMax";
    case "tooShallowForStage":
    case "tooDeepForStage":
      return "stage";
    case "badHand":
      return "hand";
    case "stackOutOfRange":
      return `stack.${position ?? hero}`;
    default:
      return !position || (code === "noSuchPosition" && position === hero)
        ? "heroPosition"
        : `line.${position}`;
  }
}
