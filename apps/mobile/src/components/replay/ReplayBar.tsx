import { memo } from "react";
import { useTranslation } from "react-i18next";

import { RiskMeter, StageBadge } from "@/components/icm";
import { AppText, Chip, IconButton, Row, useSurfaces } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { useFormat } from "@/i18n";
import { space } from "@/theme";

import type { OpenSheet } from "./ReplaySheets";

interface StandingProps extends Pick<Replay, "hand" | "meter"> {
  onOpen: (sheet: OpenSheet) => void;
}

/** The stage and the meter as they stood. */
const Standing = memo(function Standing({ hand, meter, onOpen }: StandingProps) {
  const format = useFormat();
  const stage = hand.tournament?.stage;
  if (!stage && !meter) {
    return (
      <AppText variant="small" tone="muted">
        {format.date(hand.playedAt)}
      </AppText>
    );
  }
  return (
    <>
      {stage && <StageBadge stage={stage} onPress={() => onOpen({ name: "glossary", term: stage })} />}
      {meter && (
        <RiskMeter
          band={meter.band}
          approximate={meter.approximate}
          onPress={() => onOpen({ name: "meter" })}
        />
      )}
    </>
  );
});

type SwitchesProps = Pick<Replay, "revealAll" | "onRevealAll" | "unit" | "onUnit"> & { canReveal: boolean };

const Switches = memo(function Switches({ canReveal, revealAll, onRevealAll, unit, onUnit }: SwitchesProps) {
  const { t } = useTranslation("replay");
  const surfaces = useSurfaces();
  return (
    <>
      {canReveal && (
        <IconButton
          bordered
          role="checkbox"
          aria-checked={revealAll}
          icon="eye"
          tone={revealAll ? "accentText" : "text"}
          label={t("reveal")}
          style={revealAll && surfaces.chosen}
          onPress={() => onRevealAll(!revealAll)}
        />
      )}
      <Chip
        label={t("bigBlinds.short")}
        aria-label={t("bigBlinds.spoken")}
        selected={unit === "bb"}
        onPress={() => onUnit(unit === "bb" ? "chips" : "bb")}
      />
    </>
  );
});

export function ReplayBar({ replay, onOpen }: { replay: Replay; onOpen: (sheet: OpenSheet) => void }) {
  const { hand, meter, revealAll, onRevealAll, unit, onUnit } = replay;
  return (
    <Row gap="xs" style={BAR}>
      <Row fill>
        <Standing {...{ hand, meter, onOpen }} />
      </Row>
      <Switches canReveal={hand.opponentCards.length > 0} {...{ revealAll, onRevealAll, unit, onUnit }} />
    </Row>
  );
}

const BAR = { paddingHorizontal: space.md };
