import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column, EmptyState, Panel } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import { ResultLines } from "@/components/sessions/ResultLines";
import { SessionCard } from "@/components/sessions/SessionCard";
import type { SessionList } from "@/hooks/sessions/useSessionList";
import { Screen } from "@/layout";
import { space } from "@/theme";

interface SessionListViewProps extends SessionList {
  onAdd: () => void;
  onOpen: (id: string) => void;
}

export function SessionListView({ rows, totals, status, retry, onAdd, onOpen }: SessionListViewProps) {
  const { t } = useTranslation(["sessions", "common"]);
  const heading = (
    <Column gap="sm" style={{ paddingBottom: space.md }}>
      {totals.map(({ currency, sessions, ...result }) => (
        <Panel key={currency} title={t("totals.title", { count: sessions, currency })}>
          <ResultLines result={result} currency={currency} />
        </Panel>
      ))}
      <AppText variant="tiny" tone="muted">
        {t("recordOnly")}
      </AppText>
    </Column>
  );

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
        <FlashList
          data={rows}
          keyExtractor={({ session }) => session.id}
          renderItem={({ item }) => <SessionCard {...item} onPress={() => onOpen(item.session.id)} />}
          ListHeaderComponent={heading}
          // Otherwise a session added at the top arrives out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
        />
      )}
    </Screen>
  );
}
