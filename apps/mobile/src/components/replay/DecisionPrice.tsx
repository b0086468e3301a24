import type { HeroDecision } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { usePriceSentence } from "@/components/icm";
import { AppText, Column } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { useFormat } from "@/i18n";

interface DecisionPriceProps extends Pick<Replay, "price" | "amounts"> {
  decision: HeroDecision;
}

export function DecisionPrice({ decision, price, amounts }: DecisionPriceProps) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const priceSentence = usePriceSentence();
  const { pot, toCall, equityNeeded } = decision;

  return (
    <Column gap="none" fill>
      <AppText variant="small" tone="muted">
        {toCall === 0
          ? t("price.free")
          : t("price.odds", { amount: amounts.plain(toCall), ratio: format.number(pot / toCall, 1) })}
      </AppText>
      {toCall > 0 && (
        <AppText variant="small" bold tone="accentText">
          {priceSentence(price ?? { forChips: equityNeeded, underIcm: null })}
        </AppText>
      )}
    </Column>
  );
}
