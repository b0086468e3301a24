import { POSITIONS, STAGES, type Position, type Stage } from "@trainer/engine/betting";
import type { TFunction } from "i18next";

import { abbreviatePosition } from "./narration";

export const GLOSSARY_TOPICS = {
  prizes: [
    "meter",
    "icm",
    "prizeEquity",
    "payJump",
    "bubbleFactor",
    "riskPremium",
    "paidPlaces",
    "payoutUnits"
  ],
  stages: STAGES,
  positions: POSITIONS,
  betting: [
    "bigBlinds",
    "level",
    "ante",
    "effectiveStack",
    "potOdds",
    "equity",
    "sidePot",
    "shove",
    "limp",
    "threeBet"
  ],
  study: ["range", "vpip", "pfr", "aggression", "luck", "leak", "roi"]
} as const;

export type GlossaryTopic = keyof typeof GLOSSARY_TOPICS;
export type GlossaryTerm = (typeof GLOSSARY_TOPICS)[GlossaryTopic][number];

export interface GlossaryEntry {
  title: string;
  meaning: string;
}

const isStage = (term: GlossaryTerm): term is Stage => STAGES.some((stage) => stage === term);
const isPosition = (term: GlossaryTerm): term is Position => POSITIONS.some((position) => position === term);

function titleOf(t: TFunction<["glossary", "poker"]>, term: GlossaryTerm): string {
  if (isStage(term)) return t(`poker:stage.${term}`);
  if (!isPosition(term)) return t(`term.${term}`);
  const name = t(`poker:position.${term}`);
  const abbreviation = abbreviatePosition(term);
  return name === abbreviation ? name : t("abbreviated", { name, abbreviation });
}

export function explainTerm(t: TFunction<["glossary", "poker"]>, term: GlossaryTerm): GlossaryEntry {
  return { title: titleOf(t, term), meaning: t(`meaning.${term}`) };
}
