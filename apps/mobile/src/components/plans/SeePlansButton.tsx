import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/kit";

interface SeePlansButtonProps {
  label?: string;
  kind?: "primary" | "secondary";
  /** Closes the sheet that holds the button, which would otherwise cover the paywall. */
  onLeave?: () => void;
}

export function SeePlansButton({ label, kind, onLeave }: SeePlansButtonProps) {
  const { t } = useTranslation("plans");
  function leave() {
    onLeave?.();
    router.push("/plans");
  }
  return <Button kind={kind} label={label ?? t("seePlans")} onPress={leave} />;
}
