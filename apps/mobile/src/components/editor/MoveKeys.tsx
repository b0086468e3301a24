import {
  legalMoves,
  sizePresets,
  toHandAction,
  type BettingState,
  type HandAction,
  type Move,
  type SizePreset
} from "@trainer/engine/betting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Icon, Row } from "@/components/kit";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";

import { PadKey } from "./PadKey";
import { TypedSizeSheet } from "./TypedSizeSheet";

interface MoveKeysProps {
  betting: BettingState;
  words: HandWords;
  onAction: (action: HandAction) => void;
}

/** The legal moves of the player to act, each one tap away. */
export function MoveKeys({ betting, words, onAction }: MoveKeysProps) {
  const { t } = useTranslation("editor");
  const poker = usePokerWords();
  const format = useFormat();
  const [typing, setTyping] = useState<"size" | "allIn" | null>(null);
  const { canFold, canCheck, callTo, raiseType, minTo, maxTo } = legalMoves(betting);
  const isStackKnown = maxTo !== Infinity;
  const play = (type: Move["type"], to = 0) => onAction(toHandAction(betting, { type, to }));

  function presetName({ kind, factor }: SizePreset): string {
    if (kind === "min") return t("size.min");
    if (kind !== "pot") return t("size.times", { factor: format.number(factor) });
    return factor === 1 ? t("size.pot") : format.percent(factor);
  }

  return (
    <>
      {raiseType !== null && minTo < maxTo && (
        <Row gap="xs" align="stretch" wrap>
          {sizePresets(betting).map((preset) => (
            <PadKey
              key={preset.to}
              aria-label={poker.actionLabel(raiseType, words.amount(preset.to))}
              label={presetName(preset)}
              detail={words.bareAmount(preset.to)}
              style={SIZE_KEY}
              onPress={() => play(raiseType, preset.to)}
            />
          ))}
          <PadKey
            aria-label={t("size.other")}
            detail={poker.actionLabel(raiseType)}
            style={SIZE_KEY}
            onPress={() => setTyping("size")}
          >
            <Icon name="keyboard" size={18} />
          </PadKey>
        </Row>
      )}
      <Row gap="xs" align="stretch" wrap>
        {canFold && (
          <Button
            style={MOVE_KEY}
            kind="secondary"
            label={poker.actionLabel("fold")}
            onPress={() => play("fold")}
          />
        )}
        <Button
          style={MOVE_KEY}
          kind="secondary"
          label={poker.actionLabel(canCheck ? "check" : "call")}
          detail={canCheck ? undefined : words.amount(callTo)}
          onPress={() => play(canCheck ? "check" : "call", callTo)}
        />
        {(raiseType !== null || !isStackKnown) && (
          <Button
            style={MOVE_KEY}
            kind="secondary"
            label={poker.actionLabel("allin")}
            detail={isStackKnown ? words.amount(maxTo) : undefined}
            onPress={() => (raiseType && isStackKnown ? play(raiseType, maxTo) : setTyping("allIn"))}
          />
        )}
      </Row>
      {typing !== null && (
        <TypedSizeSheet
          betting={betting}
          isAllIn={typing === "allIn"}
          words={words}
          onAction={onAction}
          onClose={() => setTyping(null)}
        />
      )}
    </>
  );
}

const SIZE_KEY = { flexGrow: 1 };
// Sized by its text and not in equal shares, so that a stack of millions stays on one line.
const MOVE_KEY = { flexGrow: 1, minWidth: "26%", paddingHorizontal: space.xs } as const;
