import { RISK_BANDS, type RiskBand } from "@trainer/engine/icm";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Column, Row, Tappable } from "@/components/kit";
import { usePalette, type Tone } from "@/theme";

export const BAND_TONES: Record<RiskBand, Tone> = { Low: "positive", Medium: "warning", High: "danger" };

interface RiskMeterProps {
  band: RiskBand;
  approximate?: boolean;
  onPress: () => void;
}

/** The band as a word and as one to three bars, so that it never rests on colour. */
export function RiskMeter({ band, approximate, onPress }: RiskMeterProps) {
  const { t } = useTranslation("icm");
  const palette = usePalette();
  const tone = BAND_TONES[band];
  const name = t(`meter.band.${band}`);
  const word = approximate ? `≈ ${name}` : name;
  return (
    <Tappable aria-label={t("meter.spoken", { band: word })} onPress={onPress}>
      <Row>
        <Row gap="none" align="flex-end">
          {RISK_BANDS.map((each, step) => (
            <View
              key={each}
              style={[
                BAR,
                {
                  height: 10 + 7 * step,
                  backgroundColor: palette[step <= RISK_BANDS.indexOf(band) ? tone : "border"]
                }
              ]}
            />
          ))}
        </Row>
        <Column gap="none">
          <AppText variant="tiny" tone="muted">
            {t("meter.name")}
          </AppText>
          <AppText variant="small" bold tone={tone}>
            {word}
          </AppText>
        </Column>
      </Row>
    </Tappable>
  );
}

const BAR = { width: 6, marginLeft: 2, borderRadius: 2 };
