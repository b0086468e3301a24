import { useDeferredValue, type ReactNode } from "react";

/** Draws a change to its children just after the rest of the screen's, so that a tap's own result shows first. */
export function AfterPaint({ children, unless }: { children: ReactNode; unless?: boolean }) {
  const earlier = useDeferredValue(children);
  return unless ? children : earlier;
}
