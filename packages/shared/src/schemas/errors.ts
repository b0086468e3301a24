import { z } from "zod";

/** Why the server would not store one record. The first three pass once the plan allows the record. */
export const REFUSAL_CODES = ["plan_required", "limit_reached", "read_only", "invalid_record"] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const ERROR_CODES = [
  "invalid_request",
  "not_found",
  "too_large",
  "rate_limited",
  "server_error",
  "unavailable",
  "unauthorized",
  "refresh_refused",
  "account_deleted",
  "email_taken",
  "wrong_credentials",
  "too_many_attempts",
  "sign_in_expired",
  "billing_unavailable",
  "plan_required",
  "history_lost"
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The schemas use these as their messages, so a form and the server name a fault alike. */
export const FIELD_CODES = [
  "required",
  "invalid",
  "too_long",
  "email_invalid",
  "email_taken",
  "password_too_short",
  "wrong_credentials",
  "place_beyond_field",
  "type_delete"
] as const;
type FieldCode = (typeof FIELD_CODES)[number];

export const fieldCodesSchema = z.record(z.string(), z.enum(FIELD_CODES));
export type FieldCodes = z.infer<typeof fieldCodesSchema>;

/** A fault that the engine found: its code and the values that name it. */
export const reasonSchema = z.looseObject({ code: z.string() });
export type Reason = z.infer<typeof reasonSchema>;

export const errorEnvelopeSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    fields: fieldCodesSchema.optional(),
    reasons: z.array(reasonSchema).optional()
  })
});
export type ErrorEnvelope = z.infer<typeof errorEnvelopeSchema>;

/** Turns a schema's message into a code; the checks that have no code of their own read as "invalid". */
export function fieldCodeOf(message: string | undefined): FieldCode {
  return FIELD_CODES.find((code) => code === message) ?? "invalid";
}

const FIELDS_REPORTED = 20;

/** The first fault of each field, keyed by its dotted path. */
export function fieldCodesOf(issues: readonly { path: PropertyKey[]; message?: string }[]): FieldCodes {
  const faults = issues.slice(0, FIELDS_REPORTED).reverse();
  return Object.fromEntries(faults.map(({ path, message }) => [path.join("."), fieldCodeOf(message)]));
}
