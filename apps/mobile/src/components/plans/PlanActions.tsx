import type { PaidPlan } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, ConfirmSheet } from "@/components/kit";
import type { Paywall } from "@/hooks/plans/usePaywall";
import { useRenewalText } from "@/hooks/plans/useRenewalText";

/** Choosing a paid plan, or managing it once it is the user's. */
export function PlanActions({ plan, paywall }: { plan: PaidPlan; paywall: Paywall }) {
  const { t } = useTranslation("plans");
  const [isStopping, setIsStopping] = useState(false);
  const { entitlement, checkout, isBusy } = paywall;
  const renewal = useRenewalText(entitlement);
  const offer = paywall.offers?.find((each) => each.plan === plan);
  const isCurrent = entitlement.plan === plan;
  const name = t(`name.${plan}`);

  function stopRenewal() {
    setIsStopping(false);
    paywall.stopRenewal();
  }

  return (
    <>
      {isCurrent && <AppText tone="muted">{renewal}</AppText>}
      {isCurrent && entitlement.planRenews ? (
        <Button
          kind="secondary"
          label={t("stop.action")}
          disabled={isBusy}
          onPress={() => setIsStopping(true)}
        />
      ) : (
        <Button
          kind={entitlement.plan === "Free" && plan === "Pro" ? "primary" : "secondary"}
          label={isCurrent ? t("resume") : t("choose", { plan: name })}
          disabled={isBusy || !offer}
          onPress={() => paywall.purchase(plan)}
        />
      )}
      <ConfirmSheet
        visible={checkout?.plan === plan}
        title={t("checkout.title", { plan: name })}
        message={t("checkout.message", { days: offer?.periodDays })}
        confirmLabel={t("checkout.confirm", { plan: name })}
        onConfirm={() => checkout?.answer(true)}
        onClose={() => checkout?.answer(false)}
      />
      <ConfirmSheet
        visible={isStopping}
        destructive
        title={t("stop.title")}
        message={t("stop.message")}
        confirmLabel={t("stop.confirm")}
        onConfirm={stopRenewal}
        onClose={() => setIsStopping(false)}
      />
    </>
  );
}
