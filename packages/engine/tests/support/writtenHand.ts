import { bettingAfter, legalMoves, NOBODY, type HandAction, type HandLog } from "../../src/betting";

interface WrittenHand extends Partial<Omit<HandLog, "stacks" | "board" | "actions">> {
  stacks: (number | null)[];
  /** By seat, as "AhKd"; null or left out where unknown. */
  hands?: (string | null)[];
  board?: string;
  /** In turn order, as "raise 300, fold, call, allin". A call or all-in with no amount gets the right one. */
  actions?: string;
}

const splitCards = (text: string): string[] => text.match(/\S\S/g) ?? [];

/** A log from a short description. Unless stated, blinds are 50/100, and seat 0 is the button and the hero. */
export function writtenHand({ stacks, hands = [], board = "", actions = "", ...rest }: WrittenHand): HandLog {
  const heroSeat = rest.heroSeat ?? 0;
  const log: HandLog = {
    stacks: stacks.map((chips, seat) => ({ seat, chips })),
    button: 0,
    heroSeat,
    smallBlind: 50,
    bigBlind: 100,
    ante: 0,
    anteType: "none",
    straddle: 0,
    rake: 0,
    holeCards: splitCards(hands[heroSeat] ?? ""),
    opponentCards: hands.flatMap((hand, seat) =>
      hand && seat !== heroSeat ? [{ seat, cards: splitCards(hand) }] : []
    ),
    board: splitCards(board),
    actions: [],
    pickedWinners: [],
    tournament: null,
    ...rest
  };

  for (const written of actions.split(", ").filter(Boolean)) {
    const [type, stated] = written.split(" ") as [HandAction["type"], string?];
    const state = bettingAfter(log, log.actions.length);
    const legal = state.toAct === NOBODY ? null : legalMoves(state);
    const implied = type === "call" ? legal?.callTo : type === "allin" ? legal?.maxTo : 0;
    const amount = Number(stated ?? implied ?? 0);
    log.actions.push({ street: state.street, seat: Math.max(0, state.toAct), type, amount });
  }
  return log;
}
