import type { ReportKind } from "@trainer/shared/schemas";

const PAGES: Record<ReportKind, string> = {
  HandAnalysis: "analysis",
  WeaknessPlan: "weaknesses",
  Summary: "career"
};

/** `report` reopens one. Without it the page asks for a new one, of `hands` (ids and commas) if it is an analysis. */
export const reportLink = (kind: ReportKind, query: { report?: string; hands?: string } = {}) =>
  ({ pathname: "/coach/[page]", params: { page: PAGES[kind], ...query } }) as const;

export const reportKindOf = (page: string): ReportKind | undefined =>
  (Object.keys(PAGES) as ReportKind[]).find((kind) => PAGES[kind] === page);
