import { replayHand, unplayedHand, type HandAction, type TableSetup } from "@trainer/engine/betting";
import type { CardText } from "@trainer/engine/cards";

interface HandQuestion extends TableSetup {
  holeCards: (CardText[] | null)[];
  board: CardText[];
  actions: (Omit<HandAction, "amount"> & { to: number })[];
}

export function answerHand({ stacks, holeCards, actions, ...sameNames }: HandQuestion): object {
  const [hero, ...opponentCards] = holeCards.map((cards, seat) => ({ seat, cards: cards ?? [] }));
  const { next, potByStreet, finalStacks } = replayHand({
    ...unplayedHand(),
    tournament: null,
    ...sameNames,
    stacks: stacks.map((chips, seat) => ({ seat, chips })),
    heroSeat: hero.seat,
    holeCards: hero.cards,
    opponentCards,
    actions: actions.map(({ to, ...action }) => ({ ...action, amount: to }))
  });
  return next.kind === "illegal" ? { illegalAt: next.actionIndex } : { potByStreet, finalStacks };
}
