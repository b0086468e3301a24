import type { Standing } from "@trainer/engine/tournament";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Row, Tappable } from "@/components/kit";
import { useFormat, type GlossaryTerm } from "@/i18n";
import { corner, space, themedStyles } from "@/theme";

/** Three figures share one line, so they grow less than other text. */
const LARGEST_TEXT = 1.15;

interface StandingStripProps {
  standing: Standing;
  onExplain: (term: GlossaryTerm) => void;
}

export const StandingStrip = memo(function StandingStrip({ standing, onExplain }: StandingStripProps) {
  const { t } = useTranslation(["table", "common"]);
  const format = useFormat();
  const styles = useStyles();
  const { smallBlind, bigBlind, handsToNextLevel, heroRank, playersLeft, paidPlaces, nextPayJump } = standing;

  const fact = (term: GlossaryTerm, figure: string, caption: string, name?: string) => (
    <Tappable
      aria-label={t("common:labelledValue", {
        label: name ?? caption,
        value: name ? format.list([figure, caption]) : figure
      })}
      onPress={() => onExplain(term)}
      style={styles.fact}
    >
      <AppText variant="small" bold centered maxFontSizeMultiplier={LARGEST_TEXT}>
        {figure}
      </AppText>
      <AppText variant="tiny" tone="muted" centered maxFontSizeMultiplier={LARGEST_TEXT}>
        {caption}
      </AppText>
    </Tappable>
  );

  return (
    <Row gap="none" align="stretch" style={styles.strip}>
      {fact(
        "level",
        [smallBlind, bigBlind].map(format.compactChips).join(" / "),
        handsToNextLevel === null ? t("hud.lastLevel") : t("hud.blindsUp", { count: handsToNextLevel }),
        t("hud.blinds")
      )}
      {fact(
        "paidPlaces",
        t("hud.rank", { rank: format.place(heroRank), players: playersLeft }),
        t("hud.paid", { paid: paidPlaces }),
        t("hud.field")
      )}
      {nextPayJump &&
        fact(
          "payJump",
          t("hud.jump", {
            increase: format.signedNumber(nextPayJump.increase),
            place: format.place(nextPayJump.place)
          }),
          t("hud.payJump")
        )}
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  strip: {
    marginHorizontal: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border
  },
  fact: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs }
}));
