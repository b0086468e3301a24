import type { Feature } from "@trainer/shared/rules";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { AppText, Badge, Row, Tappable, useSurfaces } from "@/components/kit";
import { useAccount } from "@/hooks/account/useAccount";
import { useFeatureWords } from "@/hooks/plans/useFeatureWords";

import { UpgradeSheet } from "./UpgradeSheet";

interface LockedControlProps {
  feature: Feature;
  /** The control's name, shown in its place while it is locked. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Inside a sheet, pass what closes it: it is called on the way to the paywall. */
  onLeave?: () => void;
}

/** Draws its children if the plan allows the feature, and otherwise a control that says what unlocks them. */
export function LockedControl({ feature, label, children, style, onLeave }: LockedControlProps) {
  const { t } = useTranslation("plans");
  const { allows } = useAccount();
  const { plan } = useFeatureWords(feature);
  const surfaces = useSurfaces();
  const [isAsking, setIsAsking] = useState(false);
  if (allows(feature)) return children;

  return (
    <>
      <Tappable
        aria-label={t("lockedControl", { label, plan })}
        style={[surfaces.control, style]}
        onPress={() => setIsAsking(true)}
      >
        <Row justify="space-between">
          <AppText tone="muted">{label}</AppText>
          <Row style={{ flexShrink: 0 }}>
            <Badge icon="lock" tone="accentText" label={plan} />
          </Row>
        </Row>
      </Tappable>
      <UpgradeSheet reason={isAsking ? feature : null} onClose={() => setIsAsking(false)} onLeave={onLeave} />
    </>
  );
}
