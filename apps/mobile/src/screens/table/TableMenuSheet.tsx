import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, ConfirmSheet, Sheet, StatLine } from "@/components/kit";
import { LanguagePicker } from "@/components/language/LanguagePicker";
import type { TablePlay } from "@/hooks/table/useTablePlay";
import { useFormat } from "@/i18n";

export function TableMenuSheet({ play, onClose }: { play: TablePlay; onClose: () => void }) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const [isAbandoning, setIsAbandoning] = useState(false);
  const { level, ante, averageStack, entrantsToCome } = play.standing;

  function abandon() {
    onClose();
    void play.ending.abandon(play.sitting);
  }
  return (
    <Sheet visible title={t("menu.title")} onClose={onClose}>
      <StatLine label={t("menu.level")} value={format.number(level)} />
      <StatLine label={t("menu.ante")} value={format.chips(ante)} />
      <StatLine label={t("menu.average")} value={format.chips(averageStack)} />
      {entrantsToCome > 0 && <StatLine label={t("menu.toCome")} value={format.number(entrantsToCome)} />}
      <Chip icon="fast" label={t("pace.fast")} selected={play.isFast} onPress={play.toggleFast} />
      <LanguagePicker />
      <Button kind="danger" icon="flag" label={t("abandon.action")} onPress={() => setIsAbandoning(true)} />
      <ConfirmSheet
        destructive
        visible={isAbandoning}
        title={t("abandon.title")}
        message={t("abandon.message")}
        confirmLabel={t("abandon.action")}
        onConfirm={abandon}
        onClose={() => setIsAbandoning(false)}
      />
    </Sheet>
  );
}
