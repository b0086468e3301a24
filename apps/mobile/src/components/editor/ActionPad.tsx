import { useTranslation } from "react-i18next";

import { Button, Column } from "@/components/kit";
import type { ActionEntry } from "@/hooks/editor/useActionEntry";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { mayForgetRunOut, winnerToPick } from "@/utilities/editor/handProgress";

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

/** The keys for whatever the hand needs now: a card, a correction, a move or a winner. */
export function ActionPad({ hand: { play, replay }, entry, words }: ActionPadProps) {
  const { t } = useTranslation("editor");
  const { next, frames, pots, resultChips } = replay;
  const { cardEntry } = entry;
  const mayStop = resultChips !== null && next.kind !== "done" ? t("action.mayStop") : undefined;

  if (cardEntry.target) {
    return (
      <>
        {cardEntry.target.holder === "board" && mayForgetRunOut(play, replay) && (
          <Button kind="quiet" label={t("winner.boardForgotten")} onPress={entry.skipBoard} />
        )}
        <CardPad entry={cardEntry} target={cardEntry.target} note={mayStop} />
      </>
    );
  }
  if (entry.index < play.actions.length)
    return <ChangePad entry={entry} action={play.actions[entry.index]} words={words} />;
  if (next.kind === "action") {
    return (
      <Column gap="xs">
        <PadPrompt title={words.turn(next.legal.seat)} note={mayStop} />
        <SeatKeys play={play} frame={frames[frames.length - 1]} words={words} onActions={entry.enter} />
        <MoveKeys betting={entry.betting} words={words} onAction={(action) => entry.enter([action])} />
      </Column>
    );
  }

  const need = winnerToPick(play, replay);
  if (need === null) return <PadPrompt title={t("action.complete")} note={t("action.changeHint")} />;
  const { potIndex } = need;
  return (
    <WinnerPad
      key={potIndex}
      need={need}
      pot={t("pot.sized", {
        name: words.potName(potIndex, pots.length),
        amount: words.amount(pots[potIndex].amount)
      })}
      words={words}
      onPick={(seats) => entry.pickWinners(potIndex, seats)}
    />
  );
}
