import type { Stage } from "@trainer/engine/betting";
import type { RiskBand } from "@trainer/engine/icm";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { RiskMeter, StageBadge } from "@/components/icm";
import { IconButton, Row } from "@/components/kit";

import type { TableSheet } from "./TableSheets";

interface TableHeaderProps {
  stage: Stage;
  band: RiskBand | undefined;
  onBack: () => void;
  onOpen: (sheet: TableSheet) => void;
}

export const TableHeader = memo(function TableHeader({ stage, band, onBack, onOpen }: TableHeaderProps) {
  const { t } = useTranslation(["table", "common"]);
  return (
    <Row gap="none">
      <IconButton icon="back" label={t("common:back")} onPress={onBack} />
      <Row fill justify="space-between">
        <StageBadge stage={stage} onPress={() => onOpen({ kind: "glossary", term: stage })} />
        {band && <RiskMeter band={band} onPress={() => onOpen({ kind: "meter" })} />}
      </Row>
      <IconButton icon="more" label={t("menu.title")} onPress={() => onOpen({ kind: "menu" })} />
    </Row>
  );
});
