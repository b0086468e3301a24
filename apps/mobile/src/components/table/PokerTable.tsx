import type { SeatFrame, TableFrame } from "@trainer/engine/betting";
import { memo, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat, usePokerWords } from "@/i18n";
import { tableGeometry, type Size } from "@/utilities/table/tableGeometry";

import { AfterPaint } from "./AfterPaint";
import { Board } from "./Board";
import { Felt } from "./Felt";
import { Pots } from "./Pots";
import { Seat } from "./Seat";
import { SeatFront } from "./SeatFront";
import type { SeatMood } from "./SeatPlate";
import { useTableAmounts, type TableUnit } from "./useTableAmounts";

interface PokerTableProps {
  frame: TableFrame;
  heroSeat: number;
  unit?: TableUnit;
  /** In place of chips, such as money for a cash hand. */
  formatAmount?: (amount: number) => string;
  /** Turns up every hand that the frame knows. */
  revealAll?: boolean;
  /** Keeps players in their chairs while others come and go. Without it the seats spread evenly. */
  chairs?: { count: number; bySeat: number[] };
  /** For opponents. */
  seatName?: (seat: number) => string;
  /** Five characters at most, such as an equity. */
  seatNote?: (seat: number) => string | undefined;
  /** Keep it the same function between frames, or every seat redraws. */
  onSeatPress: (seat: number) => void;
}

function moodOf({ seat, folded, won }: SeatFrame, toAct: number | null): SeatMood {
  if (folded) return "folded";
  if (won > 0) return "winning";
  return seat === toAct ? "acting" : "waiting";
}

/** Draws a frame in all the room that its parent gives it. It is at full size from 356 by 340. */
export const PokerTable = memo(function PokerTable(props: PokerTableProps) {
  const [measured, setMeasured] = useState<Size | null>(null);
  // Deferred, so that the parts drawn after the paint change size together with the rest.
  const room = useDeferredValue(measured) ?? measured;
  return (
    <View
      testID="poker-table"
      style={ROOM}
      // A screen under another one measures nothing, and keeps the room that it had.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setMeasured(layout)}
    >
      {room && <TableTop {...props} room={room} />}
    </View>
  );
});

function TableTop({
  room,
  frame,
  heroSeat,
  unit = "both",
  formatAmount,
  revealAll,
  chairs,
  seatName,
  seatNote,
  onSeatPress
}: PokerTableProps & { room: Size }) {
  const { t } = useTranslation("table");
  const format = useFormat();
  const words = usePokerWords();
  const amounts = useTableAmounts(unit, frame.bigBlind, formatAmount);
  const chairCount = chairs?.count ?? frame.seats.length;
  const geometry = useMemo(() => tableGeometry(room, chairCount), [room, chairCount]);
  const { scale } = geometry;
  const chairOf = (seat: number) => chairs?.bySeat[seat] ?? seat;
  // New cards, or the seat that has just moved, do not wait for the rest of the table.
  const isDeal = frame.actionCount === 0 || frame.event.kind === "deal";
  const firstDrawn = !isDeal && "seat" in frame.event ? frame.event.seat : heroSeat;

  const stackOf = ({ chips, allIn }: SeatFrame) => {
    if (chips === null) return t("felt.unknownStack");
    return allIn ? t("felt.did.allIn") : amounts.exact(chips);
  };

  return (
    <>
      <Felt box={geometry.felt} scale={scale} />
      <AfterPaint>
        <Pots box={geometry.pots} scale={scale} total={frame.pot} pots={frame.pots} amounts={amounts} />
      </AfterPaint>
      <Board box={geometry.board} cards={frame.board.join(" ")} />
      {frame.seats.map((player) => {
        const { seat, chips, lastAction, won, shown } = player;
        const place = (chairOf(seat) - chairOf(heroSeat) + chairCount) % chairCount;
        const isHero = seat === heroSeat;
        const position = words.position(player.position);
        const inFront = won > 0 ? won : player.wager;
        return (
          <AfterPaint key={place} unless={seat === firstDrawn}>
            <Seat
              seat={seat}
              box={geometry.chairs[place].seat}
              scale={scale}
              mood={moodOf(player, frame.toAct)}
              isHero={isHero}
              position={position}
              name={isHero ? t("felt.you") : seatName?.(seat)}
              stack={stackOf(player)}
              depth={unit === "both" && chips ? format.bigBlinds(chips / frame.bigBlind) : undefined}
              cards={((isHero || shown || revealAll) && player.cards?.join(" ")) || undefined}
              deed={
                lastAction && !shown && won === 0 ? (lastAction.allIn ? "allIn" : lastAction.type) : undefined
              }
              note={seatNote?.(seat)}
              onPress={onSeatPress}
            />
            <SeatFront
              chair={geometry.chairs[place]}
              scale={scale}
              position={position}
              hasButton={seat === frame.button}
              amount={inFront > 0 ? amounts.exact(inFront) : null}
              isWon={won > 0}
            />
          </AfterPaint>
        );
      })}
    </>
  );
}

const ROOM = { flex: 1, marginHorizontal: 2 };
