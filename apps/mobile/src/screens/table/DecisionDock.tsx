import { legalMoves, sizePresets, type BettingState, type Move } from "@trainer/engine/betting";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Column } from "@/components/kit";
import { SizeChips } from "@/components/table/SizeChips";
import { WagerSlider } from "@/components/table/WagerSlider";
import { useArmed } from "@/hooks/table/useArmed";
import { useFormat, usePokerWords } from "@/i18n";

import { Dock } from "./Dock";

interface DecisionDockProps {
  betting: BettingState;
  /** What the hero is answering. */
  narration: string;
  /** The equity needed, where the hero faces an all-in. */
  price: string | null;
  onAct: (move: Move) => void;
}

/** One decision: give it a new key for the next. Fold, check or call, and bet or raise each keep their place. */
export function DecisionDock({ betting, narration, price, onAct }: DecisionDockProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const { actionLabel } = usePokerWords();
  const { canFold, canCheck, callTo, callAmount, raiseType, minTo, maxTo } = legalMoves(betting);
  const presets = useMemo(() => sizePresets(betting), [betting]);
  const [wager, setWager] = useState(presets.find(({ kind }) => kind !== "min")?.to ?? minTo);
  const [confirming, setConfirming] = useState<Move["type"] | null>(null);
  const [allInTaps, setAllInTaps] = useState(0);
  const isArmed = useArmed(String(allInTaps));

  function choose(size: number) {
    setWager(size);
    setConfirming(null);
  }
  function press(move: Move) {
    if (move.to === maxTo && confirming !== move.type) {
      setConfirming(move.type);
      setAllInTaps(allInTaps + 1);
    } else {
      onAct(move);
    }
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
  if (raiseType === null || minTo === maxTo)
    return (
      <Dock buttons={buttons}>
        <Column aria-live="polite" gap="xs" justify="center" style={{ flexGrow: 1 }}>
          <AppText centered>{narration}</AppText>
          {price && (
            <AppText variant="heading" centered tone="warning">
              {price}
            </AppText>
          )}
        </Column>
      </Dock>
    );
  return (
    <Dock buttons={buttons}>
      <AppText
        variant="small"
        centered
        bold={price !== null}
        tone={price ? "warning" : "text"}
        aria-live="polite"
      >
        {price ?? narration}
      </AppText>
      <SizeChips presets={presets} allInTo={maxTo} wager={wager} onChange={choose} />
      <WagerSlider wager={wager} bounds={{ minTo, maxTo, bigBlind: betting.bigBlind }} onChange={choose} />
    </Dock>
  );
}

const TIGHT = { paddingHorizontal: 2 };
