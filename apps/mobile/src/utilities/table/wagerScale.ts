export interface WagerBounds {
  minTo: number;
  maxTo: number;
  bigBlind: number;
}

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** The wager at a share of the slider's length. The scale is square, since small sizes need the finer control. */
export function wagerAt(share: number, { minTo, maxTo, bigBlind }: WagerBounds): number {
  if (share <= 0) return minTo;
  if (share >= 1) return maxTo;
  const notch = Math.ceil(bigBlind / 4);
  return within(Math.round((minTo + share ** 2 * (maxTo - minTo)) / notch) * notch, minTo, maxTo);
}

export function shareOfWager(wager: number, { minTo, maxTo }: WagerBounds): number {
  return maxTo === minTo ? 1 : Math.sqrt((wager - minTo) / (maxTo - minTo));
}

export function stepWager(wager: number, bigBlinds: number, { minTo, maxTo, bigBlind }: WagerBounds): number {
  return within(wager + bigBlinds * bigBlind, minTo, maxTo);
}
