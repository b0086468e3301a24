import { useEffect, useState } from "react";

/** Longer than the gap within a double tap. */
const ARMING_MS = 400;

/** False for a moment after a control appears or its `meaning` changes, so that a tap meant for the old one is lost. */
export function useArmed(meaning = ""): boolean {
  const [armedFor, setArmedFor] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(meaning), ARMING_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return armedFor === meaning;
}
