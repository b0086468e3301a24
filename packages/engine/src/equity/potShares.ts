export const BOARD_SIZE = 5;
/** Divides evenly among up to ten winners, so that shares add up with no rounding. */
const WHOLE_POT = 2520;

/** Splits `potCount` pots among the strongest hands, adding to their `shares`. */
export function awardPots(strengths: readonly number[], potCount: number, shares: number[]): void {
  let best = 0;
  let winnerCount = 0;
  let firstWinner = 0;
  for (let player = strengths.length - 1; player >= 0; player--) {
    const strength = strengths[player];
    if (strength < best) continue;
    winnerCount = strength === best ? winnerCount + 1 : 1;
    best = strength;
    firstWinner = player;
  }
  const share = (WHOLE_POT / winnerCount) * potCount;
  for (let player = firstWinner; winnerCount > 0; player++) {
    if (strengths[player] !== best) continue;
    shares[player] += share;
    winnerCount--;
  }
}

export function toEquities(shares: readonly number[]): number[] {
  const total = shares.reduce((sum, share) => sum + share, 0);
  return shares.map((share) => share / total);
}
