import { Row } from "@/components/kit";

import { CardSlots, type CardSlotsProps } from "./CardSlots";

/** The hero's cards and the board. Tapping one aims the keypad at it. */
export function CardStrip(slots: Omit<CardSlotsProps, "holder">) {
  return (
    <Row justify="space-between">
      <CardSlots holder="hero" {...slots} />
      <CardSlots holder="board" {...slots} />
    </Row>
  );
}
