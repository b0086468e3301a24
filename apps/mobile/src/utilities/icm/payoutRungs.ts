export interface PayoutRung {
  from: number;
  to: number;
  payout: number;
}

/** The places still open, best first, with those that pay alike on one rung. */
export function payoutRungs(payouts: readonly number[], playersLeft: number): PayoutRung[] {
  const rungs: PayoutRung[] = [];
  for (let place = 1; place <= playersLeft; place++) {
    const payout = payouts[place - 1] ?? 0;
    const last = rungs[rungs.length - 1];
    if (last?.payout === payout) last.to = place;
    else rungs.push({ from: place, to: place, payout });
  }
  return rungs;
}
