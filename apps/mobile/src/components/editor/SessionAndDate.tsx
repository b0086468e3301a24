import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField, SelectField } from "@/components/kit";
import type { DraftState } from "@/hooks/editor/useEditorDraft";
import { useRecords } from "@/hooks/records/useRecords";
import { useFormat } from "@/i18n";
import { withSession } from "@/utilities/editor/openDraft";

/** The dropdown draws all its rows at once. A hand joins an older session from that session's screen. */
const SESSIONS_OFFERED = 50;

export function SessionAndDate({ state: { draft, control, rewrite } }: { state: DraftState }) {
  const { t } = useTranslation("editor");
  const format = useFormat();
  const { records, byId } = useRecords("session");
  const chosen = byId.get(draft.fields.sessionId ?? "") ?? null;
  const options = records
    .filter((session, index) => index < SESSIONS_OFFERED || session === chosen)
    .map(({ id, name, date }) => ({
      value: id,
      label: t("game.sessionOn", { name, date: format.date(date) })
    }));

  return (
    <>
      <SelectField
        label={t("game.session")}
        options={[{ value: null, label: t("game.noSession") }, ...options]}
        value={chosen?.id ?? null}
        onChange={(id) => rewrite(withSession(draft, byId.get(id ?? "") ?? null))}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => (
          <DateField label={t("game.date")} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
