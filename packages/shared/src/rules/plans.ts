import type { Account, Plan, RecordKind, Usage } from "../schemas";

const PRO_FEATURES = [
  "offlineTraining",
  "laterStageStart",
  "handNotes",
  "decisionMarks",
  "reviewedState",
  "replayEquity",
  "allFilters",
  "stats",
  "ranges",
  "scenarios",
  "drills"
] as const;
export type Feature = (typeof PRO_FEATURES)[number] | "coach";

interface PlanTerms {
  /** Simulated hands in a UTC day; null is unlimited. */
  dailyHands: number | null;
  /** How many records of a kind may be kept; a kind that is not listed is unlimited. */
  kept: Partial<Record<RecordKind, number>>;
  features: readonly Feature[];
}

/** What each plan allows, for the app and the API alike. */
export const PLANS = {
  Free: { dailyHands: 20, kept: { hand: 50, session: 10 }, features: [] },
  Pro: { dailyHands: null, kept: {}, features: PRO_FEATURES },
  AI: { dailyHands: null, kept: {}, features: [...PRO_FEATURES, "coach"] }
} as const satisfies Record<Plan, PlanTerms>;

const termsOf = (plan: Plan): PlanTerms => PLANS[plan];

export function planAllows(plan: Plan, feature: Feature): boolean {
  return termsOf(plan).features.includes(feature);
}

export function keptLimit(plan: Plan, kind: RecordKind): number | null {
  return termsOf(plan).kept[kind] ?? null;
}

/** The plan in force at `now`, in milliseconds. */
export function effectivePlan(account: Pick<Account, "plan" | "planExpiresAt">, now: number): Plan {
  return account.planExpiresAt !== null && Date.parse(account.planExpiresAt) > now ? account.plan : "Free";
}

export const utcDayOf = (time: number): string => new Date(time).toISOString().slice(0, "YYYY-MM-DD".length);

/** The count of hands on the UTC day of `now`. */
export function usageAt(plan: Plan, used: number, now: number): Usage {
  const resetsAt = new Date(new Date(now).setUTCHours(24, 0, 0, 0)).toISOString();
  return { utcDate: utcDayOf(now), used, limit: PLANS[plan].dailyHands, resetsAt };
}
