import type { LegalMoves } from "../betting";

/** A legal wager near `wanted`, in the round numbers that people bet: two or three significant digits. */
export function neatWager(wanted: number, bigBlind: number, { minTo, maxTo }: LegalMoves): number {
  const chip = Math.max(1, 10 ** Math.floor(Math.log10(bigBlind / 5)));
  return Math.min(maxTo, Math.max(minTo, Math.round(wanted / chip) * chip));
}
