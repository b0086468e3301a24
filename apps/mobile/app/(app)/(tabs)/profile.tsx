import { router } from "expo-router";

import { ProfileView } from "@/screens/profile/ProfileView";

export default function ProfileTab() {
  return <ProfileView onOpen={(route) => router.push(route)} />;
}
