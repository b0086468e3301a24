import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { HandFinder } from "@/components/hands/HandFinder";
import { HandRows } from "@/components/hands/HandRows";
import { Button, EmptyState } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import type { HandList } from "@/hooks/hands/useHandList";
import { Screen } from "@/layout";
import { space } from "@/theme";
import { NO_FILTERS } from "@/utilities/hands/handFilters";

interface HandListViewProps extends HandList {
  onAdd: () => void;
  onOpen: (id: string) => void;
}

export function HandListView({ onAdd, onOpen, ...list }: HandListViewProps) {
  const { t } = useTranslation(["hands", "common"]);
  const { status, records, matches } = list;
  const frame = {
    inTabs: true,
    title: t("common:tabs.hands"),
    footer: <Button icon="plus" label={t("add")} onPress={onAdd} />
  };

  function showAll() {
    list.onQuery("");
    list.onFilters(NO_FILTERS);
  }

  if (records.length === 0) {
    return (
      <Screen {...frame}>
        {status === "ready" ? (
          <EmptyState icon="hands" title={t("empty.title")} hint={t("empty.hint")} />
        ) : (
          <RecordsPending status={status} retry={list.retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen {...frame} fixed>
      <View style={{ paddingHorizontal: space.lg }}>
        <HandFinder {...list} />
      </View>
      {matches.length > 0 ? (
        <HandRows
          matches={matches}
          isWhole={status === "ready"}
          criteria={list.criteria}
          readOnlyIds={list.readOnlyIds}
          onOpen={onOpen}
        />
      ) : status !== "ready" ? (
        <RecordsPending status={status} retry={list.retry} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState icon="search" title={t("noMatch.title")} hint={t("noMatch.hint")}>
            <Button kind="secondary" label={t("noMatch.showAll")} onPress={showAll} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}
