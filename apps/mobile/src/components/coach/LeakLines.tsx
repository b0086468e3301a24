import { useTranslation } from "react-i18next";

import { StatLine } from "@/components/kit";
import { usePokerWords } from "@/i18n";

export function LeakLines({ leaks }: { leaks: { leak: string; count: number }[] }) {
  const { t } = useTranslation("coach");
  const poker = usePokerWords();
  return leaks.map(({ leak, count }) => (
    <StatLine key={leak} label={poker.leak(leak)} value={t("leaks.times", { count })} />
  ));
}
