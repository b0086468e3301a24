import { payoutForPlace, type Preset } from "./presets";
import type { Finish } from "./runState";

/**
 * Where a player who began the hand with `startChips` finishes, among all who busted in that hand at any table.
 * The bigger starting stack finishes higher. Equal stacks share the better place and split the prizes.
 */
export function finishOfBust(
  preset: Preset,
  survivors: number,
  startChips: number,
  bustedStacks: number[]
): Finish {
  const place = survivors + 1 + bustedStacks.filter((chips) => chips > startChips).length;
  const tied = bustedStacks.filter((chips) => chips === startChips);
  const prizes = tied.reduce((sum, _, offset) => sum + payoutForPlace(preset, place + offset), 0);
  return { place, payout: prizes / tied.length };
}
