import type { AllInPrice } from "@trainer/engine/solver";
import { useTranslation } from "react-i18next";

import { Panel, StatLine } from "@/components/kit";
import { useFormat } from "@/i18n";

/** Gives "You need 58%, not 44%", or the one figure where the two agree. */
export function usePriceSentence(): (price: AllInPrice) => string {
  const { t } = useTranslation("icm");
  const format = useFormat();
  return ({ forChips, underIcm }) => {
    const chips = format.percent(forChips);
    const icm = format.percent(underIcm ?? forChips);
    return icm === chips ? t("price.forChips", { chips }) : t("price.underIcm", { icm, chips });
  };
}

export function PricePanel({ price: { forChips, underIcm } }: { price: AllInPrice }) {
  const { t } = useTranslation("icm");
  const format = useFormat();
  return (
    <Panel title={t("price.title")}>
      <StatLine label={t("price.chips")} value={format.percent(forChips, 1)} />
      {underIcm !== null && (
        <>
          <StatLine label={t("price.icm")} value={format.percent(underIcm, 1)} />
          <StatLine label={t("price.premium")} value={format.percent(underIcm - forChips, 1)} />
        </>
      )}
    </Panel>
  );
}
