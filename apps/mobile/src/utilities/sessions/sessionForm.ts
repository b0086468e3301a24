import { type RecordDraft, SESSION_TYPES, sessionDraftSchema } from "@trainer/shared/schemas";
import { z } from "zod";

import { readCount } from "../../i18n/amounts/readAmount";

/** The form as it was typed, which is also how an unfinished one is kept. */
export const sessionFormSchema = z.object({
  type: z.enum(SESSION_TYPES),
  name: z.string(),
  date: z.string(),
  currency: z.string(),
  buyIn: z.string(),
  entries: z.string(),
  payout: z.string(),
  finishPlace: z.string(),
  fieldSize: z.string(),
  notes: z.string()
});
export type SessionForm = z.infer<typeof sessionFormSchema>;
export type SessionDraft = RecordDraft<"session">;

export function blankSessionForm(start: Pick<SessionForm, "type" | "date" | "currency">): SessionForm {
  return {
    ...start,
    name: "",
    buyIn: "",
    entries: "1",
    payout: "",
    finishPlace: "",
    fieldSize: "",
    notes: ""
  };
}

export function formOfSession(session: SessionDraft): SessionForm {
  return sessionFormSchema.parse({
    ...session,
    entries: String(session.entries),
    finishPlace: String(session.finishPlace ?? ""),
    fieldSize: String(session.fieldSize ?? "")
  });
}

/** Reads the form, and checks it by the rules that the server applies. */
export function sessionReader(locale: string): z.ZodType<SessionDraft, SessionForm> {
  return sessionFormSchema
    .transform((form) => ({
      ...form,
      entries: readCount(form.entries, locale) ?? 1,
      payout: form.payout || "0.00",
      finishPlace: form.type === "Cash" ? null : readCount(form.finishPlace, locale),
      fieldSize: form.type === "Cash" ? null : readCount(form.fieldSize, locale)
    }))
    .pipe(sessionDraftSchema);
}
