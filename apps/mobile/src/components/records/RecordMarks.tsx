import type { RecordKind } from "@trainer/shared/schemas";
import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/kit";
import { useIsRefused } from "@/hooks/sync/useQueue";

interface RecordMarksProps {
  kind: RecordKind;
  id: string;
  isReadOnly: boolean;
}

/** For a list's row: says when a record is read-only or was refused by the server, and else draws nothing. */
export function RecordMarks({ kind, id, isReadOnly }: RecordMarksProps) {
  const { t } = useTranslation(["sync", "plans"]);
  const isRefused = useIsRefused(kind, id);
  if (!isRefused && !isReadOnly) return null;
  return (
    <Row gap="xs" wrap>
      {isReadOnly && <Badge icon="lock" label={t("plans:readOnly")} />}
      {isRefused && <Badge icon="warning" tone="warning" label={t("deviceOnly")} />}
    </Row>
  );
}
