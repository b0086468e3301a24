/** A chance too small to move any equity. */
export const NEGLIGIBLE = 1e-18;

/** The players away from the table. Those who share one stack size are counted in one go. */
export interface RestOfField {
  equalStack: number;
  equalCount: number;
  unequalStacks: number[];
}

/** The chance that 0, 1, 2… players have taken a place. Only those from `fewest` to `most` count. */
interface PlacedCounts {
  chances: number[];
  fewest: number;
  most: number;
}

export function groupRestOfField(stacks: readonly number[]): RestOfField {
  // A majority vote: it finds the common stack whenever there is one, and any other choice is only slower.
  let equalStack = 0;
  for (let player = stacks.length - 1, lead = 0; player >= 0; player--) {
    if (lead === 0) equalStack = stacks[player];
    lead += stacks[player] === equalStack ? 1 : -1;
  }
  const unequalStacks = stacks.filter((stack) => stack !== equalStack);
  return { equalStack, equalCount: stacks.length - unequalStacks.length, unequalStacks };
}

/** The binomial distribution, built outwards from its peak so that nothing underflows. */
function placedAmongEquals(
  { equalStack, equalCount }: RestOfField,
  time: number,
  paidPlaces: number
): PlacedCounts {
  const odds = Math.expm1(equalStack * time);
  const peak = Math.min(equalCount, Math.floor((equalCount + 1) / (1 + 1 / odds)));
  const chances: number[] = new Array(paidPlaces);
  let total = (chances[peak] = 1);
  let fewest = peak;
  let most = peak;
  for (let chance = 1; fewest > 0 && chance > NEGLIGIBLE; fewest--) {
    total += chances[fewest - 1] = chance *= fewest / (equalCount - fewest + 1) / odds;
  }
  for (let chance = 1; most < equalCount && chance > NEGLIGIBLE; most++) {
    total += chances[most + 1] = chance *= ((equalCount - most) / (most + 1)) * odds;
  }
  most = Math.min(most, paidPlaces - 1);
  for (let placed = fewest; placed <= most; placed++) chances[placed] /= total;
  return { chances, fewest, most };
}

function placedCounts(rest: RestOfField, time: number, paidPlaces: number): PlacedCounts {
  const counts = placedAmongEquals(rest, time, paidPlaces);
  const { chances } = counts;
  const { unequalStacks } = rest;
  let { fewest, most } = counts;
  for (let player = unequalStacks.length - 1; player >= 0 && fewest <= most; player--) {
    const waiting = Math.exp(-unequalStacks[player] * time);
    let movedUp = 0;
    for (let placed = fewest; placed <= most; placed++) {
      const chance = chances[placed];
      const stays = chance * waiting;
      chances[placed] = stays + movedUp;
      movedUp = chance - stays;
    }
    if (most < paidPlaces - 1 && movedUp > NEGLIGIBLE) chances[++most] = movedUp;
    if (chances[fewest] < NEGLIGIBLE) fewest++;
  }
  return { chances, fewest, most };
}

/** The prize to expect from taking a place at `time`, when 0, 1, 2… of the table have taken theirs already. */
export function prizesAt(
  rest: RestOfField,
  time: number,
  payouts: readonly number[],
  seatCount: number
): number[] {
  const { chances, fewest, most } = placedCounts(rest, time, payouts.length);
  const prizes: number[] = [];
  for (let ahead = 0; ahead < seatCount; ahead++) {
    const mostPaid = Math.min(most, payouts.length - 1 - ahead);
    let prize = 0;
    for (let placed = fewest; placed <= mostPaid; placed++)
      prize += chances[placed] * payouts[placed + ahead];
    prizes.push(prize);
  }
  return prizes;
}
