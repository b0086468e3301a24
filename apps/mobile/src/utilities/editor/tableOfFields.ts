import {
  MIN_SEATS,
  positionOfSeat,
  positionsFor,
  seatOfPosition,
  type HandLog,
  type Position
} from "@trainer/engine/betting";

import type { HandFields } from "./handDraft";

type ForcedBets = Pick<HandLog, "smallBlind" | "bigBlind" | "ante" | "anteType" | "straddle">;

export const halfBlind = (bigBlind: number): number => Math.floor(bigBlind / 2);

export const allowsStraddle = ({ source, seatCount }: HandFields): boolean =>
  source === "Cash" && seatCount > MIN_SEATS;

export function forcedBetsOf(fields: HandFields): ForcedBets {
  const { anteType } = fields;
  const bigBlind = fields.bigBlind ?? 0;
  return {
    smallBlind: fields.smallBlind ?? halfBlind(bigBlind),
    bigBlind,
    anteType,
    ante: anteType === "none" ? 0 : (fields.ante ?? (anteType === "bigBlind" ? bigBlind : 0)),
    straddle: allowsStraddle(fields) ? (fields.straddle ?? 0) : 0
  };
}

/** Null until one is chosen, and again when a smaller table no longer has it. */
export function heroPositionOf({ heroPosition, seatCount }: HandFields): Position | null {
  return positionsFor(seatCount).find((position) => position === heroPosition) ?? null;
}

export const heroSeatOf = ({ heroSeat, seatCount }: HandFields): number => Math.min(heroSeat, seatCount - 1);

export function stackAt(fields: HandFields, position: Position): number | null {
  const typed = position === fields.heroPosition ? fields.heroStack : fields.stacks[position];
  return typed !== null && fields.stackUnit === "bb" ? Math.round(typed * (fields.bigBlind ?? 0)) : typed;
}

/** The hand before any card or action, which may have `setupFaults`; null while the hero has no position. */
export function tableOf(fields: HandFields): HandLog | null {
  const position = heroPositionOf(fields);
  if (position === null) return null;
  const { seatCount } = fields;
  const heroSeat = heroSeatOf(fields);
  const button = (heroSeat - seatOfPosition(position, 0, seatCount) + seatCount) % seatCount;
  return {
    ...forcedBetsOf(fields),
    stacks: Array.from({ length: seatCount }, (_, seat) => ({
      seat,
      chips: stackAt(fields, positionOfSeat(seat, button, seatCount))
    })),
    button,
    heroSeat,
    rake: (fields.source === "Cash" && fields.rake) || 0,
    holeCards: [],
    opponentCards: [],
    board: [],
    actions: [],
    pickedWinners: [],
    tournament: null
  };
}

export const positionIn = (log: HandLog, seat: number): Position =>
  positionOfSeat(seat, log.button, log.stacks.length);
