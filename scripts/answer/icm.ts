import { prizeEquities } from "@trainer/engine/icm";

export function answerIcm({ stacks, payouts }: { stacks: number[]; payouts: number[] }): object {
  return { equities: prizeEquities(stacks, payouts) };
}
