export type { HandEvent, PostKind, Pot, SeatAction, SeatFrame, TableFrame } from "./frames";
export type { HandAction, HandLog, TournamentContext } from "./handLog";
export * from "./seats";
export * from "./vocabulary";
