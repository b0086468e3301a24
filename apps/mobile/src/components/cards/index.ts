export { CardRow } from "./CardRow";
export { PlayingCard } from "./PlayingCard";
export { SUIT_LOOKS, SuitMark } from "./SuitMark";
