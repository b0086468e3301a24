import { useTranslation } from "react-i18next";

import { AppText, Chip, Column, Row, useSurfaces } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { space } from "@/theme";

import { MomentFacts } from "./MomentFacts";
import type { OpenSheet } from "./ReplaySheets";

/** What has just happened, and the numbers that go with it. */
export function MomentPanel({ replay, onOpen }: { replay: Replay; onOpen: (sheet: OpenSheet) => void }) {
  const { t } = useTranslation("replay");
  const surfaces = useSurfaces();
  const { hand, frame, step, narrate } = replay;
  const { event } = frame;
  const verdict =
    event.kind === "action" &&
    hand.allInVerdicts.find(({ actionIndex }) => actionIndex === event.actionIndex);

  return (
    <Column gap="xs" justify="center" style={[surfaces.panel, PANEL]}>
      <Row justify="space-between">
        <AppText
          bold
          role="status"
          aria-live="polite"
          aria-label={"cards" in event ? narrate(step, true) : undefined}
        >
          {step === 0 ? t("start") : narrate(step)}
        </AppText>
        {verdict && (
          <Chip
            icon="target"
            label={t("verdict.open")}
            onPress={() => onOpen({ name: "verdict", verdict })}
          />
        )}
      </Row>
      <Row>
        <MomentFacts replay={replay} onOpen={onOpen} />
      </Row>
    </Column>
  );
}

// As tall as its fullest state, so that the table keeps its size from step to step.
const PANEL = { minHeight: 102, paddingVertical: space.xs, paddingHorizontal: space.md };
