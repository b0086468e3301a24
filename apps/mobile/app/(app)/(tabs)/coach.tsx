import { router } from "expo-router";

import { useAccount } from "@/hooks/account/useAccount";
import { CoachHomeView } from "@/screens/coach/CoachHomeView";
import { reportLink } from "@/utilities/coach/reportLinks";

export default function CoachTab() {
  return (
    <CoachHomeView
      isAllowed={useAccount().allows("coach")}
      onPickHands={() => router.navigate("/coach/hands")}
      onDescribeScenario={() => router.navigate("/coach/scenario")}
      onAsk={(kind) => router.navigate(reportLink(kind))}
      onOpen={({ kind, id }) => router.navigate(reportLink(kind, { report: id }))}
    />
  );
}
