import { router } from "expo-router";

import { NotFoundView } from "@/screens/shell/NotFoundView";

export default function NotFoundRoute() {
  return <NotFoundView onLeave={() => router.replace("/")} />;
}
