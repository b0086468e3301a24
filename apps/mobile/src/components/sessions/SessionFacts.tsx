import { useTranslation } from "react-i18next";

import { AppText, Panel, StatLine } from "@/components/kit";
import { useFormat } from "@/i18n";
import type { SessionForm } from "@/utilities/sessions/sessionForm";

/** Stands in for the form while a session is read-only. */
export function SessionFacts({ session }: { session: SessionForm }) {
  const { t } = useTranslation("sessions");
  const format = useFormat();
  const counts = (["entries", "finishPlace", "fieldSize"] as const).filter((name) => session[name] !== "");

  return (
    <Panel title={session.name}>
      <StatLine label={t("field.type")} value={t(`type.${session.type}`)} />
      <StatLine label={t("field.date")} value={format.date(session.date)} />
      <StatLine label={t("field.buyIn")} value={format.money(session.buyIn, session.currency)} />
      {counts.map((name) => (
        <StatLine
          key={name}
          label={name === "entries" && session.type === "Cash" ? t("field.buyIns") : t(`field.${name}`)}
          value={format.number(Number(session[name]))}
        />
      ))}
      {session.notes !== "" && <AppText selectable>{session.notes}</AppText>}
    </Panel>
  );
}
