import { createContext, useContext, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Null outside a sheet. */
const SheetState = createContext<"opening" | "shown" | null>(null);

/** Android opens no keyboard for a field that takes the focus before its window is shown. */
export function useCanOpenKeyboard(): boolean {
  return useContext(SheetState) !== "opening" || Platform.OS !== "android";
}

interface SheetWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The layer over the whole screen that a sheet is drawn in. */
export function SheetWindow({ title, onClose, children }: SheetWindowProps) {
  const isOverSheet = useContext(SheetState) !== null;
  const [state, setState] = useState<"opening" | "shown">("opening");

  // When two stacked modals close together, iOS can leave the lower one on screen for good.
  if (isOverSheet && Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setState("shown")}
      onRequestClose={onClose}
    >
      <SheetState value={state}>{children}</SheetState>
    </Modal>
  );
}
