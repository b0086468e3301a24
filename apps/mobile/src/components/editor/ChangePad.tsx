import { NOBODY, type HandAction } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { AppText, Chip, Column, Row } from "@/components/kit";
import type { ActionEntry } from "@/hooks/editor/useActionEntry";
import type { HandWords } from "@/hooks/editor/useHandWords";

import { MoveKeys } from "./MoveKeys";
import { PadPrompt } from "./PadPrompt";

interface ChangePadProps {
  entry: ActionEntry;
  /** The action that was chosen, or the first that no longer fits. */
  action: HandAction;
  words: HandWords;
}

export function ChangePad({ entry, action, words }: ChangePadProps) {
  const { t } = useTranslation(["editor", "common"]);
  const { betting, misfit } = entry;
  const standing = { player: words.player(action.seat), action: words.action(action) };

  return (
    <Column gap="xs">
      {misfit !== null && (
        <AppText variant="small" tone="danger" role="alert">
          {t(`misfit.${misfit}`, standing)}
        </AppText>
      )}
      {betting.toAct !== NOBODY && (
        <>
          <PadPrompt
            title={words.turn(betting.toAct)}
            note={misfit === null ? t("action.insteadOf", standing) : undefined}
          />
          <MoveKeys betting={betting} words={words} onAction={(entered) => entry.enter([entered])} />
        </>
      )}
      <Row gap="xs" align="stretch">
        {misfit === null ? (
          <Chip label={t("action.keep")} style={HALF} onPress={() => entry.choose(null)} />
        ) : (
          <Chip label={t("action.remove")} style={HALF} onPress={() => entry.remove(1)} />
        )}
        <Chip label={t("action.removeFromHere")} style={HALF} onPress={() => entry.remove(Infinity)} />
      </Row>
    </Column>
  );
}

const HALF = { flex: 1 };
