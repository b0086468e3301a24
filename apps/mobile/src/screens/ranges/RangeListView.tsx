import type { RecordOf } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column, EmptyState, LongList, Tappable, useSurfaces } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { RecordMarks, RecordsPending } from "@/components/records";
import { useRangeWords } from "@/hooks/ranges/useRangeWords";
import { useRecords } from "@/hooks/records/useRecords";
import { useFormat } from "@/i18n";
import { Screen } from "@/layout";
import { space } from "@/theme";
import { playedShare } from "@/utilities/ranges/rangeCells";

interface RangeListViewProps {
  onBack: () => void;
  onAdd: () => void;
  onOpen: (id: string) => void;
}

function RangeCard({ range, onPress }: { range: RecordOf<"range">; onPress: () => void }) {
  const { t } = useTranslation("ranges");
  const spot = useRangeWords().spot(range);
  const share = useFormat().percent(playedShare(range.cells), 1);
  return (
    <Tappable style={[useSurfaces().panel, { marginBottom: space.sm }]} onPress={onPress}>
      <Column gap="xs">
        <AppText bold>{range.name}</AppText>
        {spot !== range.name && <AppText variant="small">{spot}</AppText>}
        <AppText variant="small" tone="muted">
          {t("played", { share })}
        </AppText>
        <RecordMarks kind="range" id={range.id} isReadOnly={false} />
      </Column>
    </Tappable>
  );
}

export function RangeListView({ onBack, onAdd, onOpen }: RangeListViewProps) {
  const { t } = useTranslation("ranges");
  const { records, status, retry } = useRecords("range");

  return (
    <Screen
      fixed={records.length > 0}
      title={t("title")}
      onBack={onBack}
      footer={
        <LockedControl feature="ranges" label={t("add")}>
          <Button icon="plus" label={t("add")} onPress={onAdd} />
        </LockedControl>
      }
    >
      {status !== "ready" ? (
        <RecordsPending status={status} retry={retry} />
      ) : records.length === 0 ? (
        <EmptyState icon="grid" title={t("empty.title")} hint={t("empty.hint")} />
      ) : (
        <LongList
          data={records}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RangeCard range={item} onPress={() => onOpen(item.id)} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
        />
      )}
    </Screen>
  );
}
