export { RecordsPending } from "./RecordsPending";
export { SaveProblemSheet } from "./SaveProblemSheet";
