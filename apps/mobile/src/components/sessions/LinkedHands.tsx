import { useTranslation } from "react-i18next";

import { AppText, Badge, Button, ListRow, Panel } from "@/components/kit";
import { useHandBrief } from "@/components/records/useHandBrief";
import { useSessionHands } from "@/hooks/sessions/useSessionHands";

import { SessionReviewLine } from "./SessionReviewLine";

export interface HandLinks {
  onOpenHand: (handId: string) => void;
  onAddHand: () => void;
}

export function LinkedHands({ sessionId, onOpenHand, onAddHand }: HandLinks & { sessionId: string }) {
  const { t } = useTranslation("sessions");
  const briefOf = useHandBrief();
  const hands = useSessionHands().get(sessionId) ?? [];

  return (
    <Panel title={t("hands.title")}>
      {hands.length === 0 && <AppText tone="muted">{t("hands.none")}</AppText>}
      <SessionReviewLine hands={hands} />
      {hands.map((hand) => (
        <ListRow
          key={hand.id}
          {...briefOf(hand)}
          trailing={hand.reviewed ? <Badge tone="positive" label={t("hands.reviewed")} /> : undefined}
          onPress={() => onOpenHand(hand.id)}
        />
      ))}
      <Button kind="secondary" icon="plus" label={t("hands.add")} onPress={onAddHand} />
    </Panel>
  );
}
