import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button, Column, EmptyState } from "@/components/kit";
import { RecordsPending } from "@/components/records";
import type { HandList } from "@/hooks/hands/useHandList";
import { space } from "@/theme";
import { NO_FILTERS } from "@/utilities/hands/handFilters";

import { HandFinder } from "./HandFinder";
import { HandRows } from "./HandRows";
import { ReviewProgress } from "./ReviewProgress";

interface HandBrowserProps extends Pick<ComponentProps<typeof HandRows>, "onPress" | "choice"> {
  list: HandList;
}

/** The search and the filters, above the hands that match. */
export function HandBrowser({ list, onPress, choice }: HandBrowserProps) {
  const { t } = useTranslation("hands");
  const { status, matches, criteria, readOnlyIds } = list;

  function showAll() {
    list.onQuery("");
    list.onFilters(NO_FILTERS);
  }

  return (
    <>
      <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <HandFinder {...list} />
        {matches.length > 0 && !choice && <ReviewProgress hands={status === "ready" ? matches : null} />}
      </Column>
      {matches.length > 0 ? (
        <HandRows {...{ matches, criteria, readOnlyIds, onPress, choice }} />
      ) : status === "ready" ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState icon="search" title={t("noMatch.title")} hint={t("noMatch.hint")}>
            <Button kind="secondary" label={t("noMatch.showAll")} onPress={showAll} />
          </EmptyState>
        </ScrollView>
      ) : (
        <RecordsPending status={status} retry={list.retry} />
      )}
    </>
  );
}
