import { PREFLOP_ACTIONS } from "@trainer/engine/scenarios";
import type { RangeCell } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { useFormat, usePokerWords } from "@/i18n";
import { WHOLE } from "@/utilities/ranges/rangeCells";
import type { RangeForm } from "@/utilities/ranges/rangeForm";

interface RangeWords {
  /** "BTN · Bubble" */
  spot: (range: RangeForm) => string;
  /** The typed name, or else the spot. */
  name: (range: RangeForm) => string;
  /** "Call 25% and Raise 75%" */
  shares: (cell: RangeCell) => string;
}

export function useRangeWords(): RangeWords {
  const { t } = useTranslation("ranges");
  const format = useFormat();
  const poker = usePokerWords();
  const spot = ({ position, stage }: RangeForm): string =>
    t("spot", { position: poker.position(position), stage: poker.stage(stage) });

  return {
    spot,
    name: (range) => range.name.trim() || spot(range),
    shares: (cell) =>
      format.list(
        PREFLOP_ACTIONS.filter((action) => cell[action] > 0).map((action) =>
          t("share", { action: poker.actionLabel(action), share: format.percent(cell[action] / WHOLE) })
        )
      )
  };
}
