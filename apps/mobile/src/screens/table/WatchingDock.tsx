import { useTranslation } from "react-i18next";

import { AppText, Button, Chip, Column, Row } from "@/components/kit";
import { useArmed } from "@/hooks/table/useArmed";
import { usePokerWords } from "@/i18n";

import { Dock } from "./Dock";

const MOVES = ["fold", "call", "raise"] as const;

interface WatchingDockProps {
  narration: string;
  isFast: boolean;
  onToggleFast: () => void;
  /** Given once the hero has nothing left to decide. */
  onSkip?: () => void;
}

/** While others act. Its controls stay off the bottom row, where a late tap on a move would land. */
export function WatchingDock({ narration, isFast, onToggleFast, onSkip }: WatchingDockProps) {
  const { t } = useTranslation("table");
  const { actionLabel } = usePokerWords();
  const isArmed = useArmed();
  return (
    <Dock
      buttons={MOVES.map((move) => (
        <Button key={move} fill disabled kind="secondary" label={actionLabel(move)} />
      ))}
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <AppText centered aria-live="polite">
          {narration}
        </AppText>
      </Column>
      <Row justify="space-between" align="stretch">
        <Chip
          icon="fast"
          label={t("pace.fast")}
          selected={isFast}
          disabled={!isArmed}
          onPress={onToggleFast}
          style={SHRINK}
        />
        {onSkip && (
          <Chip
            icon="skipForward"
            label={t("pace.skip")}
            disabled={!isArmed}
            onPress={onSkip}
            style={SHRINK}
          />
        )}
      </Row>
    </Dock>
  );
}

const SHRINK = { flexShrink: 1 };
