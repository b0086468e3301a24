import { useTranslation } from "react-i18next";

import { Column } from "@/components/kit";
import type { ActionEntry } from "@/hooks/editor/useActionEntry";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import type { HandWords } from "@/hooks/editor/useHandWords";

import { CardPad } from "./CardPad";
import { ChangePad } from "./ChangePad";
import { MoveKeys } from "./MoveKeys";
import { PadPrompt } from "./PadPrompt";
import { SeatKeys } from "./SeatKeys";
import { WinnerPad } from "./WinnerPad";

interface ActionPadProps {
  hand: LiveHand;
  entry: ActionEntry;
  words: HandWords;
}

/** The keys for whatever the hand needs now: a card, a move, a correction or a winner. */
export function ActionPad({ hand: { play, replay }, entry, words }: ActionPadProps) {
  const { t } = useTranslation("editor");
  const { next, frames, pots, resultChips } = replay;
  const { cardEntry } = entry;
  const mayStop = resultChips !== null && next.kind !== "done" ? t("action.mayStop") : undefined;

  if (cardEntry.target) return <CardPad entry={cardEntry} target={cardEntry.target} note={mayStop} />;
  if (entry.index < play.actions.length)
    return <ChangePad entry={entry} action={play.actions[entry.index]} words={words} />;

  if (next.kind === "winner") {
    const { potIndex } = next;
    const name = words.potName(potIndex, pots.length);
    return (
      <WinnerPad
        key={potIndex}
        need={next}
        pot={t("pot.sized", { name, amount: words.amount(pots[potIndex].amount) })}
        words={words}
        onPick={(seats) => entry.pickWinners(potIndex, seats)}
      />
    );
  }
  if (next.kind !== "action") return null;

  return (
    <Column gap="xs">
      <PadPrompt
        title={words.turn(next.legal.seat)}
        note={mayStop ?? (play.actions.length === 0 ? t("action.skipHint") : undefined)}
      />
      <SeatKeys play={play} frame={frames[frames.length - 1]} words={words} onActions={entry.enter} />
      <MoveKeys betting={entry.betting} words={words} onAction={(action) => entry.enter([action])} />
    </Column>
  );
}
