import type { Position } from "@trainer/engine/betting";
import { ratesOf, type SeatStats } from "@trainer/engine/opponents";
import { useTranslation } from "react-i18next";

import { AppText, Panel, Sheet, StatLine } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";

interface SeatSheetProps {
  name: string;
  position: Position;
  stats: SeatStats;
  onClose: () => void;
}

/** What a seat's position means, and how its player has played so far. */
export function SeatSheet({ name, position, stats, onClose }: SeatSheetProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const { explain } = usePokerWords();
  const rates = ratesOf(stats);
  const place = explain(position);

  function rateLine(kind: "vpip" | "pfr" | "aggression") {
    const rate = rates[kind];
    return (
      <StatLine label={t(`seat.${kind}`)} value={rate === null ? t("seat.noRate") : format.percent(rate)} />
    );
  }
  return (
    <Sheet visible title={place.title} onClose={onClose}>
      <AppText>{place.meaning}</AppText>
      <Panel title={name}>
        <AppText variant="small" tone="muted">
          {stats.hands === 0 ? t("seat.unseen") : t("seat.seen", { count: stats.hands })}
        </AppText>
        {stats.hands > 0 && (
          <>
            {rateLine("vpip")}
            <AppText variant="small" tone="muted">
              {explain("vpip").meaning}
            </AppText>
            {rateLine("pfr")}
            {rateLine("aggression")}
            <StatLine label={t("seat.showdowns")} value={format.number(stats.showdowns)} />
          </>
        )}
      </Panel>
    </Sheet>
  );
}
