import { router, useLocalSearchParams } from "expo-router";

import { useSessionStart } from "@/hooks/sessions/useSessionStart";
import { SessionEditorView } from "@/screens/sessions/SessionEditorView";
import { goBack } from "@/utilities/goBack";

export default function SessionEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <SessionEditorView
      key={id}
      start={useSessionStart(id || undefined)}
      onClose={() => goBack("/sessions")}
      onOpenHand={(handId) => router.push(`/hand/${handId}`)}
      onAddHand={() => router.push({ pathname: "/hand-editor", params: { sessionId: id } })}
    />
  );
}
