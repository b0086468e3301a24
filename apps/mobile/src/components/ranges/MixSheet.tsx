import { PREFLOP_ACTIONS } from "@trainer/engine/scenarios";
import type { RangeCell } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { AppText, Button, IconButton, Row, Sheet } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";
import { nudged, WHOLE } from "@/utilities/ranges/rangeCells";

import { ACTION_TONES } from "./actionTones";

interface MixSheetProps {
  brush: RangeCell;
  onChange: (brush: RangeCell) => void;
  onClose: () => void;
}

export function MixSheet({ brush, onChange, onClose }: MixSheetProps) {
  const { t } = useTranslation(["ranges", "common"]);
  const format = useFormat();
  const poker = usePokerWords();

  return (
    <Sheet
      visible
      title={t("brush.mixTitle")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <AppText variant="small" tone="muted">
        {t("brush.mixHint", { whole: format.percent(1) })}
      </AppText>
      {PREFLOP_ACTIONS.map((action) => (
        <Row key={action}>
          <AppText bold tone={ACTION_TONES[action]} style={{ flexGrow: 1 }}>
            {poker.actionLabel(action)}
          </AppText>
          <IconButton
            bordered
            icon="minus"
            label={t("brush.less", { action: poker.actionLabel(action) })}
            disabled={brush[action] === 0}
            onPress={() => onChange(nudged(brush, action, -1))}
          />
          <AppText bold centered tabular aria-live="polite" style={{ minWidth: 64 }}>
            {format.percent(brush[action] / WHOLE)}
          </AppText>
          <IconButton
            bordered
            icon="plus"
            label={t("brush.more", { action: poker.actionLabel(action) })}
            disabled={brush[action] === WHOLE}
            onPress={() => onChange(nudged(brush, action, 1))}
          />
        </Row>
      ))}
    </Sheet>
  );
}
