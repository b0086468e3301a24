import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { Workspace } from "@/services/workspace";

/** Syncs while the user is signed in: at once, when the network comes back, and on return to the app. */
export function useSyncTriggers({ sync, account }: Workspace): void {
  useEffect(() => {
    sync.start();
    const network = addNetworkStateListener(({ isConnected }) => isConnected && sync.soon());
    const app = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      account.current();
      sync.soon();
    });
    return () => {
      network.remove();
      app.remove();
      sync.stop();
    };
  }, [sync, account]);
}
