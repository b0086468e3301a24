import type { RiskReading } from "@trainer/engine/icm";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Column, Row } from "@/components/kit";
import { useFormat } from "@/i18n";
import { corner, usePalette } from "@/theme";

const OUTCOMES = [
  { outcome: "ifWin", tone: "positive" },
  { outcome: "now", tone: "muted" },
  { outcome: "ifLose", tone: "danger" }
] as const;

/** Prize equity now and after the all-in, on one scale, so that the loss is seen to outweigh the gain. */
export function EquityBars({ reading }: { reading: RiskReading }) {
  const { t } = useTranslation("icm");
  const format = useFormat();
  const palette = usePalette();
  return OUTCOMES.map(({ outcome, tone }) => {
    const equity = reading[outcome];
    return (
      <Column key={outcome} accessible gap="xs">
        <Row>
          <AppText variant="small" tone="muted" style={{ flex: 1 }}>
            {t(`meter.${outcome}`)}
          </AppText>
          {outcome !== "now" && (
            <AppText variant="small" tabular tone={tone}>
              {format.signedNumber(equity - reading.now, 1)}
            </AppText>
          )}
          <AppText bold tabular>
            {format.number(equity, 1)}
          </AppText>
        </Row>
        <View
          style={[
            BAR,
            { width: `${(100 * equity) / (reading.ifWin || 1)}%`, backgroundColor: palette[tone] }
          ]}
        />
      </Column>
    );
  });
}

const BAR = { height: 6, minWidth: 2, borderRadius: corner.round };
