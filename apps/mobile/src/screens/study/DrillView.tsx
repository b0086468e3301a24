import { useTranslation } from "react-i18next";

import { AppText, Button, EmptyState, Row } from "@/components/kit";
import { RecordsPending, SaveProblemSheet } from "@/components/records";
import { DrillMoves } from "@/components/study/DrillMoves";
import { DrillSpotCard } from "@/components/study/DrillSpotCard";
import { DrillVerdict } from "@/components/study/DrillVerdict";
import { useDrill } from "@/hooks/study/useDrill";
import { useDrillSpots } from "@/hooks/study/useDrillSpots";
import { Screen } from "@/layout";
import type { DrillSpot } from "@/utilities/study/drillHand";

interface Exits {
  onBack: () => void;
  onOpenHand: (id: string) => void;
}

/** `linked` names saved scenarios; when it is empty, the spots are random. */
export function DrillView({ linked, ...exits }: Exits & { linked: string }) {
  const { t } = useTranslation("study");
  const { spots, status, retry } = useDrillSpots(linked);
  if (linked === "" || (status === "ready" && spots.length > 0))
    return <OpenDrill spots={spots} {...exits} />;
  return (
    <Screen title={t("drill.title")} onBack={exits.onBack}>
      {status === "ready" ? (
        <EmptyState icon="target" title={t("drill.gone")} hint={t("drill.goneHint")} />
      ) : (
        <RecordsPending status={status} retry={retry} />
      )}
    </Screen>
  );
}

function OpenDrill({ spots, onBack, onOpenHand }: Exits & { spots: readonly DrillSpot[] }) {
  const { t } = useTranslation("study");
  const { hand, answer, savedHandId, score, isReady, ...drill } = useDrill(spots);

  const footer = !answer ? (
    <DrillMoves log={hand.log} disabled={!isReady} onChoose={drill.choose} />
  ) : (
    <>
      <DrillVerdict hand={hand} answer={answer} />
      {savedHandId && (
        <AppText variant="small" tone="muted" role="alert">
          {t("drill.saved")}
        </AppText>
      )}
      <Row align="stretch">
        <Button
          fill
          kind="secondary"
          label={savedHandId ? t("drill.open") : t("drill.save")}
          disabled={!isReady}
          busy={drill.isSavingHand}
          onPress={savedHandId ? () => onOpenHand(savedHandId) : drill.saveHand}
        />
        <Button fill label={t("drill.next")} disabled={!isReady} onPress={drill.next} />
      </Row>
    </>
  );

  return (
    <Screen
      keyed
      title={t("drill.title")}
      subtitle={t("drill.score", { ...score })}
      onBack={onBack}
      footer={footer}
    >
      <DrillSpotCard hand={hand} />
      <SaveProblemSheet stalled={drill.stalled} />
    </Screen>
  );
}
