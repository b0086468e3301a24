import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@trainer/shared/schemas";

import type { errors } from "./catalogs/english";

export type WordedError = keyof typeof errors.codes;

/** Puts an error, field or refusal code into words. */
export function useErrorText(): (code: WordedError) => string {
  const { t } = useTranslation("errors");
  return useCallback((code) => t(`codes.${code}`, { passwordMinLength: LIMITS.passwordMinLength }), [t]);
}
