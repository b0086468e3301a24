import { POSITIONS, STAGES } from "@trainer/engine/betting";
import { HAND_SOURCES, type RecordOf } from "@trainer/shared/schemas";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePokerWords } from "@/i18n";
import { handSearch, leaksIn } from "@/utilities/hands/handSearch";

import { useRecords } from "../records/useRecords";

/** The hands that match a query, in the words of the current language. */
export function useHandSearch(
  hands: readonly RecordOf<"hand">[],
  query: string
): readonly RecordOf<"hand">[] {
  const { t } = useTranslation("editor");
  const words = usePokerWords();
  const sessions = useRecords("session").records;
  const isSearching = query.trim() !== "";

  const search = useMemo(() => {
    if (!isSearching) return null;
    return handSearch([
      ...POSITIONS.map((position) => [position, words.positionName(position)] as const),
      ...STAGES.map((stage) => [stage, words.stage(stage)] as const),
      ...HAND_SOURCES.map((source) => [source, t(`source.${source}`)] as const),
      ...leaksIn(hands).map((leak) => [leak, words.leak(leak)] as const),
      ...sessions.map(({ id, name }) => [id, name] as const)
    ]);
  }, [isSearching, hands, sessions, words, t]);

  return useMemo(() => (search ? hands.filter(search(query)) : hands), [search, hands, query]);
}
