import { memo } from "react";
import { useTranslation } from "react-i18next";

import { AppText, IconButton, Row, Tappable } from "@/components/kit";
import type { Replay } from "@/hooks/replay/useReplay";
import { usePokerWords } from "@/i18n";
import { themedStyles } from "@/theme";
import { nextMarkStep, type Chapter } from "@/utilities/replay/timeline";

interface ChapterTabsProps extends Pick<Replay, "hand" | "timeline" | "moveTo"> {
  current: Chapter;
}

export const ChapterTabs = memo(function ChapterTabs({ hand, timeline, current, moveTo }: ChapterTabsProps) {
  const { t } = useTranslation("replay");
  const words = usePokerWords();
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Row fill role="tablist" aria-label={t("streets")} gap="xs">
        {timeline.chapters.map(({ name, step }) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === current.name}
            style={[styles.tab, step <= current.step && styles.reached]}
            onPress={() => moveTo(step)}
          >
            <AppText variant="small" bold centered tone={name === current.name ? "accentText" : "muted"}>
              {name === "result" ? t("end") : words.street(name)}
            </AppText>
          </Tappable>
        ))}
      </Row>
      {hand.decisions.length > 0 && (
        <IconButton
          icon="flag"
          tone="warning"
          label={t("nextMark")}
          onPress={() => moveTo((step) => nextMarkStep(timeline, hand.decisions, step) ?? step)}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles((palette) => ({
  tab: { flexGrow: 1, borderBottomWidth: 3, borderColor: palette.border },
  reached: { borderColor: palette.accentText }
}));
