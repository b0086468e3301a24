export { LockedControl } from "./LockedControl";
export { PlanGate } from "./PlanGate";
export { ReadOnlyNotice } from "./ReadOnlyNotice";
export { SeePlansButton } from "./SeePlansButton";
export { UpgradePanel } from "./UpgradePanel";
export { UpgradeSheet } from "./UpgradeSheet";
export { KeptPlanGate } from "./KeptPlanGate";
