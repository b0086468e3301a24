import { POSITIONS } from "@trainer/engine/betting";
import { HAND_SOURCES } from "@trainer/shared/schemas";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Button, Choices, Column, DateField, FieldFrame, IconButton, Row, Sheet } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import type { HandList } from "@/hooks/hands/useHandList";
import { usePokerWords } from "@/i18n";
import { NO_FILTERS, tagChoices, withDate, type HandFilters } from "@/utilities/hands/handFilters";

import { FilterChips } from "./FilterChips";

const DATE_ENDS = ["from", "to"] as const;

interface FiltersSheetProps extends Pick<HandList, "records" | "matches" | "filters" | "onFilters"> {
  onClose: () => void;
}

export function FiltersSheet({ records, matches, filters, onFilters, onClose }: FiltersSheetProps) {
  const { t } = useTranslation(["hands", "editor", "common"]);
  const words = usePokerWords();
  const tags = useMemo(() => tagChoices(records), [records]);
  const change = (changes: Partial<HandFilters>) => onFilters({ ...filters, ...changes });
  const paid = { feature: "allFilters", onLeave: onClose } as const;

  const footer = (
    <Row>
      <Button kind="secondary" label={t("common:clear")} onPress={() => onFilters(NO_FILTERS)} />
      <Button fill label={t("filters.show", { count: matches.length })} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet visible title={t("filters.title")} onClose={onClose} footer={footer}>
      <FilterChips
        label={t("filters.source")}
        options={HAND_SOURCES.map((value) => ({ value, label: t(`editor:source.${value}`) }))}
        values={filters.sources}
        onChange={(sources) => change({ sources })}
      />
      {DATE_ENDS.map((end) => (
        <Row key={end} align="flex-end" gap="xs">
          <Column fill>
            <DateField
              label={t(`filters.date.${end}`)}
              value={filters[end]}
              onChange={(day) => onFilters(withDate(filters, end, day))}
            />
          </Column>
          {filters[end] !== null && (
            <IconButton
              icon="close"
              label={t(`filters.clearDate.${end}`)}
              onPress={() => change({ [end]: null })}
            />
          )}
        </Row>
      ))}
      <LockedControl {...paid} label={t("filters.review")}>
        <FieldFrame label={t("filters.review")}>
          <Choices<boolean | "any">
            label={t("filters.review")}
            options={[
              { value: "any", label: t("filters.anyReview") },
              { value: false, label: t("filters.notReviewed") },
              { value: true, label: t("filters.reviewed") }
            ]}
            value={filters.reviewed ?? "any"}
            onChange={(value) => change({ reviewed: value === "any" ? null : value })}
          />
        </FieldFrame>
      </LockedControl>
      <LockedControl {...paid} label={t("filters.position")}>
        <FilterChips
          label={t("filters.position")}
          options={POSITIONS.map((value) => ({ value, label: words.position(value) }))}
          values={filters.positions}
          onChange={(positions) => change({ positions })}
        />
      </LockedControl>
      <LockedControl {...paid} label={t("filters.tag")}>
        <FilterChips
          label={t("filters.tag")}
          hint={tags.length === 0 ? t("filters.noTags") : undefined}
          options={tags}
          values={filters.tags}
          onChange={(chosen) => change({ tags: chosen })}
        />
      </LockedControl>
    </Sheet>
  );
}
