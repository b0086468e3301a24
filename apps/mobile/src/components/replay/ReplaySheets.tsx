import type { AllInVerdict } from "@trainer/engine/solver";
import type { Feature } from "@trainer/shared/rules";

import { GlossarySheet } from "@/components/glossary/GlossarySheet";
import { MeterSheet, VerdictSheet } from "@/components/icm";
import { UpgradeSheet } from "@/components/plans";
import type { Replay } from "@/hooks/replay/useReplay";
import type { GlossaryTerm } from "@/i18n";
import type { TimedDecision } from "@/utilities/replay/timeline";

import { DetailsSheet } from "./DetailsSheet";
import { MarkSheet } from "./MarkSheet";
import { ReviewSheet } from "./ReviewSheet";

export type OpenSheet =
  | { name: "review" | "details" | "meter" }
  | { name: "glossary"; term: GlossaryTerm }
  | { name: "mark"; decision: TimedDecision }
  | { name: "verdict"; verdict: AllInVerdict }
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
  const { hand, meter, price, seatName } = replay;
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
    case "glossary":
      return <GlossarySheet term={sheet.term} onClose={onClose} />;
    case "meter":
      return meter && <MeterSheet log={hand} reading={meter} {...{ price, seatName, onClose }} />;
    case "verdict":
      return <VerdictSheet log={hand} verdicts={[sheet.verdict]} onClose={onClose} />;
    case "upgrade":
      return <UpgradeSheet reason={sheet.feature} onClose={onClose} />;
  }
}
