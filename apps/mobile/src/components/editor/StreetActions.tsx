import { STREETS, type Street } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { AppText, Column, Row } from "@/components/kit";
import type { ActionEntry } from "@/hooks/editor/useActionEntry";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { usePokerWords } from "@/i18n";
import { space } from "@/theme";

import { PadKey } from "./PadKey";

interface StreetActionsProps {
  street: Street;
  hand: LiveHand;
  entry: ActionEntry;
  words: HandWords;
}

/** One street of the hand so far. Tapping an action changes it. */
export function StreetActions({ street, hand: { play, replay }, entry, words }: StreetActionsProps) {
  const { t } = useTranslation(["editor", "common"]);
  const poker = usePokerWords();
  const pot = replay.potByStreet.at(STREETS.indexOf(street));
  const firstIllegal = replay.next.kind === "illegal" ? replay.next.actionIndex : Infinity;

  return (
    <Column gap="xs">
      <Row justify="space-between" align="baseline">
        <AppText variant="small" bold role="heading">
          {poker.street(street)}
        </AppText>
        {pot !== undefined && (
          <AppText variant="small" tone="muted" tabular>
            {t("pot.sized", { name: t("pot.only"), amount: words.amount(pot) })}
          </AppText>
        )}
      </Row>
      <Row gap="xs" align="stretch" wrap>
        {play.actions.map((action, index) => {
          if (action.street !== street) return null;
          const label = words.player(action.seat);
          const value = action.type === "fold" ? t("action.folded") : words.action(action);
          const isChosen = entry.isChanging && index === entry.index;
          const quietTone = action.type === "fold" ? "muted" : "text";
          return (
            <PadKey
              key={index}
              aria-label={t("common:labelledValue", { label, value })}
              label={label}
              detail={value}
              tone={action.seat === play.heroSeat ? "accentText" : quietTone}
              detailTone={quietTone}
              look={index === firstIllegal ? "invalid" : isChosen ? "chosen" : "flat"}
              disabled={index > firstIllegal}
              style={{ paddingHorizontal: space.sm }}
              onPress={() => entry.choose(isChosen ? null : index)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
