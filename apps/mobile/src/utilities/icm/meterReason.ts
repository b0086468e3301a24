import type { HandField, RiskReading } from "@trainer/engine/icm";

export type MeterReason =
  "chipsOnly" | "smallStake" | "littleToProtect" | "bustUnpaid" | "bustBeforeJump" | "leftShort";

/** A bubble factor that rounds to 1.00. */
const EVEN_FACTOR = 1.005;

/** Why the meter reads as it does. */
export function meterReason(reading: RiskReading, field: HandField, heroSeat: number): MeterReason {
  const canBust = reading.stake >= field.tableStacks[heroSeat];
  if (reading.band === "Low") {
    if (reading.bubbleFactor < EVEN_FACTOR) return "chipsOnly";
    return canBust ? "littleToProtect" : "smallStake";
  }
  if (!canBust) return "leftShort";
  return field.payouts[playersIn(field) - 1] > 0 ? "bustBeforeJump" : "bustUnpaid";
}

export function playersIn({ tableStacks, otherStacks }: HandField): number {
  return tableStacks.length + otherStacks.length;
}
