export { RecordsPending } from "./RecordsPending";
export { SaveProblemSheet } from "./SaveProblemSheet";
export { RecordMarks } from "./RecordMarks";
