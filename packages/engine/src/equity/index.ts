export { equityAgainstRanges } from "./equityAgainstRanges";
export { exactEquity } from "./exactEquity";
export { knownCardsEquity } from "./knownCardsEquity";
