import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Row } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { controlHeight, themedStyles } from "@/theme";
import { nextChapterStep, previousChapterStep } from "@/utilities/replay/timeline";

interface TransportProps extends Pick<
  Replay,
  "timeline" | "isAtEnd" | "isPlaying" | "moveTo" | "togglePlay"
> {
  isAtStart: boolean;
}

export const Transport = memo(function Transport({
  timeline,
  isAtStart,
  isAtEnd,
  isPlaying,
  moveTo,
  togglePlay
}: TransportProps) {
  const { t } = useTranslation("replay");
  const styles = useStyles();
  const key = { bordered: true, style: styles.key };
  return (
    <Row gap="xs">
      <IconButton
        {...key}
        icon="skipBack"
        label={t("transport.previousStreet")}
        disabled={isAtStart}
        onPress={() => moveTo((step) => previousChapterStep(timeline, step))}
      />
      <IconButton
        {...key}
        icon="back"
        label={t("transport.previousAction")}
        disabled={isAtStart}
        onPress={() => moveTo((step) => step - 1)}
      />
      <IconButton
        {...key}
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? t("transport.pause") : t("transport.play")}
        onPress={togglePlay}
      />
      <IconButton
        icon="forward"
        tone="onAccent"
        label={t("transport.nextAction")}
        disabled={isAtEnd}
        style={[styles.key, styles.main]}
        onPress={() => moveTo((step) => step + 1)}
      />
      <IconButton
        {...key}
        icon="skipForward"
        label={t("transport.nextStreet")}
        disabled={isAtEnd}
        onPress={() => moveTo((step) => nextChapterStep(timeline, step))}
      />
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  key: { flex: 1, minHeight: controlHeight.primary },
  main: { flex: 2, backgroundColor: palette.accent }
}));
