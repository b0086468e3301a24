import { className, type ClassWeights } from "@trainer/engine/cards";
import { preparePushFold } from "@trainer/engine/solver";

const BIG_BLIND = 1000;

const byName = (range: ClassWeights): object =>
  Object.fromEntries(Array.from(range, (weight, index) => [className(index), weight]));

export function answerPushFold({ stackBb }: { stackBb: number }): object {
  const stack = Math.round(stackBb * BIG_BLIND);
  const strategy = preparePushFold({
    stacks: [stack, stack],
    smallBlind: BIG_BLIND / 2,
    bigBlind: BIG_BLIND,
    ante: 0,
    anteType: "none",
    field: null
  });
  return { push: byName(strategy.shoveRange(0)), call: byName(strategy.callRange(1, [0])) };
}
