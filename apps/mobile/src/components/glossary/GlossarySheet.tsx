import { AppText, Sheet } from "@/components/kit";
import { usePokerWords, type GlossaryTerm } from "@/i18n";

interface GlossarySheetProps {
  /** Null while closed. */
  term: GlossaryTerm | null;
  onClose: () => void;
}

export function GlossarySheet({ term, onClose }: GlossarySheetProps) {
  const words = usePokerWords();
  if (term === null) return null;
  const { title, meaning } = words.explain(term);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <AppText>{meaning}</AppText>
    </Sheet>
  );
}
