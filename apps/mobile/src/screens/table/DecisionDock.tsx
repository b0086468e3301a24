import { legalMoves, sizePresets, type BettingState, type Move } from "@trainer/engine/betting";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/kit";
import { SizeChips } from "@/components/table/SizeChips";
import { WagerSlider } from "@/components/table/WagerSlider";
import { useArmed } from "@/hooks/table/useArmed";
import { useFormat, usePokerWords } from "@/i18n";

import { Dock } from "./Dock";

interface DecisionDockProps {
  betting: BettingState;
  /** What the hero is answering. */
  headline: ReactNode;
  onAct: (move: Move) => void;
}

/** One decision: give it a new key for the next. Fold, check or call, and bet or raise each keep their place. */
export function DecisionDock({ betting, headline, onAct }: DecisionDockProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const { actionLabel } = usePokerWords();
  const { canFold, canCheck, callTo, callAmount, raiseType, minTo, maxTo } = legalMoves(betting);
  const [wager, setWager] = useState(minTo);
  const [confirming, setConfirming] = useState<Move["type"] | null>(null);
  const [allInTaps, setAllInTaps] = useState(0);
  const isArmed = useArmed(String(allInTaps));

  function choose(size: number) {
    setWager(size);
    setConfirming(null);
  }
  function press(move: Move) {
    if (move.to !== maxTo || confirming === move.type) return onAct(move);
    setConfirming(move.type);
    setAllInTaps(allInTaps + 1);
  }
  function moveButton(move: Move, label: string, amount?: number) {
    const isConfirming = confirming === move.type;
    const isRaise = move.type === raiseType;
    return (
      <Button
        fill
        kind={isConfirming ? "danger" : isRaise ? "primary" : "secondary"}
        label={isConfirming ? t("act.confirm") : label}
        detail={amount === undefined ? undefined : isConfirming ? actionLabel("allin") : format.chips(amount)}
        disabled={!isArmed || (move.type === "fold" && !canFold)}
        onPress={() => press(move)}
        style={TIGHT}
      />
    );
  }

  const raiseLabel =
    wager === maxTo ? actionLabel("allin") : raiseType === "bet" ? actionLabel("bet") : t("act.raiseTo");
  const buttons = (
    <>
      {moveButton({ type: "fold", to: 0 }, actionLabel("fold"))}
      {canCheck
        ? moveButton({ type: "check", to: 0 }, actionLabel("check"))
        : moveButton({ type: "call", to: callTo }, actionLabel("call"), callAmount)}
      {raiseType ? (
        moveButton({ type: raiseType, to: wager }, raiseLabel, wager)
      ) : (
        <Button fill disabled kind="secondary" label={actionLabel("raise")} style={TIGHT} />
      )}
    </>
  );
  return (
    <Dock buttons={buttons}>
      {headline}
      {raiseType && minTo < maxTo && (
        <>
          <SizeChips presets={sizePresets(betting)} allInTo={maxTo} wager={wager} onChange={choose} />
          <WagerSlider
            wager={wager}
            bounds={{ minTo, maxTo, bigBlind: betting.bigBlind }}
            onChange={choose}
          />
        </>
      )}
    </Dock>
  );
}

const TIGHT = { paddingHorizontal: 2 };
