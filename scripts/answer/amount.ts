import { toMoney } from "@trainer/shared/rules";

import { readAmount, type AmountKind } from "../../apps/mobile/src/i18n/amounts/readAmount";

export function answerAmount(question: { field: AmountKind; locale: string; text: string }): object {
  const reading = readAmount(question.text, { kind: question.field, locale: question.locale });
  if (!reading.ok) return { refused: true };
  return { value: question.field === "money" ? toMoney(reading.value) : String(reading.value) };
}
