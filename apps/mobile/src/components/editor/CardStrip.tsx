import { useTranslation } from "react-i18next";

import { AppText, Column, Row } from "@/components/kit";
import type { CardEntry } from "@/hooks/editor/useCardEntry";

import { CardSlots } from "./CardSlots";

interface CardStripProps {
  entry: CardEntry;
  duplicate: string | null;
  captioned?: boolean;
}

/** The hero's cards and the board. Tapping one aims the keypad at it. */
export function CardStrip({ captioned, ...slots }: CardStripProps) {
  const { t } = useTranslation("editor");
  return (
    <Row justify="space-between" align="flex-end">
      {(["hero", "board"] as const).map((holder) => (
        <Column key={holder} gap="xs" style={{ width: holder === "hero" ? HERO_WIDTH : BOARD_WIDTH }}>
          {captioned && (
            <AppText variant="small" tone="muted">
              {t(`cards.${holder}`)}
            </AppText>
          )}
          <CardSlots holder={holder} {...slots} />
        </Column>
      ))}
    </Row>
  );
}

const HERO_WIDTH = 100;
const BOARD_WIDTH = 220;
