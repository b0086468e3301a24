import type { HandAction, TableFrame } from "@trainer/engine/betting";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/kit";
import type { HandWords } from "@/hooks/editor/useHandWords";
import { useFormat, usePokerWords } from "@/i18n";
import { passesToEndOfStreet, seatsOnStreet } from "@/utilities/editor/actionEdits";
import type { Play } from "@/utilities/editor/handDraft";

import { PadKey, seatKeyShare } from "./PadKey";

interface SeatKeysProps {
  play: Play;
  frame: TableFrame;
  words: HandWords;
  onActions: (actions: HandAction[]) => void;
}

/** Everyone who saw this street. Tapping a later player folds or checks those before them. */
export function SeatKeys({ play, frame, words, onActions }: SeatKeysProps) {
  const { t } = useTranslation("editor");
  const poker = usePokerWords();
  const format = useFormat();
  const passes = passesToEndOfStreet(play);
  const way = passes[0].type === "check" ? "check" : "fold";
  const seats = seatsOnStreet(play, frame.street);
  const share = seatKeyShare(seats.length + 1);
  const stackText = words.unit.kind === "cents" ? words.bareAmount : format.compactChips;

  return (
    <Row gap="xs" align="stretch" wrap>
      {seats.map((seat) => {
        const { chips, folded, allIn } = frame.seats[seat];
        const turn = passes.findIndex((pass) => pass.seat === seat);
        const behind = chips === null ? "?" : stackText(chips);
        const position = words.position(seat);
        return (
          <PadKey
            key={seat}
            aria-label={turn > 0 ? t(`skipTo.${way}`, { position }) : undefined}
            label={seat === play.heroSeat ? t("hero") : position}
            detail={folded ? t("action.folded") : allIn ? poker.actionLabel("allin") : behind}
            tone={seat === play.heroSeat ? "accentText" : "text"}
            look={turn === 0 ? "chosen" : undefined}
            disabled={turn < 0}
            style={share}
            onPress={() => turn > 0 && onActions(passes.slice(0, turn))}
          />
        );
      })}
      <PadKey
        label={t(`restPass.${way}`)}
        disabled={passes.length < 2}
        style={share}
        onPress={() => onActions(passes)}
      />
    </Row>
  );
}
