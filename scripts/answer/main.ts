// Reads one JSON question a line, such as {"kind": "icm", …}, and writes the engine's reply to each as a line.
import { createInterface } from "node:readline";

import { answerAmount } from "./amount";
import { answerEquity } from "./equity";
import { answerHand } from "./hand";
import { answerIcm } from "./icm";
import { answerPushFold } from "./pushFold";
import { answerRisk } from "./risk";
import { answerScenario } from "./scenario";
import { answerStage } from "./stage";

const ANSWERERS: Record<string, (question: never) => object> = {
  amount: answerAmount,
  equity: answerEquity,
  hand: answerHand,
  icm: answerIcm,
  pushfold: answerPushFold,
  risk: answerRisk,
  scenario: answerScenario,
  stage: answerStage
};

function replyTo(line: string): object {
  try {
    const question = JSON.parse(line);
    return Object.hasOwn(ANSWERERS, question.kind) ? ANSWERERS[question.kind](question as never) : {};
  } catch (error) {
    return { error: String(error) };
  }
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() !== "") console.log(JSON.stringify(replyTo(line)));
}
