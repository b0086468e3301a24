import { STREETS } from "@trainer/engine/betting";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import { AppText, Button } from "@/components/kit";
import type { ActionEntry } from "@/hooks/editor/useActionEntry";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { space } from "@/theme";
import { hasPickedWinner } from "@/utilities/editor/actionEdits";
import { isBettingOver, seatsThatMayShow } from "@/utilities/editor/handProgress";

import { ResultPanel } from "./ResultPanel";
import { ShownCards } from "./ShownCards";
import { StreetActions } from "./StreetActions";

interface HandSoFarProps {
  hand: LiveHand;
  entry: ActionEntry;
  duplicate: string | null;
  words: HandWords;
}

/** The hand street by street. It keeps in view the part that the pad is working on. */
export function HandSoFar({ hand, entry, duplicate, words }: HandSoFarProps) {
  const { t } = useTranslation("editor");
  const scroller = useRef<ScrollView>(null);
  const tops = useRef<Record<string, number>>({});
  const { play, replay } = hand;
  const holder = entry.cardEntry.target?.holder ?? "board";
  const focus = holder === "hero" || holder === "board" ? play.actions.at(entry.index)?.street : "shown";
  const bettingStreet = replay.next.kind === "action" ? entry.betting.street : "preflop";
  const streets = STREETS.filter(
    (street) => street === bettingStreet || play.actions.some((action) => action.street === street)
  );
  const hasOutcome = isBettingOver(play, replay) && (replay.resultChips !== null || replay.pots.length > 1);
  const showers = seatsThatMayShow(play, replay);

  function follow(): void {
    if (focus === undefined) scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ y: tops.current[focus], animated: false });
  }

  function noteTop(part: string, { nativeEvent }: LayoutChangeEvent): void {
    tops.current[part] = nativeEvent.layout.y;
  }

  return (
    <ScrollView ref={scroller} contentContainerStyle={CONTENT} onLayout={follow} onContentSizeChange={follow}>
      {streets.map((street) => (
        <View key={street} onLayout={(event) => noteTop(street, event)}>
          <StreetActions street={street} hand={hand} entry={entry} words={words} />
        </View>
      ))}
      {play.actions.length === 0 && (
        <AppText variant="small" tone="muted">
          {t("action.skipHint")}
        </AppText>
      )}
      {showers.length > 0 && (
        <View onLayout={(event) => noteTop("shown", event)}>
          <ShownCards
            seats={showers}
            play={play}
            entry={entry.cardEntry}
            duplicate={duplicate}
            words={words}
          />
        </View>
      )}
      {hasOutcome && (
        <ResultPanel hand={hand} words={words}>
          {hasPickedWinner(play) && (
            <Button kind="quiet" label={t("winner.change")} onPress={entry.clearWinners} />
          )}
        </ResultPanel>
      )}
    </ScrollView>
  );
}

const CONTENT = { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm };
