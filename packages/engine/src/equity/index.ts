export { comboPicker, comboRangeOf, type ComboRange } from "./comboRange";
export { equityAgainstCombos, equityAgainstRanges } from "./equityAgainstRanges";
export { exactEquity } from "./exactEquity";
export { knownCardsEquity } from "./knownCardsEquity";
export { startDeal, takeFreeCard, UNDEALT } from "./sampledEquity";
