import { router } from "expo-router";

import { useSessionList } from "@/hooks/sessions/useSessionList";
import { SessionListView } from "@/screens/sessions/SessionListView";

export default function SessionsTab() {
  return (
    <SessionListView
      {...useSessionList()}
      onAdd={() => router.navigate("/session-editor")}
      onOpen={(id) => router.navigate({ pathname: "/session-editor", params: { id } })}
    />
  );
}
