import { usePaywall } from "@/hooks/plans/usePaywall";
import { PaywallView } from "@/screens/plans/PaywallView";
import { goBack } from "@/utilities/goBack";

export default function PaywallRoute() {
  return <PaywallView paywall={usePaywall()} onBack={() => goBack("/profile")} />;
}
