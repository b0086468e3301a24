import type { SizePreset } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { Chip, Row } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";

/** With All-in, as many as fit a small phone. */
const MOST_PRESETS = 4;

interface SizeChipsProps {
  presets: SizePreset[];
  allInTo: number;
  wager: number;
  onChange: (wager: number) => void;
}

export function SizeChips({ presets, allInTo, wager, onChange }: SizeChipsProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const words = usePokerWords();

  function labelOf({ kind, factor }: SizePreset) {
    if (kind === "min") return t("act.min");
    if (kind === "bb") return format.bigBlinds(factor);
    if (kind === "times") return t("act.times", { factor: format.number(factor) });
    return factor === 1 ? t("act.pot") : format.percent(factor);
  }
  // The slider starts at the minimum, so that is the first to go.
  const usual = presets
    .filter(({ kind }) => kind !== "min" || presets.length <= MOST_PRESETS)
    .slice(0, MOST_PRESETS);
  const sizes = [
    ...usual.map((preset) => ({ to: preset.to, label: labelOf(preset) })),
    { to: allInTo, label: words.actionLabel("allin") }
  ];

  return (
    <Row role="radiogroup" aria-label={t("act.size")} gap="xs" align="stretch">
      {sizes.map(({ to, label }) => (
        <Chip
          key={to}
          role="radio"
          label={label}
          selected={to === wager}
          onPress={() => onChange(to)}
          style={CHIP}
        />
      ))}
    </Row>
  );
}

const CHIP = { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 };
