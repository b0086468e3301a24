import { planAllows } from "@trainer/shared/rules";
import { ENDPOINTS } from "@trainer/shared/schemas";

import type { Workspace } from "../workspace";

export type DealAnswer = "allowed" | "limit" | "unreachable";

/** Longer than this, and a player would rather be told to try again. */
const DEAL_TIMEOUT_MS = 5_000;

/** Asking again with the same id is safe: the server counts it once. */
export async function askToDeal(
  { account, request, sync }: Workspace,
  dealId: string,
  isOffline: () => Promise<boolean>
): Promise<DealAnswer> {
  if (planAllows(account.current().plan, "offlineTraining")) return "allowed";
  try {
    if (await isOffline()) return "unreachable";
    const { allowed, ...usage } = await request(ENDPOINTS.deal, { dealId }, { timeoutMs: DEAL_TIMEOUT_MS });
    account.acceptUsage(usage);
    // The plan was renewed, or bought on another device.
    if (usage.limit === null) sync.soon();
    return allowed ? "allowed" : "limit";
  } catch {
    return "unreachable";
  }
}
