import { useState } from "react";

import { GLOSSARY_TOPICS, usePokerWords, type GlossaryEntry, type GlossaryTopic } from "@/i18n";
import { matchesGlossaryQuery } from "@/utilities/glossarySearch";

export interface GlossarySearch {
  query: string;
  onQuery: (query: string) => void;
  /** Only the topics that still have an entry. */
  sections: { topic: GlossaryTopic; entries: GlossaryEntry[] }[];
}

export function useGlossarySearch(): GlossarySearch {
  const words = usePokerWords();
  const [query, setQuery] = useState("");
  const sections = (Object.keys(GLOSSARY_TOPICS) as GlossaryTopic[])
    .map((topic) => ({
      topic,
      entries: GLOSSARY_TOPICS[topic].flatMap((term) => {
        const entry = words.explain(term);
        return matchesGlossaryQuery(query, term, entry) ? [entry] : [];
      })
    }))
    .filter(({ entries }) => entries.length > 0);
  return { query, onQuery: setQuery, sections };
}
