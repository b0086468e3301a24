import { Spinner } from "@/components/kit";
import { Screen } from "@/layout";

export function PendingScreen() {
  return (
    <Screen>
      <Spinner />
    </Screen>
  );
}
