import { useMemo, useState } from "react";

import {
  foldForSearch,
  GLOSSARY_TOPICS,
  usePokerWords,
  type GlossaryEntry,
  type GlossaryTopic
} from "@/i18n";

export interface GlossarySearch {
  query: string;
  onQuery: (query: string) => void;
  /** Only the topics that still have an entry. */
  sections: { topic: GlossaryTopic; entries: GlossaryEntry[] }[];
}

export function useGlossarySearch(): GlossarySearch {
  const words = usePokerWords();
  const [query, setQuery] = useState("");
  const searchable = useMemo(
    () =>
      (Object.keys(GLOSSARY_TOPICS) as GlossaryTopic[]).map((topic) => ({
        topic,
        entries: GLOSSARY_TOPICS[topic].map((term) => {
          const entry = words.explain(term);
          return { ...entry, folded: foldForSearch(`${entry.title} ${entry.meaning}`) };
        })
      })),
    [words]
  );

  const wanted = foldForSearch(query);
  const sections = searchable
    .map(({ topic, entries }) => ({
      topic,
      entries: entries.filter(({ folded }) => folded.includes(wanted))
    }))
    .filter(({ entries }) => entries.length > 0);
  return { query, onQuery: setQuery, sections };
}
