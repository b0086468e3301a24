import { useTranslation } from "react-i18next";

import { HandBrowser } from "@/components/hands/HandBrowser";
import { Button, EmptyState } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import type { HandList } from "@/hooks/hands/useHandList";
import { Screen } from "@/layout";

interface HandListViewProps extends HandList {
  onAdd: () => void;
  onOpen: (id: string) => void;
}

export function HandListView({ onAdd, onOpen, ...list }: HandListViewProps) {
  const { t } = useTranslation(["hands", "common"]);
  const hasHands = list.records.length > 0;

  return (
    <Screen
      inTabs
      fixed={hasHands}
      title={t("common:tabs.hands")}
      footer={<Button icon="plus" label={t("add")} onPress={onAdd} />}
    >
      {hasHands ? (
        <HandBrowser list={list} onPress={onOpen} />
      ) : list.status === "ready" ? (
        <EmptyState icon="hands" title={t("empty.title")} hint={t("empty.hint")} />
      ) : (
        <RecordsPending status={list.status} retry={list.retry} />
      )}
    </Screen>
  );
}
