import { CLASS_COUNT, COMBO_COUNT, comboCount } from "@trainer/engine/cards";
import { equityVsRange, topRange } from "@trainer/engine/solver";

const CLASSES = Array.from({ length: CLASS_COUNT }, (_, index) => index);
const ROUNDS = 4;

// In solved spots a shove is called by a range about half as wide, and a caller faces one half as wide again.
const callersAgainst = (shoveShare: number): number => 0.03 + 0.3 * shoveShare + 0.5 * shoveShare ** 2;
const shoversAgainst = (callShare: number): number => Math.min(1, 0.04 + 1.6 * callShare);

/** Grows a range one class at a time, always by the class that fares best against the range it would then meet. */
function growOrder(rivalOrder: number[], rivalShareAt: (share: number) => number): number[] {
  const remaining = [...CLASSES];
  const order: number[] = [];
  let share = 0;
  while (remaining.length > 0) {
    const rivals = topRange(rivalShareAt(share), rivalOrder);
    const equities = remaining.map((handClass) => equityVsRange(handClass, rivals));
    const [best] = remaining.splice(equities.indexOf(Math.max(...equities)), 1);
    order.push(best);
    share += comboCount(best) / COMBO_COUNT;
  }
  return order;
}

/** The classes in the order in which they join a widening calling range, and a widening shoving range. */
export function orderClasses(): { call: number[]; shove: number[] } {
  let call = growOrder(CLASSES, () => 1);
  let shove = call;
  for (let round = 0; round < ROUNDS; round++) {
    shove = growOrder(call, callersAgainst);
    call = growOrder(shove, shoversAgainst);
  }
  return { call, shove };
}
