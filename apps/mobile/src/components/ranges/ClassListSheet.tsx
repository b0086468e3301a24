import { CLASS_COUNT, className, classShape, RANKS } from "@trainer/engine/cards";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Column, Icon, ListRow, SelectField, Sheet } from "@/components/kit";
import { useRangeWords } from "@/hooks/ranges/useRangeWords";
import { cellAt } from "@/utilities/ranges/rangeCells";

import type { PaintProps } from "./PaintGrid";

const HIGH_CARDS = [...RANKS].map((label, value) => ({ value, label })).reverse();
const CLASSES = Array.from({ length: CLASS_COUNT }, (_, handClass) => handClass);

/** The grid as rows, for a screen reader or for a finger that the cells are too small for. */
export function ClassListSheet({ cells, brush, onPaint, onClose }: PaintProps & { onClose: () => void }) {
  const { t } = useTranslation("ranges");
  const words = useRangeWords();
  const [highRank, setHighRank] = useState(HIGH_CARDS[0].value);

  return (
    <Sheet visible title={t("list.title")} onClose={onClose}>
      <SelectField label={t("list.highCard")} options={HIGH_CARDS} value={highRank} onChange={setHighRank} />
      <AppText variant="small">{t("list.hint", { shares: words.shares(brush) })}</AppText>
      <Column gap="none">
        {CLASSES.filter((handClass) => classShape(handClass).highRank === highRank).map((handClass) => (
          <ListRow
            key={handClass}
            title={className(handClass)}
            detail={words.shares(cellAt(cells, handClass))}
            trailing={<Icon name="edit" tone="muted" size={18} />}
            onPress={() => onPaint([handClass])}
          />
        ))}
      </Column>
    </Sheet>
  );
}
