import type { TableFrame } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { JUDGEMENT_TONES } from "@/components/icm/VerdictCard";
import {
  AppText,
  Badge,
  Button,
  Column,
  Icon,
  Row,
  Tappable,
  toneOfResult,
  useSurfaces
} from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";
import { useArmed } from "@/hooks/table/useArmed";
import type { TablePlay } from "@/hooks/table/useTablePlay";
import { useFormat } from "@/i18n";
import { controlHeight, space } from "@/theme";
import { endsRun, namedShowdown } from "@/utilities/table/handFlow";

import { Dock, DOCK_BODY_HEIGHT } from "./Dock";

interface HandOverDockProps {
  play: TablePlay;
  narrate: (frame: TableFrame) => string;
  onOpenVerdict: () => void;
}

export function HandOverDock({ play, narrate, onOpenVerdict }: HandOverDockProps) {
  const { t } = useTranslation(["table", "train", "icm"]);
  const format = useFormat();
  const surfaces = useSurfaces();
  const { used, limit } = useAccount().usage;
  const isArmed = useArmed();
  const { review, keeper } = play;
  const { log, frames } = play.playback;
  const last = frames[frames.length - 1];
  const result = (last.seats[log.heroSeat].chips ?? 0) - (log.stacks[log.heroSeat].chips ?? 0);
  const isSaved = keeper.isSaved(play.sitting.run.handsPlayed + 1);
  const isLast = endsRun(last, log);
  const verdict = review?.verdicts.at(-1);

  const buttons = (
    <>
      <Button
        fill
        kind="secondary"
        icon={isSaved ? "check" : undefined}
        label={t(isSaved ? "over.saved" : "over.save")}
        disabled={!isArmed || isSaved || keeper.isSaving}
        onPress={play.saveHand}
      />
      <Button
        fill
        label={t(isLast ? "over.summary" : "over.next")}
        detail={limit === null || isLast ? undefined : t("train:counter.used", { used, limit })}
        disabled={!isArmed}
        onPress={play.nextHand}
        style={{ flex: 1.4 }}
      />
    </>
  );
  return (
    <Dock buttons={buttons}>
      <Column gap="xs" style={{ height: DOCK_BODY_HEIGHT }}>
        <ScrollView aria-live="polite" contentContainerStyle={LINES}>
          {frames
            .filter(({ event }) => event.kind === "win")
            .map(narrate)
            .map((line) => (
              <AppText key={line} variant="small" bold centered>
                {line}
              </AppText>
            ))}
          {namedShowdown(frames)
            .map(narrate)
            .map((line) => (
              <AppText key={line} variant="tiny" tone="muted" centered>
                {line}
              </AppText>
            ))}
        </ScrollView>
        <Row justify="center" gap="md">
          {result !== 0 && (
            <AppText variant="heading" tabular tone={toneOfResult(result)} style={{ flexShrink: 0 }}>
              {format.signedChips(result)}
            </AppText>
          )}
          {verdict && (
            <Tappable onPress={onOpenVerdict} style={[surfaces.control, VERDICT]}>
              <Row gap="xs">
                <AppText variant="small" bold style={{ flex: 1 }}>
                  {t("over.verdict")}
                </AppText>
                <Row style={{ flexShrink: 0 }}>
                  <Badge
                    label={t(`icm:verdict.judgement.${verdict.judgement}`)}
                    tone={JUDGEMENT_TONES[verdict.judgement]}
                  />
                </Row>
                <Icon name="forward" tone="muted" size={16} />
              </Row>
            </Tappable>
          )}
        </Row>
      </Column>
    </Dock>
  );
}

const LINES = { flexGrow: 1, justifyContent: "center", gap: 2 } as const;
const VERDICT = { flex: 1, minHeight: controlHeight.least, paddingHorizontal: space.sm };
