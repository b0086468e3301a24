import type { PreflopAction } from "@trainer/engine/scenarios";

import type { Tone } from "@/theme";

export const ACTION_TONES: Record<PreflopAction, Tone> = {
  fold: "muted",
  call: "positive",
  raise: "danger",
  shove: "text"
};
