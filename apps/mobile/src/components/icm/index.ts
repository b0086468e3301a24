export { usePriceSentence } from "./CallPrice";
export { MeterSheet } from "./MeterSheet";
export { RiskMeter } from "./RiskMeter";
export { StageBadge } from "./StageBadge";
export { VerdictCard } from "./VerdictCard";
export { VerdictSheet } from "./VerdictSheet";
