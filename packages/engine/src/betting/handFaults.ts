import { findImpossibleCard, isCardText, type CardText } from "../cards";
import { namedCards, type HandLog } from "./handLog";
import type { ActionFault } from "./legality";
import { bigBlindSeat, MAX_SEATS, MIN_SEATS } from "./seats";
import { BOARD_SIZES, type Street } from "./vocabulary";

export const HAND_FAULTS = [
  "badSeats",
  "badStack",
  "badBlinds",
  "badAnte",
  "badStraddle",
  "badRake",
  "badCard",
  "duplicateCard",
  "holeCardCount",
  "opponentCardCount",
  "boardLength",
  "boardTooShort",
  "boardTooLong",
  "illegalAction",
  "unfinished",
  "winnerNeeded",
  "badWinner"
] as const;
export type HandFaultCode = (typeof HAND_FAULTS)[number];

type FaultWithValues =
  | { code: "badStack" | "opponentCardCount"; seat: number }
  | { code: "badCard" | "duplicateCard"; card: CardText }
  /** The street whose cards are missing, or the last that was played. */
  | { code: "boardTooShort" | "boardTooLong"; street: Street }
  | { code: "illegalAction"; actionIndex: number; reason: ActionFault }
  | { code: "winnerNeeded" | "badWinner"; potIndex: number };

export type HandFault = FaultWithValues | { code: Exclude<HandFaultCode, FaultWithValues["code"]> };

const isWithin = (value: number, least: number, most = Number.MAX_SAFE_INTEGER): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

function hasSoundSeats({ stacks, button, heroSeat, opponentCards }: HandLog): boolean {
  const holders = [heroSeat, ...opponentCards.map(({ seat }) => seat)];
  return (
    isWithin(stacks.length, MIN_SEATS, MAX_SEATS) &&
    stacks.every(({ seat }, index) => seat === index) &&
    [button, ...holders].every((seat) => isWithin(seat, 0, stacks.length - 1)) &&
    new Set(holders).size === holders.length
  );
}

function hasSoundStraddle({ stacks, button, bigBlind, straddle, ante, anteType }: HandLog): boolean {
  if (straddle === 0) return true;
  const straddler = (bigBlindSeat(button, stacks.length) + 1) % stacks.length;
  const afterAnte = (stacks[straddler].chips ?? Infinity) - (anteType === "each" ? ante : 0);
  return stacks.length > MIN_SEATS && isWithin(straddle, bigBlind + 1) && straddle <= afterAnte;
}

/** What keeps a hand from being dealt at all: its seats, stacks and forced bets. */
export function setupFaults(log: HandLog): HandFault[] {
  if (!hasSoundSeats(log)) return [{ code: "badSeats" }];
  const faults: HandFault[] = log.stacks
    .filter(({ chips }) => chips !== null && !isWithin(chips, 1))
    .map(({ seat }) => ({ code: "badStack", seat }));
  if (!isWithin(log.bigBlind, 1) || !isWithin(log.smallBlind, 0, log.bigBlind))
    faults.push({ code: "badBlinds" });
  if (!isWithin(log.ante, 0)) faults.push({ code: "badAnte" });
  if (!hasSoundStraddle(log)) faults.push({ code: "badStraddle" });
  if (!isWithin(log.rake, 0)) faults.push({ code: "badRake" });
  return faults;
}

/** What is wrong with the cards, whatever the betting. */
export function cardFaults(log: HandLog): HandFault[] {
  const cards = namedCards(log);
  const unreadable = cards.find((card) => !isCardText(card));
  if (unreadable !== undefined) return [{ code: "badCard", card: unreadable }];

  const faults: HandFault[] = [];
  const duplicate = findImpossibleCard(cards);
  if (duplicate !== null) faults.push({ code: "duplicateCard", card: duplicate });
  if (log.holeCards.length !== 2) faults.push({ code: "holeCardCount" });
  for (const { seat, cards: held } of log.opponentCards) {
    if (held.length !== 0 && held.length !== 2) faults.push({ code: "opponentCardCount", seat });
  }
  if (!Object.values(BOARD_SIZES).includes(log.board.length)) faults.push({ code: "boardLength" });
  return faults;
}
