import { useState } from "react";

import type { AmountReading, AmountRefusal } from "@/i18n";

interface Draft {
  text: string;
  value: number | null;
  refusal: AmountRefusal | null;
}

interface AmountDraft {
  /** What was typed, until the field is left with a readable amount or its value is set from outside. */
  draft: Draft | null;
  typing: boolean;
  type: (text: string) => void;
  leave: () => void;
}

/** Typed text is never rewritten under the cursor, which would end an input method's composition. */
export function useAmountDraft(
  value: number | null,
  onChange: (value: number | null) => void,
  read: (text: string) => AmountReading
): AmountDraft {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [typing, setTyping] = useState(false);
  const [seenValue, setSeenValue] = useState(value);

  if (!Object.is(value, seenValue)) {
    setSeenValue(value);
    // A form may keep 0 or null for text that is empty or half typed.
    const standsForDraft = Object.is(value, draft?.value) || (typing && !value && !draft?.value);
    if (!standsForDraft) setDraft(null);
  }

  function type(text: string): void {
    const reading = read(text);
    const refusal = reading.ok || reading.code === "empty" ? null : reading.code;
    const typed = reading.ok ? reading.value : refusal && NaN;
    setDraft({ text, value: typed, refusal });
    setTyping(true);
    onChange(typed);
  }

  function leave(): void {
    setTyping(false);
    if (!draft?.refusal) setDraft(null);
  }

  return { draft, typing, type, leave };
}
