import { stageOf, type StageFacts } from "@trainer/engine/tournament";

export function answerStage(question: StageFacts): object {
  return { stage: stageOf(question) };
}
