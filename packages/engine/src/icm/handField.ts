import { seatChipsOf, type HandLog, type TournamentContext } from "../betting";

/** The tournament around a hand, at the start of that hand. */
export interface HandField {
  /** By seat, with unknown stacks estimated. */
  tableStacks: number[];
  otherStacks: number[];
  payouts: number[];
  /** Whether any stack was estimated. */
  approximate: boolean;
}

/** The chips that nobody is known to hold, shared equally among `unknownCount` players; 0 if there are none. */
function equalShare(tournament: TournamentContext, knownStacks: number[], unknownCount: number): number {
  const allChips = (tournament.averageStack ?? 0) * (knownStacks.length + unknownCount);
  return (
    Math.max(
      0,
      knownStacks.reduce((left, stack) => left - stack, allChips)
    ) / unknownCount
  );
}

/** The field for ICM, or null where the hand says too little about the tournament, or contradicts itself. */
export function fieldOf(log: HandLog): HandField | null {
  const { tournament } = log;
  if (!tournament?.payouts.some((prize) => prize > 0)) return null;
  const { payouts, playersLeft, otherStacks } = tournament;
  const otherCount = otherStacks?.length ?? (playersLeft ?? 0) - log.stacks.length;
  if (otherCount < 0) return null;

  const seats = seatChipsOf(log);
  const knownSeats = seats.filter(({ isKnown }) => isKnown).map(({ chips }) => chips);
  const unknownCount = seats.length - knownSeats.length + (otherStacks ? 0 : otherCount);
  if (unknownCount === 0)
    return { tableStacks: knownSeats, otherStacks: otherStacks ?? [], payouts, approximate: false };

  const share = equalShare(tournament, knownSeats.concat(otherStacks ?? []), unknownCount);
  if (share === 0) return null;
  return {
    tableStacks: seats.map(({ chips, isKnown }) => (isKnown ? chips : Math.max(chips, share))),
    otherStacks: otherStacks ?? new Array<number>(otherCount).fill(share),
    payouts,
    approximate: true
  };
}
