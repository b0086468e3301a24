import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Column } from "./Flex";

export interface FieldWords {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText variant="small" tone={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
          {note}
        </AppText>
      )}
    </Column>
  );
}

/** Two of these share a wrapping row of fields, and one alone takes all of it. */
export function HalfWidth({ children }: { children: ReactNode }) {
  return <Column style={{ flexBasis: "40%", flexGrow: 1 }}>{children}</Column>;
}
