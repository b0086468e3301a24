import { CLASS_COUNT } from "../cards";
import { rankStrength } from "../evaluator";
import type { Sliced } from "../slices";
import { matchupTable } from "./preflopEquity";
import { standardAnswer } from "./pushFold/standardRanges";

/** Builds the evaluator's and the solver's tables, which would otherwise hold up the first move that needs them. */
export function* prepareTables(): Sliced<void> {
  rankStrength(0);
  yield;
  matchupTable();
  for (let classCount = 1; classCount <= CLASS_COUNT; classCount++) {
    yield;
    standardAnswer(classCount, 0);
  }
}
