import { useTranslation } from "react-i18next";

import { AppText, Column, Row } from "@/components/kit";
import type { CardEntry } from "@/hooks/editor/useCardEntry";
import type { HandWords } from "@/hooks/editor/useHandWords";
import type { Play } from "@/utilities/editor/handDraft";
import { positionIn } from "@/utilities/editor/tableOfFields";

import { CardSlots } from "./CardSlots";

interface ShownCardsProps {
  seats: number[];
  play: Play;
  entry: CardEntry;
  duplicate: string | null;
  words: HandWords;
}

export function ShownCards({ seats, play, words, ...slots }: ShownCardsProps) {
  const { t } = useTranslation("editor");
  return (
    <Column gap="xs">
      <AppText variant="small" bold role="heading">
        {t("cards.shown")}
      </AppText>
      <Row gap="md" wrap>
        {seats.map((seat) => (
          <Row key={seat} gap="xs">
            <AppText variant="small" bold>
              {words.position(seat)}
            </AppText>
            <CardSlots holder={positionIn(play, seat)} {...slots} />
          </Row>
        ))}
      </Row>
    </Column>
  );
}
