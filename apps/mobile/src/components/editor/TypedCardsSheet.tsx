import type { CardText } from "@trainer/engine/cards";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardRow } from "@/components/cards";
import { Button, Sheet, TextField } from "@/components/kit";
import { readRememberedCards } from "@/utilities/editor/typedCards";

interface TypedCardsSheetProps {
  /** The name of the first slot that the cards fill. */
  from: string;
  room: number;
  onCards: (cards: CardText[]) => void;
  onClose: () => void;
}

export function TypedCardsSheet({ from, room, onCards, onClose }: TypedCardsSheetProps) {
  const { t } = useTranslation(["editor", "common"]);
  const [text, setText] = useState("");
  const [wasRefused, setWasRefused] = useState(false);
  const reading = readRememberedCards(text);
  const cards = reading.ok ? reading.cards : [];
  const overflow = cards.length > room ? t("typed.tooMany", { count: room }) : undefined;
  const refusal = reading.ok ? overflow : t(`typed.${reading.code}`, { piece: reading.piece });

  function submit(): void {
    if (refusal !== undefined) return setWasRefused(true);
    if (cards.length > 0) onCards(cards);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t("typed.title")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={submit} />}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        label={t("typed.label")}
        hint={t("typed.hint", { from })}
        error={wasRefused ? refusal : undefined}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setWasRefused(false);
        }}
        onSubmitEditing={submit}
      />
      <CardRow cards={cards.slice(0, room)} cardWidth={36} />
    </Sheet>
  );
}
