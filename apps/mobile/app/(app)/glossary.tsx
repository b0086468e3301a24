import { useGlossarySearch } from "@/hooks/glossary/useGlossarySearch";
import { GlossaryView } from "@/screens/glossary/GlossaryView";
import { goBack } from "@/utilities/goBack";

export default function GlossaryRoute() {
  return <GlossaryView {...useGlossarySearch()} onBack={() => goBack("/profile")} />;
}
