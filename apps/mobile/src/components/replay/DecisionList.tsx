import { useTranslation } from "react-i18next";

import { VERDICT_LOOKS } from "@/components/hands/verdictLooks";
import { AppText, Badge, Column, ListRow } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { usePokerWords } from "@/i18n";
import { markOf } from "@/utilities/replay/marks";

export function DecisionList({ replay, onPick }: { replay: Replay; onPick: (step: number) => void }) {
  const { t } = useTranslation("replay");
  const words = usePokerWords();
  const { hand, timeline } = replay;
  if (timeline.decisions.length === 0) return <AppText tone="muted">{t("review.noDecisions")}</AppText>;

  return (
    <Column gap="none">
      {timeline.decisions.map(({ actionIndex, street, step }) => {
        const mark = markOf(hand.decisions, actionIndex);
        return (
          <ListRow
            key={actionIndex}
            title={replay.narrate(step)}
            detail={[words.street(street), mark?.leak && words.leak(mark.leak)].filter(Boolean).join(" · ")}
            trailing={
              mark && <Badge {...VERDICT_LOOKS[mark.verdict]} label={t(`mark.verdict.${mark.verdict}`)} />
            }
            onPress={() => onPick(step)}
          />
        );
      })}
    </Column>
  );
}
