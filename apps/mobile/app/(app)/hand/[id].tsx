import { router, useLocalSearchParams } from "expo-router";

import { useSavedHand } from "@/hooks/replay/useSavedHand";
import { SavedHandView } from "@/screens/replay/SavedHandView";
import { goBack } from "@/utilities/goBack";

export default function HandRoute() {
  const { id, action } = useLocalSearchParams<{ id: string; action?: string }>();
  return (
    <SavedHandView
      key={`${id}/${action}`}
      saved={useSavedHand(id)}
      firstAction={action ? Number(action) : undefined}
      onBack={() => goBack("/hands")}
      onEdit={() => router.navigate({ pathname: "/hand-editor", params: { id } })}
      onAskCoach={() => router.navigate(`/coach/analysis?hands=${id}`)}
    />
  );
}
