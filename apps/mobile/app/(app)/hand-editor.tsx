import { router, useLocalSearchParams } from "expo-router";

import { useEditorStart } from "@/hooks/editor/useEditorStart";
import { HandEditorView } from "@/screens/editor/HandEditorView";
import { goBack } from "@/utilities/goBack";

export default function HandEditorRoute() {
  const { id, sessionId } = useLocalSearchParams<{ id?: string; sessionId?: string }>();
  // An edit returns to the replay that it came from; a new hand's replay takes the editor's place.
  const showHand = id ? router.dismissTo : router.replace;
  return (
    <HandEditorView
      key={id}
      start={useEditorStart(id || undefined, sessionId)}
      onSaved={(savedId) => showHand(`/hand/${savedId}`)}
      onClose={() => goBack("/hands")}
    />
  );
}
