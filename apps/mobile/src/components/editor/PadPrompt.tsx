import { AppText, Row } from "@/components/kit";

/** What the pad under it asks for. */
export function PadPrompt({ title, note }: { title: string; note?: string }) {
  return (
    <Row justify="space-between" align="baseline" wrap style={{ rowGap: 0 }}>
      <AppText bold tone="accentText" aria-live="polite">
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="small" tone="muted" tabular>
          {note}
        </AppText>
      )}
    </Row>
  );
}
