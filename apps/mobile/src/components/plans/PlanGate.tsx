import type { Feature } from "@trainer/shared/rules";
import type { ReactNode } from "react";

import { useAccount } from "@/hooks/account/useAccount";
import { Screen } from "@/layout";

import { UpgradePanel } from "./UpgradePanel";

export interface PlanGateProps {
  feature: Feature;
  title: string;
  onBack: () => void;
  children: ReactNode;
  /** Lets any plan through. */
  isOpen?: boolean;
}

/** Shows a screen to a plan that includes it, and the upgrade panel under its title to any other. */
export function PlanGate({ feature, isOpen, children, ...header }: PlanGateProps) {
  if (useAccount().allows(feature) || isOpen) return children;
  return (
    <Screen {...header}>
      <UpgradePanel feature={feature} />
    </Screen>
  );
}
