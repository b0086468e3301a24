import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "@/layout";
import { useWorkspace } from "@/providers/WorkspaceProvider";

export default function TabsLayout() {
  const { sync } = useWorkspace();
  return (
    <Tabs
      screenListeners={{ blur: () => sync.soon() }}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
