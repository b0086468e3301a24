import { riskMeter, type RiskQuestion } from "@trainer/engine/icm";

export function answerRisk(question: RiskQuestion): object {
  const { risk, band } = riskMeter(question);
  return { risk, band };
}
