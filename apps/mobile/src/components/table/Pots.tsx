import type { Pot } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/i18n";
import { themedStyles } from "@/theme";
import type { Box } from "@/utilities/table/tableGeometry";

import { FeltText } from "./FeltText";
import type { TableAmounts } from "./useTableAmounts";

/** More than this many need the total's line too. */
const POTS_ON_ONE_LINE = 3;

interface PotsProps {
  box: Box;
  scale: number;
  total: number;
  pots: Pot[];
  amounts: TableAmounts;
}

export function Pots({ box, scale, total, pots, amounts }: PotsProps) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const styles = useStyles();
  const parts = pots.map(({ amount }) => amounts.short(amount));
  const [main, ...sides] = parts;
  return (
    <View style={[styles.pots, box]}>
      {total > 0 && pots.length <= POTS_ON_ONE_LINE && (
        <View
          style={[
            styles.total,
            { borderRadius: 10 * scale, paddingHorizontal: 10 * scale, paddingVertical: 2 * scale }
          ]}
        >
          <FeltText bold size={13 * scale}>
            {t("felt.pot", { amount: amounts.exact(total) })}
          </FeltText>
        </View>
      )}
      {sides.length > 0 && (
        <FeltText
          centered
          size={9.5 * scale}
          numberOfLines={3}
          aria-label={t("felt.allPots", { main, sides: format.list(sides) })}
        >
          {sides.length === 1 ? t("felt.twoPots", { main, side: sides[0] }) : parts.join(" + ")}
        </FeltText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pots: { position: "absolute", alignItems: "center", justifyContent: "center", gap: 1 },
  total: { backgroundColor: palette.page }
}));
