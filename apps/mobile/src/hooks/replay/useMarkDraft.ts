import {
  COMMON_LEAKS,
  type CommonLeak,
  type DecisionMark,
  type DecisionVerdict
} from "@trainer/shared/schemas";
import { useState } from "react";

import { usePokerWords } from "@/i18n";
import { readLeak } from "@/utilities/replay/marks";

interface MarkFields {
  verdict: DecisionVerdict | null;
  commonLeak: CommonLeak | null;
  typedLeak: string;
}

interface MarkDraft extends MarkFields {
  /** Null until there is a verdict. */
  mark: DecisionMark | null;
  hasUnsavedText: boolean;
  onVerdict: (verdict: DecisionVerdict) => void;
  onCommonLeak: (leak: CommonLeak) => void;
  onTypedLeak: (typed: string) => void;
}

function fieldsOf(saved: DecisionMark | undefined): MarkFields {
  const commonLeak = COMMON_LEAKS.find((leak) => leak === saved?.leak) ?? null;
  return { verdict: saved?.verdict ?? null, commonLeak, typedLeak: commonLeak ? "" : (saved?.leak ?? "") };
}

export function useMarkDraft(actionIndex: number, saved: DecisionMark | undefined): MarkDraft {
  const words = usePokerWords();
  const [fields, setFields] = useState(() => fieldsOf(saved));
  const { verdict, commonLeak, typedLeak } = fields;
  // A leak named before any verdict means a mistake.
  const withLeak = (leak: Partial<MarkFields>) =>
    setFields({ ...fields, verdict: verdict ?? "Mistake", ...leak });

  return {
    ...fields,
    mark: verdict && { actionIndex, verdict, leak: commonLeak ?? readLeak(typedLeak, words.leak) },
    hasUnsavedText: typedLeak !== fieldsOf(saved).typedLeak && typedLeak.trim() !== "",
    onVerdict: (chosen) => setFields({ ...fields, verdict: chosen }),
    onCommonLeak: (leak) => withLeak({ commonLeak: leak === commonLeak ? null : leak }),
    onTypedLeak: (typed) => withLeak({ commonLeak: null, typedLeak: typed })
  };
}
