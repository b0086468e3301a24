import { useTranslation } from "react-i18next";

import { Button, Notice, Spinner } from "@/components/kit";

/** What stands in for records that are not ready: a spinner, or the failure with a way to try again. */
export function RecordsPending({ status, retry }: { status: "loading" | "failed"; retry: () => void }) {
  const { t } = useTranslation(["sync", "common"]);
  if (status === "loading") return <Spinner />;
  return (
    <Notice kind="error" message={t("readFailed")}>
      <Button kind="secondary" label={t("common:retry")} onPress={retry} />
    </Notice>
  );
}
