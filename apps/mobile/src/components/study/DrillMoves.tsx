import { bettingAfter, legalMoves, sizePresets, type HandLog, type Move } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { Button, Chip, FieldFrame, Row } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";

interface DrillMovesProps {
  log: HandLog;
  disabled: boolean;
  onChoose: (move: Move) => void;
}

export function DrillMoves({ log, disabled, onChoose }: DrillMovesProps) {
  const { t } = useTranslation("study");
  const format = useFormat();
  const poker = usePokerWords();
  const betting = bettingAfter(log, log.actions.length);
  const { canFold, canCheck, callTo, callAmount, raiseType, maxTo } = legalMoves(betting);
  const sizes = sizePresets(betting);
  const passive = canCheck ? "check" : "call";
  const inBigBlinds = (chips: number) => format.bigBlinds(chips / log.bigBlind, 2);

  return (
    <>
      {sizes.length > 0 && (
        <FieldFrame label={t("drill.raiseSizes")}>
          <Row gap="xs" wrap>
            {sizes.map(({ to }) => (
              <Chip
                key={to}
                label={format.number(to / log.bigBlind)}
                aria-label={poker.actionLabel("raise", inBigBlinds(to))}
                style={{ flexGrow: 1 }}
                disabled={disabled}
                onPress={() => onChoose({ type: "raise", to })}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <Row gap="xs" align="stretch">
        {canFold && (
          <Button
            fill
            kind="secondary"
            label={poker.actionLabel("fold")}
            disabled={disabled}
            onPress={() => onChoose({ type: "fold", to: 0 })}
          />
        )}
        <Button
          fill
          kind="secondary"
          label={poker.actionLabel(passive)}
          detail={canCheck ? undefined : inBigBlinds(callAmount)}
          disabled={disabled}
          onPress={() => onChoose({ type: passive, to: callTo })}
        />
        {raiseType !== null && (
          <Button
            fill
            kind="secondary"
            label={poker.actionLabel("shove")}
            detail={inBigBlinds(maxTo)}
            disabled={disabled}
            onPress={() => onChoose({ type: raiseType, to: maxTo })}
          />
        )}
      </Row>
    </>
  );
}
