export { boardEvaluator, evaluate7, evaluateCards, flushSuitOf, rankKeyOf, suitedRanksOf } from "./evaluate";
export { categoryOf, describeStrength, HAND_CATEGORIES, type HandCategory, type MadeHand } from "./strength";
export { flushStrength, RANK_KEYS, rankStrength } from "./tables";
