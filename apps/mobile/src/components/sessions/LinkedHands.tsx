import { useTranslation } from "react-i18next";

import { HandRow } from "@/components/hands/HandRow";
import { ReviewProgress } from "@/components/hands/ReviewProgress";
import { AppText, Button, Column } from "@/components/kit";
import { useSessionHands } from "@/hooks/sessions/useSessionHands";

export interface HandLinks {
  onOpenHand: (handId: string) => void;
  onAddHand: () => void;
}

export function LinkedHands({ sessionId, onOpenHand, onAddHand }: HandLinks & { sessionId: string }) {
  const { t } = useTranslation("sessions");
  const hands = useSessionHands().get(sessionId) ?? [];

  return (
    <Column gap="sm">
      <AppText variant="heading" role="heading">
        {t("hands.title")}
      </AppText>
      {hands.length === 0 && <AppText tone="muted">{t("hands.none")}</AppText>}
      <ReviewProgress hands={hands} />
      {hands.map((hand) => (
        <HandRow key={hand.id} hand={hand} onPress={onOpenHand} />
      ))}
      <Button kind="secondary" icon="plus" label={t("hands.add")} onPress={onAddHand} />
    </Column>
  );
}
