import { PLAN_NAMES } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Button, Notice } from "@/components/kit";
import { PlanActions } from "@/components/plans/PlanActions";
import { PlanCard } from "@/components/plans/PlanCard";
import type { BillingOutcome, Paywall } from "@/hooks/plans/usePaywall";
import { useErrorText } from "@/i18n";
import { Screen } from "@/layout";

const OUTCOME_KINDS = {
  purchased: "success",
  restored: "success",
  stopped: "success",
  cancelled: "warning",
  nothingToRestore: "warning",
  refused: "error"
} as const satisfies Record<BillingOutcome, string>;

export function PaywallView({ paywall, onBack }: { paywall: Paywall; onBack: () => void }) {
  const { t } = useTranslation(["plans", "account", "common"]);
  const errorText = useErrorText();
  const { entitlement, outcome, failure, offersFailure } = paywall;

  // Pinned, so that it is seen wherever the list has been scrolled to.
  const result = failure ? (
    <Notice kind="error" message={errorText(failure)} />
  ) : (
    outcome && (
      <>
        <Notice
          kind={OUTCOME_KINDS[outcome]}
          message={t(`outcome.${outcome}`, { plan: t(`name.${entitlement.plan}`) })}
        />
        {OUTCOME_KINDS[outcome] === "success" && <Button label={t("common:done")} onPress={onBack} />}
      </>
    )
  );

  return (
    <Screen title={t("title")} onBack={onBack} footer={result}>
      <Notice message={paywall.offers?.length === 0 ? errorText("billing_unavailable") : t("noCharge")} />
      {offersFailure && (
        <Notice kind="error" message={errorText(offersFailure)}>
          <Button kind="secondary" label={t("common:retry")} onPress={paywall.retryOffers} />
        </Notice>
      )}
      {PLAN_NAMES.map((plan) => (
        <PlanCard key={plan} plan={plan} isCurrent={plan === entitlement.plan}>
          {plan !== "Free" && <PlanActions plan={plan} paywall={paywall} />}
        </PlanCard>
      ))}
      <Button kind="quiet" label={t("restore")} disabled={paywall.isBusy} onPress={paywall.restore} />
      <AppText variant="tiny" tone="muted" centered>
        {t("account:studyOnly")}
      </AppText>
    </Screen>
  );
}
