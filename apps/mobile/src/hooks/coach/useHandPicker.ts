import { HANDS_PER_ANALYSIS } from "@trainer/shared/schemas";
import { useCallback, useState } from "react";

import { type HandList, useHandList } from "../hands/useHandList";
import { useRecords } from "../records/useRecords";

interface HandPicker {
  list: HandList;
  picked: string[];
  isFull: boolean;
  toggle: (id: string) => void;
}

export function useHandPicker(): HandPicker {
  const { byId } = useRecords("hand");
  const [ticked, setTicked] = useState<string[]>([]);
  const toggle = useCallback(
    (id: string) => setTicked((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    []
  );
  // A ticked hand may since have been deleted, here or on another device.
  const picked = ticked.filter((id) => byId.has(id));
  return { list: useHandList(), picked, isFull: picked.length >= HANDS_PER_ANALYSIS, toggle };
}
