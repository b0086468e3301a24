import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Badge, Button, ListRow, Panel } from "@/components/kit";
import { CareerPanel } from "@/components/profile/CareerPanel";
import { DeletionSheet } from "@/components/profile/DeletionSheet";
import { ExportSheet } from "@/components/profile/ExportSheet";
import { PlanPanel } from "@/components/profile/PlanPanel";
import { SettingsPanel } from "@/components/profile/SettingsPanel";
import { SignOutSheet } from "@/components/profile/SignOutSheet";
import { SyncPanel } from "@/components/profile/SyncPanel";
import { useAccount } from "@/hooks/account/useAccount";
import { Screen } from "@/layout";

interface ProfileViewProps {
  onOpen: (route: "/plans" | "/stats" | "/ranges" | "/glossary") => void;
}

export function ProfileView({ onOpen }: ProfileViewProps) {
  const { t } = useTranslation(["profile", "common", "account", "plans", "glossary"]);
  const { account, allows } = useAccount();
  const [sheet, setSheet] = useState<"export" | "signOut" | "deletion" | null>(null);
  const close = () => setSheet(null);
  const lock = <Badge icon="lock" tone="accentText" label={t("plans:name.Pro")} />;

  return (
    <Screen inTabs title={t("common:tabs.profile")}>
      <AppText tone="muted" selectable>
        {account.email}
      </AppText>
      <PlanPanel onOpenPlans={() => onOpen("/plans")} />
      <CareerPanel />
      <Panel>
        <ListRow
          icon="chart"
          title={t("links.stats")}
          trailing={allows("stats") ? undefined : lock}
          onPress={() => onOpen("/stats")}
        />
        <ListRow
          icon="grid"
          title={t("links.ranges")}
          trailing={allows("ranges") ? undefined : lock}
          onPress={() => onOpen("/ranges")}
        />
        <ListRow icon="info" title={t("glossary:title")} onPress={() => onOpen("/glossary")} />
        <ListRow
          icon="share"
          title={t("export.title")}
          detail={t("export.detail")}
          onPress={() => setSheet("export")}
        />
      </Panel>
      <SettingsPanel />
      <SyncPanel />
      <Button kind="secondary" label={t("signOut.action")} onPress={() => setSheet("signOut")} />
      <Button kind="danger" label={t("deletion.action")} onPress={() => setSheet("deletion")} />
      <AppText variant="tiny" tone="muted" centered>
        {t("account:studyOnly")}
      </AppText>
      {sheet === "export" && <ExportSheet onClose={close} />}
      {sheet === "signOut" && <SignOutSheet onClose={close} />}
      {sheet === "deletion" && <DeletionSheet onClose={close} />}
    </Screen>
  );
}
