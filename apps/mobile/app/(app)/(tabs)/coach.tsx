import { CoachLockedView } from "@/screens/coach/CoachLockedView";

export default function CoachTab() {
  return <CoachLockedView />;
}
