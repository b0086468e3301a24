import { PLANS } from "@trainer/shared/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Notice, OptionCard, Sheet } from "@/components/kit";
import { SeePlansButton } from "@/components/plans";
import { type LimitedKind, useRoomMaker } from "@/hooks/records/useRoomMaker";
import { useErrorText, useFormat } from "@/i18n";

import { useHandBrief } from "./useHandBrief";

interface KeptLimitSheetProps {
  kind: LimitedKind;
  onRoomMade: () => void;
  onClose: () => void;
}

/** Old records are deleted from within the sheet, so the screen that holds the draft is never left. */
export function KeptLimitSheet({ kind, onRoomMade, onClose }: KeptLimitSheetProps) {
  const { t } = useTranslation(["plans", "common"]);
  const errorText = useErrorText();
  const format = useFormat();
  const briefOf = useHandBrief();
  const room = useRoomMaker(kind, onRoomMade);
  const [isChoosing, setIsChoosing] = useState(false);
  const sheet = { visible: true, title: t(`limit.${kind}.title`, { limit: PLANS.Free.kept[kind] }), onClose };

  if (!isChoosing) {
    const ways = (
      <>
        <SeePlansButton label={t("limit.upgrade")} onLeave={onClose} />
        <Button kind="secondary" label={t(`limit.${kind}.choose`)} onPress={() => setIsChoosing(true)} />
      </>
    );
    return (
      <Sheet {...sheet} footer={ways}>
        <AppText tone="muted">{t(`limit.${kind}.message`)}</AppText>
      </Sheet>
    );
  }

  const footer = (
    <>
      {room.status === "failed" && <Notice kind="error" message={errorText("storage_failed")} />}
      <Button
        kind="danger"
        label={t("limit.deleteAndSave")}
        disabled={room.chosen.length < room.needed}
        busy={room.status === "deleting"}
        onPress={() => void room.deleteChosen()}
      />
      <Button kind="secondary" label={t("common:back")} onPress={() => setIsChoosing(false)} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <AppText tone="muted">{t("limit.pick", { least: room.needed })}</AppText>
      {room.oldest.map((record) => (
        <OptionCard
          key={record.id}
          role="checkbox"
          {...("holeCards" in record
            ? briefOf(record)
            : { title: record.name, detail: format.date(record.date) })}
          selected={room.chosen.includes(record.id)}
          onPress={() => room.toggle(record.id)}
        />
      ))}
      {room.showMore && <Button kind="quiet" label={t("limit.showMore")} onPress={room.showMore} />}
    </Sheet>
  );
}
