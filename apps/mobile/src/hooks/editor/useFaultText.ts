import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@trainer/shared/schemas";

import { usePokerWords } from "@/i18n";
import type { DraftFault } from "@/utilities/editor/checkDraft";
import type { FieldFaultCode } from "@/utilities/editor/fieldFaults";
import type { Play } from "@/utilities/editor/handDraft";
import { positionIn } from "@/utilities/editor/tableOfFields";

export function useFieldFaultText(): (error: FieldError | undefined) => string | undefined {
  const { t } = useTranslation("editor");
  return (error) => error && t(`fault.${error.type as FieldFaultCode}`, LIMITS);
}

export function useDraftFaultText(): (fault: DraftFault, play: Play | undefined) => string {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  return (fault, play) =>
    t(`fault.${fault.code}`, {
      ...LIMITS,
      card: "card" in fault ? words.cardName(fault.card) : "",
      position: play && "seat" in fault ? words.position(positionIn(play, fault.seat)) : ""
    });
}
