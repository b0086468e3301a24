import type { RecordOf } from "@trainer/shared/schemas";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip, Column, IconButton, Panel, Row } from "@/components/kit";
import { ChapterTabs } from "@/components/replay/ChapterTabs";
import { DecisionList } from "@/components/replay/DecisionList";
import { MomentPanel } from "@/components/replay/MomentPanel";
import { ReplayBar } from "@/components/replay/ReplayBar";
import { ReplaySheets, type OpenSheet, type ReplayExits } from "@/components/replay/ReplaySheets";
import { Transport } from "@/components/replay/Transport";
import { AfterPaint, PokerTable } from "@/components/table";
import { useReplay } from "@/hooks/replay/useReplay";
import { useFormat } from "@/i18n";
import { Screen, useIsWide } from "@/layout";
import { space } from "@/theme";
import { equityText } from "@/utilities/replay/equityText";
import { stakesText } from "@/utilities/replay/handText";
import { chapterAt } from "@/utilities/replay/timeline";

interface ReplayViewProps extends ReplayExits {
  hand: RecordOf<"hand">;
  /** The index of the action to open at. */
  firstAction?: number;
}

export function ReplayView({ hand, firstAction, ...exits }: ReplayViewProps) {
  const { t } = useTranslation(["replay", "editor"]);
  const format = useFormat();
  const isWide = useIsWide();
  const replay = useReplay(hand, firstAction);
  const { timeline, step, isAtEnd, isPlaying, moveTo, togglePlay, equities } = replay;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const open = useCallback(
    (opened: OpenSheet) => {
      moveTo((now) => now);
      setSheet(opened);
    },
    [moveTo]
  );
  const explainSeat = useCallback(
    (seat: number) => open({ name: "glossary", term: timeline.steps[0].seats[seat].position }),
    [open, timeline]
  );
  const header = useMemo(
    () => ({
      title: t(`editor:source.${hand.source}`),
      subtitle: stakesText({ t, format }, hand),
      actions: (
        <>
          <Chip
            {...(hand.reviewed && { icon: "check", tone: "positive" })}
            label={hand.reviewed ? t("review.done") : t("review.open")}
            onPress={() => open({ name: "review" })}
          />
          <IconButton icon="more" label={t("details.open")} onPress={() => open({ name: "details" })} />
        </>
      )
    }),
    [t, format, hand, open]
  );
  const seatNote = (seat: number) => {
    const equity = equities?.bySeat.get(seat);
    if (!equities || equity === undefined) return undefined;
    // A seat has no room for the space that Spanish puts before the sign.
    return equityText(format, equity, equities.approximate).replace(/\s/, "");
  };

  const Layout = isWide ? Row : Column;
  return (
    <Screen fixed wide {...header} onBack={exits.onBack}>
      <ReplayBar replay={replay} onOpen={open} />
      <Layout fill gap="none" align="stretch" style={isWide && WIDE}>
        <PokerTable
          frame={replay.frame}
          heroSeat={hand.heroSeat}
          unit={replay.unit}
          formatAmount={hand.currency === null ? undefined : replay.amounts.plain}
          revealAll={replay.revealAll}
          seatNote={seatNote}
          onSeatPress={explainSeat}
        />
        <Column gap="none" style={[CONTROLS, isWide && SIDEBAR]}>
          {isWide && (
            <ScrollView>
              <Panel title={t("review.title")}>
                <DecisionList replay={replay} onPick={moveTo} />
              </Panel>
            </ScrollView>
          )}
          <MomentPanel replay={replay} onOpen={open} />
          <AfterPaint>
            <Column gap="sm">
              <ChapterTabs current={chapterAt(timeline, step)} {...{ hand, timeline, moveTo }} />
              <Transport isAtStart={step === 0} {...{ timeline, isAtEnd, isPlaying, moveTo, togglePlay }} />
            </Column>
          </AfterPaint>
        </Column>
      </Layout>
      {sheet && <ReplaySheets sheet={sheet} replay={replay} onClose={() => setSheet(null)} {...exits} />}
    </Screen>
  );
}

const CONTROLS = { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm };
const WIDE = { paddingLeft: space.md, paddingBottom: space.md };
const SIDEBAR = { width: 360, gap: space.sm };
