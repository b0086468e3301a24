import { useTranslation } from "react-i18next";

import { GlossarySheet } from "@/components/glossary/GlossarySheet";
import { MeterSheet, VerdictSheet } from "@/components/icm";
import { UpgradeSheet } from "@/components/plans";
import { SaveProblemSheet } from "@/components/records";
import type { Seating } from "@/hooks/table/useSeating";
import type { TablePlay } from "@/hooks/table/useTablePlay";
import type { GlossaryTerm } from "@/i18n";

import { SeatSheet } from "./SeatSheet";
import { TableMenuSheet } from "./TableMenuSheet";

export type TableSheet =
  | { kind: "meter" | "menu" | "verdict" }
  | { kind: "glossary"; term: GlossaryTerm }
  | { kind: "seat"; seat: number };

interface TableSheetsProps {
  open: TableSheet | null;
  play: TablePlay;
  seating: Seating;
  onClose: () => void;
}

export function TableSheets({ open, play, seating, onClose }: TableSheetsProps) {
  const { t } = useTranslation("table");
  const { log, frames } = play.playback;
  const { reading, price } = play.risk;

  switch (open?.kind) {
    case "glossary":
      return <GlossarySheet term={open.term} onClose={onClose} />;
    case "menu":
      return <TableMenuSheet play={play} onClose={onClose} />;
    case "meter":
      return reading && <MeterSheet {...{ log, reading, price, onClose }} seatName={seating.seatName} />;
    case "verdict":
      return <VerdictSheet log={log} verdicts={play.review?.verdicts ?? []} onClose={onClose} />;
    case "seat":
      return (
        <SeatSheet
          name={open.seat === log.heroSeat ? t("felt.you") : seating.seatName(open.seat)}
          position={frames[0].seats[open.seat].position}
          stats={seating.seats[open.seat].stats}
          onClose={onClose}
        />
      );
    default:
      return (
        <>
          <UpgradeSheet
            reason={play.dealer.isPrompting ? "dailyHands" : null}
            onClose={play.dealer.closePrompt}
          />
          <SaveProblemSheet stalled={play.keeper.stalled ?? play.ending.stalled} />
        </>
      );
  }
}
