import { useTranslation } from "react-i18next";

import { Icon, OptionCard } from "@/components/kit";
import { useHandAmounts } from "@/hooks/editor/useHandWords";
import { useRecord } from "@/hooks/records/useRecords";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";
import { calendarDateOf } from "@/utilities/calendarDate";
import type { HandFields } from "@/utilities/editor/handDraft";
import { forcedBetsOf } from "@/utilities/editor/tableOfFields";

/** What carried over from the last hand, so that a stale level or stage is seen before it is saved. */
export function GameSummary({ fields, onPress }: { fields: HandFields; onPress: () => void }) {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const format = useFormat();
  const { amount } = useHandAmounts(fields);
  const session = useRecord("session", fields.sessionId).record;
  const { smallBlind, bigBlind, ante, straddle } = forcedBetsOf(fields);
  const blinds = [smallBlind, bigBlind, ...(straddle > 0 ? [straddle] : [])].map(amount).join(" / ");
  const isTournament = fields.source !== "Cash";
  const facts = [
    t(`source.${fields.source}`),
    t("game.players", { count: fields.seatCount }),
    isTournament && fields.stage && words.stage(fields.stage),
    isTournament && fields.playersLeft && t("tournament.left", { players: fields.playersLeft }),
    session?.name,
    fields.date !== calendarDateOf(new Date()) && format.date(fields.date)
  ];

  return (
    <OptionCard
      title={ante > 0 ? t("game.blindsWithAnte", { blinds, ante: amount(ante) }) : blinds}
      detail={facts.filter(Boolean).join(" · ")}
      accessibilityHint={t("game.change")}
      trailing={<Icon name="edit" tone="accentText" size={18} />}
      style={{ paddingVertical: space.sm, paddingHorizontal: space.md }}
      onPress={onPress}
    />
  );
}
