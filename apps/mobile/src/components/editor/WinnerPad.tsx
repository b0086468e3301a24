import { isSameGroup } from "@trainer/engine/betting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, Column, Row } from "@/components/kit";
import type { HandWords } from "@/hooks/editor/useHandWords";
import type { WinnerNeed } from "@/utilities/editor/handProgress";

import { PadPrompt } from "./PadPrompt";

interface WinnerPadProps {
  need: WinnerNeed;
  /** The pot's name and size. */
  pot: string;
  words: HandWords;
  onPick: (seats: number[]) => void;
}

/** Offers only the winners and ties that the known cards allow. */
export function WinnerPad({ need: { candidates, outcomes }, pot, words, onPick }: WinnerPadProps) {
  const { t } = useTranslation(["editor", "common"]);
  const [sharers, setSharers] = useState<number[] | null>(null);
  const ties = outcomes.filter((seats) => seats.length > 1);

  if (sharers !== null) {
    const tie = ties.find((seats) => isSameGroup(seats, sharers));
    const toggle = (seat: number) =>
      setSharers(sharers.includes(seat) ? sharers.filter((other) => other !== seat) : [...sharers, seat]);
    return (
      <Column gap="xs">
        <PadPrompt
          title={t("winner.whoSplit")}
          note={sharers.length > 1 && !tie ? t("fault.badWinner") : pot}
        />
        <Row gap="xs" wrap>
          {candidates.map((seat) => (
            <Chip
              key={seat}
              label={words.player(seat)}
              selected={sharers.includes(seat)}
              style={SHARE}
              onPress={() => toggle(seat)}
            />
          ))}
        </Row>
        <Row gap="xs">
          <Button fill kind="secondary" label={t("common:cancel")} onPress={() => setSharers(null)} />
          <Button
            fill
            kind="secondary"
            label={t("winner.split")}
            disabled={!tie}
            onPress={() => tie && onPick(tie)}
          />
        </Row>
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <PadPrompt title={t("winner.whoWon")} note={pot} />
      <Row gap="xs" align="stretch" wrap>
        {outcomes
          .filter((seats) => seats.length === 1)
          .map(([seat]) => (
            <Button
              key={seat}
              kind="secondary"
              label={words.player(seat)}
              style={SHARE}
              onPress={() => onPick([seat])}
            />
          ))}
        {ties.length > 0 && (
          <Button
            kind="secondary"
            label={t("winner.split")}
            style={SHARE}
            onPress={() => (ties.length === 1 ? onPick(ties[0]) : setSharers([]))}
          />
        )}
      </Row>
    </Column>
  );
}

const SHARE = { flexGrow: 1 };
