import { keptLimit } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

import { ListRow, Panel, StatLine } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";
import { useRenewalText } from "@/hooks/plans/useRenewalText";
import { useRecords } from "@/hooks/records/useRecords";
import type { LimitedKind } from "@/hooks/records/useRoomMaker";
import { useFormat } from "@/i18n";

function KeptLine({ kind }: { kind: LimitedKind }) {
  const { t } = useTranslation(["profile", "common"]);
  const format = useFormat();
  const { records, status } = useRecords(kind);
  const limit = keptLimit(useAccount().plan, kind);
  const count =
    limit === null ? format.number(records.length) : t("usage.ofLimit", { used: records.length, limit });
  return <StatLine label={t(`usage.${kind}`)} value={status === "ready" ? count : t("common:loading")} />;
}

export function PlanPanel({ onOpenPlans }: { onOpenPlans: () => void }) {
  const { t } = useTranslation(["profile", "plans"]);
  const { account, plan, usage } = useAccount();
  const renewal = useRenewalText({ ...account, plan });
  const { used, limit } = usage;

  return (
    <Panel>
      <ListRow
        icon="trophy"
        title={t("plan", { plan: t(`plans:name.${plan}`) })}
        detail={renewal ?? t("plans:seePlans")}
        onPress={onOpenPlans}
        style={{ paddingTop: 0 }}
      />
      <StatLine
        label={t("usage.today")}
        value={limit === null ? t("usage.unlimited") : t("usage.ofLimit", { used, limit })}
      />
      <KeptLine kind="hand" />
      <KeptLine kind="session" />
    </Panel>
  );
}
