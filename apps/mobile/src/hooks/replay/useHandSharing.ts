import type { RecordOf } from "@trainer/shared/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat, usePokerWords } from "@/i18n";
import { shareText } from "@/services/share/shareText";
import type { AmountUnit } from "@/utilities/hands/handAmounts";
import { handText } from "@/utilities/replay/handText";

interface HandSharing {
  share: () => void;
  outcome: "shared" | "copied" | "failed" | null;
}

export function useHandSharing(hand: RecordOf<"hand">, unit: AmountUnit): HandSharing {
  const { t } = useTranslation(["replay", "editor"]);
  const voice = { t, format: useFormat(), words: usePokerWords() };
  const [outcome, setOutcome] = useState<HandSharing["outcome"]>(null);
  const share = () =>
    void shareText(handText(voice, hand, unit)).then(setOutcome, () => setOutcome("failed"));
  return { share, outcome };
}
