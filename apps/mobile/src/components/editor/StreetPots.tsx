import { STREETS } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { AppText, Column, Row } from "@/components/kit";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { usePokerWords } from "@/i18n";
import { space, usePalette } from "@/theme";

export function StreetPots({ pots, words }: { pots: number[]; words: HandWords }) {
  const { t } = useTranslation("replay");
  const poker = usePokerWords();
  const rule = { borderTopWidth: 1, borderColor: usePalette().border, paddingTop: space.sm };
  return (
    <Column gap="xs" style={rule}>
      <AppText variant="small" tone="muted">
        {t("details.pots")}
      </AppText>
      <Row gap="md" wrap>
        {pots.map((pot, index) => (
          <Column key={index} accessible gap="none" style={{ minWidth: "20%" }}>
            <AppText variant="tiny" tone="muted">
              {poker.street(STREETS[index])}
            </AppText>
            <AppText variant="small" bold tabular>
              {words.bareAmount(pot)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
