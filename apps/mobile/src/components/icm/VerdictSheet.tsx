import { positionOfSeat, type HandLog } from "@trainer/engine/betting";
import type { AllInVerdict } from "@trainer/engine/solver";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/kit";
import { usePokerWords } from "@/i18n";

import { VerdictCard } from "./VerdictCard";

interface VerdictSheetProps {
  log: HandLog;
  verdicts: AllInVerdict[];
  onClose: () => void;
}

export function VerdictSheet({ log, verdicts, onClose }: VerdictSheetProps) {
  const { t } = useTranslation("table");
  const { position } = usePokerWords();
  const seatName = (seat: number) => position(positionOfSeat(seat, log.button, log.stacks.length));
  return (
    <Sheet visible title={t("over.verdict")} onClose={onClose}>
      {verdicts.map((verdict) => (
        <VerdictCard
          key={verdict.actionIndex}
          verdict={verdict}
          holeCards={log.holeCards}
          seatName={seatName}
        />
      ))}
    </Sheet>
  );
}
