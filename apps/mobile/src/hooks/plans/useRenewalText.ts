import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n";
import type { Entitlement } from "@/services/plans/billing";

/** When a paid plan renews or ends. */
export function useRenewalText({ plan, planExpiresAt, planRenews }: Entitlement): string | undefined {
  const { t } = useTranslation("plans");
  const format = useFormat();
  if (plan === "Free" || planExpiresAt === null) return undefined;
  const date = format.date(planExpiresAt);
  return planRenews ? t("renews", { date }) : t("ends", { date });
}
