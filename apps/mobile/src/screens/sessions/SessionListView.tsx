import { useTranslation } from "react-i18next";

import { Button, EmptyState, LongList } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { SessionCard } from "@/components/sessions/SessionCard";
import { TotalsPanel } from "@/components/sessions/TotalsPanel";
import type { SessionList } from "@/hooks/sessions/useSessionList";
import { Screen } from "@/layout";
import { space } from "@/theme";

interface SessionListViewProps extends SessionList {
  onAdd: () => void;
  onOpen: (id: string) => void;
}

export function SessionListView({ rows, totals, status, retry, onAdd, onOpen }: SessionListViewProps) {
  const { t } = useTranslation(["sessions", "common"]);

  return (
    <Screen
      inTabs
      fixed={rows.length > 0}
      title={t("common:tabs.sessions")}
      footer={<Button icon="plus" label={t("add")} onPress={onAdd} />}
    >
      {status !== "ready" ? (
        <RecordsPending status={status} retry={retry} />
      ) : rows.length === 0 ? (
        <EmptyState icon="calendar" title={t("empty.title")} hint={t("empty.hint")} />
      ) : (
        <LongList
          data={rows}
          keyExtractor={({ session }) => session.id}
          renderItem={({ item }) => <SessionCard {...item} onPress={() => onOpen(item.session.id)} />}
          ListHeaderComponent={<TotalsPanel totals={totals} />}
          // Otherwise a session added at the top arrives out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
        />
      )}
    </Screen>
  );
}
