export interface LeakCount<Leak extends string = string> {
  leak: Leak;
  count: number;
}

/** The commonest first. Typed leaks that differ only in case or outer spaces are one, under its first spelling. */
export function countLeaks<Leak extends string>(leaks: (Leak | null)[]): LeakCount<Leak>[] {
  const counts = new Map<string, LeakCount<Leak>>();
  for (const leak of leaks) {
    if (leak === null) continue;
    const counted = counts.get(leakKey(leak)) ?? { leak, count: 0 };
    counted.count++;
    counts.set(leakKey(leak), counted);
  }
  return [...counts.values()].sort((first, second) => second.count - first.count);
}

export const leakKey = (leak: string): string => leak.normalize("NFKC").trim().toLowerCase();
