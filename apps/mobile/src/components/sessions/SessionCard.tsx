import { sessionResult } from "@trainer/shared/rules";
import { useTranslation } from "react-i18next";

import { ReviewProgress } from "@/components/hands/ReviewProgress";
import { AppText, Badge, Column, Row, Tappable, toneOfResult, useSurfaces } from "@/components/kit";
import { RecordMarks } from "@/components/records";
import type { ListedSession } from "@/hooks/sessions/useSessionList";
import { useFormat } from "@/i18n";
import { space } from "@/theme";

export function SessionCard({
  session,
  hands,
  isReadOnly,
  onPress
}: ListedSession & { onPress: () => void }) {
  const { t } = useTranslation("sessions");
  const format = useFormat();
  const { net } = sessionResult(session);
  const { fieldSize } = session;
  const place = session.finishPlace && format.place(session.finishPlace);

  return (
    <Tappable style={[useSurfaces().panel, { marginBottom: space.sm }]} onPress={onPress}>
      <Column gap="sm">
        <Row justify="space-between" align="flex-start">
          <AppText bold numberOfLines={2}>
            {session.name}
          </AppText>
          <AppText bold tabular tone={toneOfResult(Number(net))} style={{ flexShrink: 0 }}>
            {format.signedMoney(net, session.currency)}
          </AppText>
        </Row>
        <Row wrap>
          <Badge label={t(`type.${session.type}`)} />
          <AppText variant="small" tone="muted" style={{ flexGrow: 1 }}>
            {format.date(session.date)}
          </AppText>
          {place !== null && (
            <AppText variant="small">{fieldSize ? t("placeOfField", { place, fieldSize }) : place}</AppText>
          )}
        </Row>
        <ReviewProgress hands={hands} />
        <RecordMarks kind="session" id={session.id} isReadOnly={isReadOnly} />
      </Column>
    </Tappable>
  );
}
