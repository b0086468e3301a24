import { CLASS_COUNT, comboCount } from "../../cards";
import { CLASSES_BY_SHOVE_VALUE, CLASSES_BY_STRENGTH } from "../classOrders";
import { prefixTallies, type RangeTally } from "./rangeTally";

const EQUITY_STEPS = 400;

/** The best so many classes to shove, and to call with. */
export const standardShove = prefixTallies(CLASSES_BY_SHOVE_VALUE);
const standardCall = prefixTallies(CLASSES_BY_STRENGTH);

/** By step of equity needed: the standard calling range as wide as the best answer to this shoving range. */
function listAnswers({ met, won }: RangeTally): Uint8Array {
  const combosByStep = new Array<number>(EQUITY_STEPS + 1).fill(0);
  for (let handClass = 0; handClass < CLASS_COUNT; handClass++) {
    combosByStep[Math.floor((EQUITY_STEPS * won[handClass]) / met[handClass])] += comboCount(handClass);
  }
  const answers = new Uint8Array(EQUITY_STEPS + 1);
  for (let step = EQUITY_STEPS, missing = 0, classCount = 0; step >= 0; step--) {
    missing += combosByStep[step];
    while (classCount < CLASS_COUNT && 2 * missing >= comboCount(CLASSES_BY_STRENGTH[classCount])) {
      missing -= comboCount(CLASSES_BY_STRENGTH[classCount++]);
    }
    answers[step] = classCount;
  }
  return answers;
}

const answersByShove: Uint8Array[] = [];

/** The standard calling range of a seat that needs this much equity against a standard shove. */
export function standardAnswer(shoveClassCount: number, needed: number): RangeTally {
  const answers = (answersByShove[shoveClassCount] ??= listAnswers(standardShove(shoveClassCount)));
  const step = Math.round(EQUITY_STEPS * needed);
  return standardCall(answers[step < 0 ? 0 : step > EQUITY_STEPS ? EQUITY_STEPS : step]);
}
