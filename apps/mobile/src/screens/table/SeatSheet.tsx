import type { Position } from "@trainer/engine/betting";
import { ratesOf, type SeatStats } from "@trainer/engine/opponents";
import { useTranslation } from "react-i18next";

import { AppText, Panel, Sheet, StatLine } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";

const RATES = ["vpip", "pfr", "aggression"] as const;

interface SeatSheetProps {
  name: string;
  position: Position;
  stats: SeatStats;
  onClose: () => void;
}

/** How a seat has played so far, and what its position means. */
export function SeatSheet({ name, position, stats, onClose }: SeatSheetProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const { explain } = usePokerWords();
  const rates = ratesOf(stats);
  const place = explain(position);
  return (
    <Sheet visible title={name} onClose={onClose}>
      {stats.hands === 0 ? (
        <AppText tone="muted">{t("seat.unseen")}</AppText>
      ) : (
        <Panel title={t("seat.seen", { count: stats.hands })}>
          {RATES.map((kind) => {
            const rate = rates[kind];
            return (
              <StatLine
                key={kind}
                label={t(`seat.${kind}`)}
                value={rate === null ? t("seat.noRate") : format.percent(rate)}
              />
            );
          })}
          <StatLine label={t("seat.showdowns")} value={format.number(stats.showdowns)} />
          <AppText variant="small" tone="muted">
            {explain("vpip").meaning}
          </AppText>
        </Panel>
      )}
      <Panel title={place.title}>
        <AppText>{place.meaning}</AppText>
      </Panel>
    </Sheet>
  );
}
