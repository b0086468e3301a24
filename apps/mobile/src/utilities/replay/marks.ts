import { COMMON_LEAKS, type DecisionMark } from "@trainer/shared/schemas";

import { foldForSearch } from "../../i18n/typedText";

export const markOf = (marks: DecisionMark[], actionIndex: number): DecisionMark | undefined =>
  marks.find((mark) => mark.actionIndex === actionIndex);

export const withoutMark = (marks: DecisionMark[], actionIndex: number): DecisionMark[] =>
  marks.filter((mark) => mark.actionIndex !== actionIndex);

export const withMark = (marks: DecisionMark[], mark: DecisionMark): DecisionMark[] =>
  [...withoutMark(marks, mark.actionIndex), mark].sort((one, other) => one.actionIndex - other.actionIndex);

/** A common leak typed by its name is kept as its code, so that it is translated and counted with the others. */
export function readLeak(typed: string, nameOf: (leak: string) => string): string | null {
  const folded = foldForSearch(typed);
  if (folded === "") return null;
  return COMMON_LEAKS.find((leak) => foldForSearch(nameOf(leak)) === folded) ?? typed.trim();
}
