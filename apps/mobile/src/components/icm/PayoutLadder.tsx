import { useTranslation } from "react-i18next";

import { AppText, Column, Row } from "@/components/kit";
import { useFormat } from "@/i18n";
import { corner, space, themedStyles } from "@/theme";
import { payoutRungs } from "@/utilities/icm/payoutRungs";

interface PayoutLadderProps {
  payouts: readonly number[];
  playersLeft: number;
  heroRank: number;
}

export function PayoutLadder({ payouts, playersLeft, heroRank }: PayoutLadderProps) {
  const { t } = useTranslation("icm");
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column gap="none">
      <AppText variant="heading" role="heading" style={styles.title}>
        {t("ladder.title")}
      </AppText>
      {payoutRungs(payouts, playersLeft).map(({ from, to, payout }) => {
        const isHeros = from <= heroRank && heroRank <= to;
        return (
          <Row key={from} accessible justify="space-between" style={[styles.rung, isHeros && styles.heros]}>
            <Row wrap fill>
              <AppText variant="small" tabular>
                {from === to
                  ? format.place(from)
                  : t("ladder.places", { from: format.place(from), to: format.place(to) })}
              </AppText>
              {isHeros && (
                <AppText variant="small" bold tone="accentText">
                  {t("ladder.you", { place: format.place(heroRank) })}
                </AppText>
              )}
            </Row>
            <AppText variant="small" bold tabular>
              {format.number(payout, 2)}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  title: { marginBottom: space.xs },
  rung: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: corner.sm },
  heros: { backgroundColor: palette.accentWash, borderWidth: 1, borderColor: palette.accentText }
}));
