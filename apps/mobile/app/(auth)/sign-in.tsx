import { useEntry } from "@/hooks/account/useEntry";
import { EntryView } from "@/screens/account/EntryView";

export default function EntryRoute() {
  return <EntryView {...useEntry()} />;
}
