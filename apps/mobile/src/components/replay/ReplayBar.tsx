import { handMeter } from "@trainer/engine/icm";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { GlossarySheet } from "@/components/glossary/GlossarySheet";
import { MeterSheet, RiskMeter, StageBadge } from "@/components/icm";
import { AppText, Chip, IconButton, Row, useSurfaces } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { useFormat, type GlossaryTerm } from "@/i18n";
import { space } from "@/theme";

type StandingProps = Pick<Replay, "hand" | "price" | "seatName" | "moveTo"> & { actionCount: number };

/** The stage and the meter as they stood. Opening an explanation stops the autoplay. */
const Standing = memo(function Standing({ hand, actionCount, price, seatName, moveTo }: StandingProps) {
  const format = useFormat();
  const [term, setTerm] = useState<GlossaryTerm | null>(null);
  const [isExplaining, setIsExplaining] = useState(false);
  const reading = useMemo(() => handMeter(hand, actionCount), [hand, actionCount]);
  const stage = hand.tournament?.stage;

  function pauseTo(open: () => void) {
    moveTo((step) => step);
    open();
  }
  if (!stage && !reading) {
    return (
      <AppText variant="small" tone="muted">
        {format.date(hand.playedAt)}
      </AppText>
    );
  }
  return (
    <>
      {stage && <StageBadge stage={stage} onPress={() => pauseTo(() => setTerm(stage))} />}
      <GlossarySheet term={term} onClose={() => setTerm(null)} />
      {reading && (
        <>
          <RiskMeter
            band={reading.band}
            approximate={reading.approximate}
            onPress={() => pauseTo(() => setIsExplaining(true))}
          />
          <MeterSheet
            visible={isExplaining}
            onClose={() => setIsExplaining(false)}
            log={hand}
            reading={reading}
            seatName={seatName}
            price={price}
          />
        </>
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

export function ReplayBar({ replay }: { replay: Replay }) {
  const { hand, price, seatName, moveTo, revealAll, onRevealAll, unit, onUnit } = replay;
  // The meter of a large field takes a frame or so, which a step does not wait for.
  const actionCount = useDeferredValue(replay.frame.actionCount);
  return (
    <Row gap="xs" style={BAR}>
      <Row fill>
        <Standing {...{ hand, actionCount, price, seatName, moveTo }} />
      </Row>
      <Switches canReveal={hand.opponentCards.length > 0} {...{ revealAll, onRevealAll, unit, onUnit }} />
    </Row>
  );
}

const BAR = { paddingHorizontal: space.md };
