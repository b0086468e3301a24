export { analyzeHand, COACH_ASSUMPTIONS } from "./analyzeHand";
export { countLeaks } from "./countLeaks";
export { ASSESSMENT_OF, ASSESSMENTS, type Assessment, type CoachReason } from "./findings";
export { weaknessDrills } from "./weaknessDrills";
