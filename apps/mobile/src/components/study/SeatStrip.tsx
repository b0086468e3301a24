import { bettingAfter, positionsFor, type HandLog } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { AppText, Column, Row, useSurfaces } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";
import { space } from "@/theme";

/** A drill's seats in the order in which they act, each with the stack that it started with. */
export function SeatStrip({ log }: { log: HandLog }) {
  const { t } = useTranslation("study");
  const format = useFormat();
  const poker = usePokerWords();
  const surfaces = useSurfaces();
  const { folded } = bettingAfter(log, log.actions.length);

  return (
    <Row role="group" aria-label={t("drill.stacks")} gap="xs" justify="center" wrap>
      {positionsFor(log.stacks.length).map((position, seat) => {
        const stack = format.bigBlinds((log.stacks[seat].chips ?? 0) / log.bigBlind);
        const spoken = t("spot.stackOf", { position: poker.positionName(position), stack });
        const tone = folded[seat] ? "muted" : "text";
        return (
          <Column
            key={position}
            accessible
            aria-label={folded[seat] ? t("drill.folded", { seat: spoken }) : spoken}
            gap="none"
            style={[surfaces.control, SEAT, folded[seat] && FOLDED, seat === log.heroSeat && surfaces.chosen]}
          >
            <AppText variant="tiny" bold centered tone={tone}>
              {poker.position(position)}
            </AppText>
            <AppText variant="tiny" centered tabular tone={tone}>
              {stack}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const SEAT = { minWidth: 60, minHeight: 0, paddingHorizontal: space.xs, paddingVertical: space.xs };
const FOLDED = { borderStyle: "dashed", backgroundColor: "transparent" } as const;
