export type { HandEvent, PostKind, Pot, SeatAction, SeatFrame, TableFrame } from "./frames";
export { cardFaults, HAND_FAULTS, setupFaults, type HandFault, type HandFaultCode } from "./handFaults";
export {
  handsBySeat,
  namedCards,
  unplayedHand,
  type HandAction,
  type HandLog,
  type TournamentContext
} from "./handLog";
export { heroDecisions, type HeroDecision } from "./heroDecisions";
export { ACTION_FAULTS, legalMoves, moveFault, type ActionFault, type LegalMoves } from "./legality";
export { actionFault, bettingAfter, setupOf, toHandAction, toMove, tryAction } from "./loggedActions";
export { applyMove, startBetting } from "./play";
export { potOdds, type PotOdds } from "./potOdds";
export { isSameGroup, type PotResult } from "./potResults";
export { potsOf, potsOnCalling, settle, type Award } from "./pots";
export { refitHand } from "./refitHand";
export { replayHand, type HandReplay } from "./replayHand";
export type { HandNeed } from "./replaySteps";
export { effectiveWager, rivalsOf } from "./rivals";
export { seatChipsOf } from "./seatChips";
export * from "./seats";
export { groupsOf } from "./showdown";
export { sizePresets, type SizePreset } from "./sizePresets";
export { NOBODY, type BettingState } from "./state";
export { validateHand, type HandValidation } from "./validateHand";
export * from "./vocabulary";
