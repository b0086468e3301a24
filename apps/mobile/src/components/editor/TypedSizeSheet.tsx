import { actionFault, legalMoves, type BettingState, type HandAction } from "@trainer/engine/betting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/amounts/AmountField";
import { Button, OptionCard, Sheet } from "@/components/kit";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { actionOfSize, coveringSize } from "@/utilities/editor/typedSize";

interface TypedSizeSheetProps {
  betting: BettingState;
  /** An all-in by a player whose stack is unknown; otherwise a bet or raise. */
  isAllIn: boolean;
  words: HandWords;
  onAction: (action: HandAction) => void;
  onClose: () => void;
}

export function TypedSizeSheet({ betting, isAllIn, words, onAction, onClose }: TypedSizeSheetProps) {
  const { t } = useTranslation(["editor", "common"]);
  const [amount, setAmount] = useState<number | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const { seat, raiseType, callTo, minTo, maxTo } = legalMoves(betting);
  const action = amount === null || Number.isNaN(amount) ? null : actionOfSize(betting, amount, isAllIn);
  const fault = action && actionFault(betting, action);
  const covering = isAllIn ? coveringSize(betting) : null;

  function refusal(): string {
    if (fault === null) return t("fault.required");
    if (fault === "overStack") return t("size.atMost", { amount: words.amount(maxTo) });
    if (fault === "raiseClosed") return t("size.atMost", { amount: words.amount(callTo) });
    return t("size.atLeast", { amount: words.amount(isAllIn ? betting.wagers[seat] + 1 : minTo) });
  }

  function enter(entered: HandAction): void {
    onAction(entered);
    onClose();
  }
  const submit = () => (action && fault === null ? enter(action) : setWasRefused(true));

  return (
    <Sheet
      visible
      title={words.player(seat)}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={submit} />}
    >
      <AmountField
        {...words.unit}
        autoFocus
        submitBehavior="submit"
        label={t(`size.label.${isAllIn ? "allin" : (raiseType ?? "raise")}`)}
        hint={isAllIn ? t("size.allInHint") : t("size.atLeast", { amount: words.amount(minTo) })}
        error={wasRefused ? refusal() : undefined}
        bigBlind={betting.bigBlind}
        lastRaise={betting.currentBet || undefined}
        value={amount}
        onChange={(typed) => {
          setAmount(typed);
          setWasRefused(false);
        }}
        onSubmitEditing={submit}
      />
      {covering !== null && (
        <OptionCard
          title={t("size.covers")}
          detail={t("size.coversHint", { amount: words.amount(covering) })}
          onPress={() => enter(actionOfSize(betting, covering, false))}
        />
      )}
    </Sheet>
  );
}
