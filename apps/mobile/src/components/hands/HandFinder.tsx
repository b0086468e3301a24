import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, Column, Row, TextField } from "@/components/kit";
import type { HandList } from "@/hooks/hands/useHandList";
import { useFormat } from "@/i18n";
import { countFilters } from "@/utilities/hands/handFilters";

import { FiltersSheet } from "./FiltersSheet";

/** The search box, and the button that opens the filters. */
export function HandFinder(list: HandList) {
  const { t } = useTranslation("hands");
  const format = useFormat();
  const [isFiltering, setIsFiltering] = useState(false);
  const count = countFilters(list.filters);

  return (
    <Row align="stretch">
      <Column fill>
        <TextField
          hideLabel
          label={t("search.label")}
          placeholder={t("search.example")}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={list.query}
          onChangeText={list.onQuery}
        />
      </Column>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={count > 0 ? t("filters.inUse", { number: count }) : undefined}
        icon="filter"
        label={count > 0 ? format.number(count) : t("filters.title")}
        selected={count > 0}
        onPress={() => setIsFiltering(true)}
      />
      {isFiltering && <FiltersSheet {...list} onClose={() => setIsFiltering(false)} />}
    </Row>
  );
}
