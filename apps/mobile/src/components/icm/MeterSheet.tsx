import type { HandLog } from "@trainer/engine/betting";
import { fieldOf, HIGH_RISK_ABOVE, MEDIUM_RISK_FROM, type HandMeterReading } from "@trainer/engine/icm";
import type { AllInPrice } from "@trainer/engine/solver";
import { useTranslation } from "react-i18next";

import { AppText, Notice, Panel, Sheet, StatLine } from "@/components/kit";
import { closeChineseGaps, useFormat } from "@/i18n";
import { meterReason, playersIn } from "@/utilities/icm/meterReason";

import { PricePanel } from "./CallPrice";
import { EquityBars } from "./EquityBars";
import { PayoutLadder } from "./PayoutLadder";
import { BAND_TONES } from "./RiskMeter";

interface MeterSheetProps {
  onClose: () => void;
  log: HandLog;
  reading: HandMeterReading;
  seatName: (seat: number) => string;
  /** Where the hero faces an all-in. */
  price?: AllInPrice | null;
}

export function MeterSheet({ onClose, log, reading, seatName, price }: MeterSheetProps) {
  const { t } = useTranslation("icm");
  const format = useFormat();
  const field = fieldOf(log);
  if (!field) return null;

  const name = seatName(reading.opponentSeat);
  const factor = format.number(reading.bubbleFactor, 2);
  const reason = t(`reason.${meterReason(reading, field, log.heroSeat)}`, { name, factor });
  const against = t("meter.against", { name, stake: format.chips(Math.round(reading.stake)) });
  return (
    <Sheet visible title={t("meter.spoken", { band: t(`meter.band.${reading.band}`) })} onClose={onClose}>
      <AppText>{closeChineseGaps(reason)}</AppText>
      {reading.approximate && <Notice message={t("meter.approximate")} />}
      {price && <PricePanel price={price} />}
      <Panel>
        <AppText bold>{closeChineseGaps(against)}</AppText>
        <EquityBars reading={reading} />
        <AppText variant="small" tone="muted">
          {t("meter.units")}
        </AppText>
      </Panel>
      <StatLine label={t("meter.bubbleFactor")} value={factor} />
      <StatLine
        label={t("meter.risk")}
        value={format.number(reading.risk, 3)}
        tone={BAND_TONES[reading.band]}
      />
      <AppText variant="small" tone="muted">
        {t("meter.formula", {
          medium: format.number(MEDIUM_RISK_FROM, 2),
          high: format.number(HIGH_RISK_ABOVE, 2)
        })}
      </AppText>
      <PayoutLadder payouts={field.payouts} playersLeft={playersIn(field)} heroRank={reading.heroRank} />
    </Sheet>
  );
}
