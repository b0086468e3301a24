import { useTranslation } from "react-i18next";

import { usePokerWords } from "@/i18n";
import type { CardSlot } from "@/utilities/editor/cardSlots";

export function useSlotName(): (slot: CardSlot) => string {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  return ({ holder, index }) => {
    const number = index + 1;
    if (holder === "hero") return t("slot.hero", { number });
    if (holder !== "board") return t("slot.opponent", { number, position: words.position(holder) });
    return index < 3 ? t("slot.flop", { number }) : t(index === 3 ? "slot.turn" : "slot.river");
  };
}
