import { LEAK_HANDS_NEEDED, TOO_FEW_LEAK_HANDS } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { failureCodeOf, RequestFailure } from "@/api/requestFailure";
import { Button, EmptyState, Notice } from "@/components/kit";
import { useErrorText } from "@/i18n";

interface CallFailureProps {
  error: Error;
  isRetrying: boolean;
  onRetry: () => void;
}

export function CallFailure({ error, isRetrying, onRetry }: CallFailureProps) {
  const { t } = useTranslation(["coach", "common"]);
  const errorText = useErrorText();
  const tooFew =
    error instanceof RequestFailure && error.reasons.find(({ code }) => code === TOO_FEW_LEAK_HANDS);

  if (tooFew) {
    const title = t("weakness.tooFew", { have: tooFew.count, needed: LEAK_HANDS_NEEDED });
    return <EmptyState icon="flag" title={title} hint={t("weakness.howToTag")} />;
  }
  return (
    <Notice kind="error" message={errorText(failureCodeOf(error))}>
      <Button kind="secondary" label={t("common:retry")} busy={isRetrying} onPress={onRetry} />
    </Notice>
  );
}
