import type { RecordOf } from "../schemas";

export interface Score {
  right: number;
  total: number;
}

type Attempt = Pick<RecordOf<"drillAttempt">, "correct">;
type Session = Pick<RecordOf<"session">, "date" | "createdAt" | "buyIn" | "entries" | "payout">;

export function scoreOf(attempts: readonly Attempt[]): Score {
  return { right: attempts.filter(({ correct }) => correct).length, total: attempts.length };
}

/** The score in each group that has attempts, in the order of `groups`. */
export function scoresBy<Each extends Attempt, Group>(
  attempts: readonly Each[],
  groups: readonly Group[],
  groupOf: (attempt: Each) => Group
): (Score & { group: Group })[] {
  const members = new Map(groups.map((group): [Group, Each[]] => [group, []]));
  for (const attempt of attempts) members.get(groupOf(attempt))?.push(attempt);
  return [...members].map(([group, own]) => ({ group, ...scoreOf(own) })).filter(({ total }) => total > 0);
}

/** Sessions of one day count as played in the order in which they were recorded. */
export function firstPlayedFirst(a: Session, b: Session): number {
  return (a.date === b.date ? a.createdAt < b.createdAt : a.date < b.date) ? -1 : 1;
}

/** The net result of sessions in one currency, for a chart: 0, and then the total after each. */
export function runningNet(sessions: readonly Session[]): number[] {
  const centsOf = (amount: string): number => Math.round(Number(amount) * 100);
  let cents = 0;
  const totals = [...sessions].sort(firstPlayedFirst).map(({ buyIn, entries, payout }) => {
    cents += centsOf(payout) - centsOf(buyIn) * entries;
    return cents / 100;
  });
  return [0, ...totals];
}
