import { Redirect } from "expo-router";

import { useRunStarter } from "@/hooks/table/useRunStarter";
import { useSitting } from "@/hooks/table/useSitting";
import { RunSummaryView } from "@/screens/runSummary/RunSummaryView";
import { PendingScreen } from "@/screens/table/PendingScreen";
import { goBack } from "@/utilities/goBack";

export default function RunSummaryRoute() {
  const { value: sitting, isLoading } = useSitting();
  const starter = useRunStarter();
  if (isLoading) return <PendingScreen />;
  if (!sitting) return <Redirect href="/" />;
  if (sitting.run.state === "Active") return <Redirect href="/table" />;
  return <RunSummaryView sitting={sitting} starter={starter} onBack={() => goBack("/")} />;
}
