import type { Feature } from "@trainer/shared/rules";
import type { RecordOf } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { VerdictCard } from "@/components/icm";
import { Sheet } from "@/components/kit";
import { UpgradeSheet } from "@/components/plans";
import type { Replay } from "@/hooks/replay/useReplay";
import type { TimedDecision } from "@/utilities/replay/timeline";

import { DetailsSheet } from "./DetailsSheet";
import { MarkSheet } from "./MarkSheet";
import { ReviewSheet } from "./ReviewSheet";

export type OpenSheet =
  | { name: "review" | "details" }
  | { name: "mark"; decision: TimedDecision }
  | { name: "verdict"; verdict: RecordOf<"hand">["allInVerdicts"][number] }
  | { name: "upgrade"; feature: Feature };

export interface ReplayExits {
  onBack: () => void;
  onEdit: () => void;
  onAskCoach: () => void;
}

interface ReplaySheetsProps extends ReplayExits {
  sheet: OpenSheet;
  replay: Replay;
  onClose: () => void;
}

export function ReplaySheets({ sheet, replay, onClose, onBack, onEdit, onAskCoach }: ReplaySheetsProps) {
  const { t } = useTranslation("replay");
  const { hand } = replay;
  const leaveBy = (exit: () => void) => () => {
    onClose();
    exit();
  };

  switch (sheet.name) {
    case "review":
      return <ReviewSheet replay={replay} onAskCoach={leaveBy(onAskCoach)} onClose={onClose} />;
    case "details":
      return <DetailsSheet replay={replay} onEdit={leaveBy(onEdit)} onDeleted={onBack} onClose={onClose} />;
    case "mark": {
      const { actionIndex, step } = sheet.decision;
      return (
        <MarkSheet hand={hand} actionIndex={actionIndex} title={replay.narrate(step)} onClose={onClose} />
      );
    }
    case "verdict":
      return (
        <Sheet visible title={t("verdict.title")} onClose={onClose}>
          <VerdictCard verdict={sheet.verdict} holeCards={hand.holeCards} seatName={replay.seatName} />
        </Sheet>
      );
    case "upgrade":
      return <UpgradeSheet reason={sheet.feature} onClose={onClose} />;
  }
}
