import { STREETS } from "@trainer/engine/betting";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Button, Notice, Panel, Row, Sheet, StatLine, toneOfResult } from "@/components/kit";
import { useRecord } from "@/hooks/records/useRecords";
import { useHandSharing } from "@/hooks/replay/useHandSharing";
import type { Replay } from "@/hooks/replay/useReplay";
import { useFormat, usePokerWords } from "@/i18n";

import { DeleteHandSheet } from "./DeleteHandSheet";

interface DetailsSheetProps {
  replay: Replay;
  onEdit: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

export function DetailsSheet({ replay, onEdit, onDeleted, onClose }: DetailsSheetProps) {
  const { t } = useTranslation(["replay", "common"]);
  const format = useFormat();
  const words = usePokerWords();
  const { hand, amounts } = replay;
  const session = useRecord("session", hand.sessionId).record;
  const { share, outcome } = useHandSharing(hand, replay.unit);
  const [isDeleting, setIsDeleting] = useState(false);

  const footer = (
    <>
      {outcome === "copied" && <Notice kind="success" message={t("share.copied")} />}
      {outcome === "failed" && <Notice kind="error" message={t("share.failed")} />}
      <Button kind="secondary" icon="share" label={t("share.action")} onPress={share} />
      <Row>
        <Button fill kind="secondary" icon="edit" label={t("common:edit")} onPress={onEdit} />
        <Button
          fill
          kind="danger"
          icon="trash"
          label={t("common:delete")}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
    </>
  );
  return (
    <Sheet visible title={t("details.title")} onClose={onClose} footer={footer}>
      <StatLine
        label={t("details.result")}
        value={amounts.signed(hand.resultChips)}
        tone={toneOfResult(hand.resultChips)}
      />
      <StatLine label={t("details.date")} value={format.date(hand.playedAt)} />
      {session && <StatLine label={t("details.session")} value={session.name} />}
      {hand.rake > 0 && <StatLine label={t("details.rake")} value={amounts.plain(hand.rake)} />}
      {hand.tags.length > 0 && (
        <Row gap="xs" wrap>
          {hand.tags.map((tag, place) => (
            <Badge key={place} label={tag} />
          ))}
        </Row>
      )}
      <Panel title={t("details.pots")}>
        {hand.potByStreet.map((pot, place) => (
          <StatLine key={place} label={words.street(STREETS[place])} value={amounts.plain(pot)} />
        ))}
      </Panel>
      {isDeleting && (
        <DeleteHandSheet id={hand.id} onDeleted={onDeleted} onClose={() => setIsDeleting(false)} />
      )}
    </Sheet>
  );
}
