import type { KeptHand } from "@trainer/engine/tournament";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { AppText, Column, IconButton, Row } from "@/components/kit";
import type { HandKeeper } from "@/hooks/table/useHandKeeper";
import type { Tone } from "@/theme";

interface KeptHandRowProps {
  hand: KeptHand;
  figure: string;
  tone: Tone;
  keeper: HandKeeper;
  onOpenVerdict: (hand: KeptHand) => void;
}

export function KeptHandRow({ hand, figure, tone, keeper, onOpenVerdict }: KeptHandRowProps) {
  const { t } = useTranslation(["train", "table"]);
  const number = hand.handNumber;
  const isSaved = keeper.isSaved(number);
  return (
    <Row>
      <CardRow cards={hand.log.holeCards} />
      <Column gap="none" fill>
        <AppText variant="small" tone="muted">
          {t("summary.hand", { number })}
        </AppText>
        <AppText variant="small" bold tone={tone}>
          {figure}
        </AppText>
      </Column>
      {hand.verdicts.length > 0 && (
        <IconButton
          bordered
          icon="grid"
          label={t("table:over.verdict")}
          onPress={() => onOpenVerdict(hand)}
        />
      )}
      <IconButton
        bordered
        icon={isSaved ? "check" : "bookmark"}
        label={t(isSaved ? "summary.handSaved" : "summary.saveHand", { number })}
        disabled={isSaved || keeper.isSaving}
        onPress={() => keeper.save(hand)}
      />
    </Row>
  );
}
