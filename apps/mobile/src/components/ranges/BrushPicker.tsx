import { rangeShare } from "@trainer/engine/cards";
import { PREFLOP_ACTIONS } from "@trainer/engine/scenarios";
import type { RangeCell } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Row, Tappable, useSurfaces } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";
import { always, weightsOf, WHOLE, type RangeCells } from "@/utilities/ranges/rangeCells";

import { ACTION_TONES } from "./actionTones";

interface BrushPickerProps {
  cells: RangeCells;
  brush: RangeCell;
  onChange: (brush: RangeCell) => void;
}

/** Also the grid's legend: each action in its colour, with the share of all deals that take it. */
export function BrushPicker({ cells, brush, onChange }: BrushPickerProps) {
  const { t } = useTranslation("ranges");
  const format = useFormat();
  const poker = usePokerWords();
  const surfaces = useSurfaces();

  return (
    <Row role="radiogroup" aria-label={t("brush.title")} gap="xs" align="stretch" wrap>
      {PREFLOP_ACTIONS.map((action) => (
        <Tappable
          key={action}
          role="radio"
          aria-checked={brush[action] === WHOLE}
          style={[surfaces.control, BRUSH, brush[action] === WHOLE && surfaces.chosen]}
          onPress={() => onChange(always(action))}
        >
          <AppText variant="small" bold centered tone={ACTION_TONES[action]}>
            {poker.actionLabel(action)}
          </AppText>
          <AppText variant="tiny" centered tabular>
            {format.percent(rangeShare(weightsOf(cells, action)), 1)}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const BRUSH = { flexGrow: 1, flexBasis: "auto", paddingHorizontal: space.xs } as const;
