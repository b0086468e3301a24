import type { TableFrame } from "@trainer/engine/betting";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Column, Notice, Row } from "@/components/kit";
import { AfterPaint, PokerTable } from "@/components/table";
import { useSeating } from "@/hooks/table/useSeating";
import { useTablePlay } from "@/hooks/table/useTablePlay";
import { usePokerWords, type GlossaryTerm } from "@/i18n";
import { Screen, useIsWide } from "@/layout";
import { space } from "@/theme";
import type { Sitting } from "@/utilities/table/sitting";

import { HandStory } from "./HandStory";
import { StandingStrip } from "./StandingStrip";
import { TableDock } from "./TableDock";
import { TableHeader } from "./TableHeader";
import { TableSheets, type TableSheet } from "./TableSheets";

interface TableViewProps {
  sitting: Sitting;
  /** The device refused to store the latest move. */
  writeFailed: boolean;
  isCovered: boolean;
  onBack: () => void;
}

export const TableView = memo(function TableView({
  sitting,
  writeFailed,
  isCovered,
  onBack
}: TableViewProps) {
  const { t } = useTranslation("table");
  const words = usePokerWords();
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<TableSheet | null>(null);
  const play = useTablePlay(sitting, isCovered || sheet !== null);
  const seating = useSeating(sitting.run);
  const { log, frames } = play.playback;
  const { heroSeat } = log;
  const { seatName, chairs } = seating;
  const openSeat = useCallback((seat: number) => setSheet({ kind: "seat", seat }), []);
  const explain = useCallback((term: GlossaryTerm) => setSheet({ kind: "glossary", term }), []);
  const narrate = (frame: TableFrame) => words.narrate(frame, { heroSeat, seatName });

  const standing = (
    <AfterPaint>
      <View>
        <TableHeader
          stage={play.standing.stage}
          band={play.risk.reading?.band}
          onBack={onBack}
          onOpen={setSheet}
        />
        <StandingStrip standing={play.standing} onExplain={explain} />
      </View>
    </AfterPaint>
  );
  const dock = (
    <AfterPaint>
      <Column gap="xs" style={styles.dock}>
        {writeFailed && <Notice kind="error" message={t("notKept")} />}
        <TableDock play={play} narrate={narrate} onOpenVerdict={() => setSheet({ kind: "verdict" })} />
      </Column>
    </AfterPaint>
  );
  const table = (
    <PokerTable
      frame={frames[frames.length - 1]}
      {...{ heroSeat, chairs, seatName }}
      onSeatPress={openSeat}
    />
  );

  return (
    <Screen fixed wide={isWide}>
      {isWide ? (
        <Row fill align="stretch" style={styles.wide}>
          {table}
          <Column style={styles.sidebar}>
            {standing}
            <AfterPaint>
              <HandStory frames={frames} narrate={narrate} />
            </AfterPaint>
            {dock}
          </Column>
        </Row>
      ) : (
        <Column fill gap="xs">
          {standing}
          {table}
          {dock}
        </Column>
      )}
      <TableSheets open={sheet} play={play} seating={seating} onClose={() => setSheet(null)} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  wide: { padding: space.sm },
  sidebar: { width: 344 },
  dock: { paddingHorizontal: space.sm, paddingBottom: space.sm }
});
