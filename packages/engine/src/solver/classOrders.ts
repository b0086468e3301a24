import { CLASS_COUNT, COMBO_COUNT, comboCount } from "../cards";
import orders from "./orders.generated.json";

/** Best first, as classes join a widening calling range: high cards and pairs count most. */
export const CLASSES_BY_STRENGTH: readonly number[] = orders.call;

/** Best first, as classes join a widening shoving range: suited and connected hands come sooner. */
export const CLASSES_BY_SHOVE_VALUE: readonly number[] = orders.shove;

/** The best `share` of all combinations. The last class is taken in part, so that the share is exact. */
export function topRange(share: number, order: readonly number[] = CLASSES_BY_STRENGTH): Float64Array {
  const range = new Float64Array(CLASS_COUNT);
  let missing = share * COMBO_COUNT;
  for (let place = 0; place < CLASS_COUNT && missing > 0; place++) {
    const combos = comboCount(order[place]);
    range[order[place]] = Math.min(1, missing / combos);
    missing -= combos;
  }
  return range;
}
