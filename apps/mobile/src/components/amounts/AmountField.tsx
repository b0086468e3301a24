import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { TextField, type TextFieldProps } from "@/components/kit";
import { useAmountDraft } from "@/hooks/amounts/useAmountDraft";
import { readAmount, useFormat, useLanguage, type AmountReading } from "@/i18n";

/** Cents are a cash hand's amounts: typed as money and kept as whole hundredths. */
export type AmountUnit = { kind: "chips" | "bb" } | { kind: "cents"; currency: string };

export type AmountInputProps = Omit<TextFieldProps, "value" | "onChange" | "onChangeText">;

type AmountFieldProps = AmountInputProps &
  AmountUnit & {
    /** Null while the field is empty, and NaN while its text cannot be read, which fails any schema. */
    value: number | null;
    onChange: (value: number | null) => void;
    /** In the value's unit. With it, "2.5bb" is understood and the echo shows big blinds too. */
    bigBlind?: number;
    /** What "3x" multiplies, in the value's unit; the big blind without it. */
    lastRaise?: number;
  };

// The number pads have no k, b or 万. Only iOS has a keyboard that opens on digits and reaches letters.
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

/** Takes an amount as players type it, and says under it what it understood or why it could not. */
export function AmountField(props: AmountFieldProps & { currency?: string }) {
  const { kind, currency = "", value, onChange, bigBlind, lastRaise, hint, error, onBlur, ...input } = props;
  const { t } = useTranslation("amounts");
  const { locale } = useLanguage();
  const format = useFormat();
  const scale = kind === "cents" ? 100 : 1;

  function read(text: string): AmountReading {
    const reading = readAmount(text, {
      kind: kind === "cents" ? "money" : kind,
      locale,
      bigBlind: bigBlind && bigBlind / scale,
      lastRaise: lastRaise && lastRaise / scale
    });
    return reading.ok && kind === "cents" ? { ok: true, value: Math.round(reading.value * scale) } : reading;
  }

  function echo(amount: number): string {
    if (kind === "bb") return format.bigBlinds(amount, 3);
    const exact = kind === "cents" ? format.cents(amount, currency) : t("chips", { count: amount });
    return bigBlind
      ? t("withBigBlinds", { amount: exact, bigBlinds: format.bigBlinds(amount / bigBlind) })
      : exact;
  }

  const { draft, typing, type, leave } = useAmountDraft(value, onChange, read);
  const held = draft ? draft.value : value;
  const amount = held === null || Number.isNaN(held) ? null : held;
  const written =
    amount === null ? "" : kind === "cents" ? format.bareMoney(amount / scale) : format.number(amount, 3);
  // Half-typed text is often unreadable, so its reason stays a quiet hint until the field is left.
  const reason = draft?.refusal ? t(`refusal.${draft.refusal}`) : undefined;

  return (
    <TextField
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoComplete="off"
      selectTextOnFocus
      {...input}
      value={draft?.text ?? written}
      onChangeText={type}
      onBlur={(event) => {
        leave();
        onBlur?.(event);
      }}
      hint={reason ?? (amount === null ? hint : echo(amount))}
      error={reason && typing ? undefined : (reason ?? error)}
    />
  );
}
