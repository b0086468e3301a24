import { writtenHand } from "../../../../packages/engine/tests/support/writtenHand";
import { handDraftOf } from "../../../../packages/shared/tests/support/records";

/** The button wins 3,250 from the big blind's queens, with pots of 650, 1,450, 3,450 and 6,450. */
export const THREE_STREETS = handDraftOf(
  writtenHand({
    stacks: [5000, null, 5000],
    hands: ["AhKd", null, "QsQc"],
    board: "Kc7s2d9h3c",
    actions: "raise 300, fold, call, check, bet 400, call, check, bet 1000, call, bet 1500, call"
  })
);

/** On the stone bubble, the big blind calls off against two shoves and wins both pots. */
export const BUBBLE_CALL = {
  ...handDraftOf(
    writtenHand({
      stacks: [25_000, 14_500, 21_000, 31_200, 9_800, 44_000, 17_300, 12_600, 8_000],
      heroSeat: 2,
      smallBlind: 500,
      bigBlind: 1000,
      ante: 1000,
      anteType: "bigBlind",
      hands: ["AsQs", null, "JhJd", "7c2h", null, null, null, null, "KcTc"],
      board: "9s4d2sJc5h",
      actions: "fold, fold, fold, fold, fold, allin, allin, fold, allin",
      tournament: {
        stage: "HandForHand",
        playersLeft: 16,
        payouts: [2600, 1700, 1200, 900, 700, 550, 450, 350, 300, 230, 230, 230, 190, 190, 180],
        averageStack: null,
        otherStacks: [3000, 5200, 11_000, 19_000, 23_500, 28_000, 36_000]
      }
    })
  ),
  source: "Simulation" as const,
  allInVerdicts: [
    {
      actionIndex: 8,
      kind: "call" as const,
      chose: "allIn" as const,
      foldValue: 702.4,
      allInValue: 655.1,
      judgement: "mistake" as const,
      cost: 47.3,
      ranges: [{ seat: 0, weights: Array.from({ length: 169 }, (_, index) => (index % 14 === 0 ? 100 : 0)) }]
    }
  ]
};

/** A cash hand that the button wins before the flop, with a suit forgotten. */
export const CASH_STEAL = {
  ...handDraftOf(
    writtenHand({
      stacks: [20_000, 20_000, 20_000],
      smallBlind: 100,
      bigBlind: 200,
      hands: ["Qx9s", null, "8d3c"],
      actions: "raise 550, fold, fold"
    })
  ),
  source: "Cash" as const,
  currency: "USD"
};
