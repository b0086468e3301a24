import { router } from "expo-router";

import { useHandList } from "@/hooks/hands/useHandList";
import { HandListView } from "@/screens/hands/HandListView";

const openHand = (id: string) => router.navigate(`/hand/${id}`);

export default function HandsTab() {
  return <HandListView {...useHandList()} onAdd={() => router.navigate("/hand-editor")} onOpen={openHand} />;
}
