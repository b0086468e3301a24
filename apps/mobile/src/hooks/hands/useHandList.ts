import type { RecordOf } from "@trainer/shared/schemas";
import { useDeferredValue, useMemo, useState } from "react";

import type { ListState } from "@/storage/recordList";
import {
  countFilters,
  filterTest,
  NO_FILTERS,
  NO_PAID_FILTERS,
  type HandFilters
} from "@/utilities/hands/handFilters";

import { useAccount } from "../account/useAccount";
import { useReadOnlyIds, useRecords } from "../records/useRecords";
import { useHandSearch } from "./useHandSearch";

export interface HandList extends Pick<ListState<"hand">, "status"> {
  /** All the hands, or until they are ready the latest few. */
  records: readonly RecordOf<"hand">[];
  retry: () => void;
  /** The records that pass the search and the filters. */
  matches: readonly RecordOf<"hand">[];
  /** Changes whenever the matches answer another search or other filters. */
  criteria: string;
  readOnlyIds: ReadonlySet<string>;
  query: string;
  onQuery: (query: string) => void;
  filters: HandFilters;
  onFilters: (filters: HandFilters) => void;
}

export function useHandList(): HandList {
  const { latest: records, status, retry } = useRecords("hand");
  const hasAllFilters = useAccount().allows("allFilters");
  const [query, onQuery] = useState("");
  const [chosen, onFilters] = useState(NO_FILTERS);
  const filters = useMemo(
    () => (hasAllFilters ? chosen : { ...chosen, ...NO_PAID_FILTERS }),
    [hasAllFilters, chosen]
  );

  // The key or the chip answers at once, and the list follows.
  const applied = useDeferredValue(filters);
  const sought = useDeferredValue(query);
  const found = useHandSearch(records, sought);
  const matches = useMemo(
    () => (countFilters(applied) > 0 ? found.filter(filterTest(applied)) : found),
    [found, applied]
  );

  const criteria = JSON.stringify([sought, applied]);
  const readOnlyIds = useReadOnlyIds("hand");
  return { records, status, retry, matches, criteria, readOnlyIds, query, onQuery, filters, onFilters };
}
