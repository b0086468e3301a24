import { router } from "expo-router";

import { useRunStarter } from "@/hooks/table/useRunStarter";
import { useSitting } from "@/hooks/table/useSitting";
import { TrainView } from "@/screens/train/TrainView";

export default function TrainRoute() {
  const starter = useRunStarter(() => router.navigate("/table"));
  return <TrainView latestRun={useSitting().value?.run} starter={starter} onOpen={router.navigate} />;
}
