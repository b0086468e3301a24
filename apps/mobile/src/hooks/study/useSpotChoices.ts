import { STAGES, type Position, type Stage } from "@trainer/engine/betting";

import { usePokerWords } from "@/i18n";

interface SpotChoices {
  positions: (offered: readonly Position[]) => { value: Position; label: string }[];
  stages: { value: Stage; label: string }[];
}

export function useSpotChoices(): SpotChoices {
  const poker = usePokerWords();
  return {
    positions: (offered) => offered.map((value) => ({ value, label: poker.position(value) })),
    stages: STAGES.map((value) => ({ value, label: poker.stage(value) }))
  };
}
