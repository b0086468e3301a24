import { RANKS } from "@trainer/engine/cards";

export interface Point {
  x: number;
  y: number;
}

const SAMPLES_PER_CELL = 4;

/** The classes under a straight move over a grid `side` wide. A quick finger skips cells between two events. */
export function classesAlong(from: Point, to: Point, side: number): number[] {
  const cellWidth = side / RANKS.length;
  const steps = Math.ceil((Math.hypot(to.x - from.x, to.y - from.y) / cellWidth) * SAMPLES_PER_CELL);
  const classes = new Set<number>();
  for (let step = 0; step <= steps; step++) {
    const along = steps === 0 ? 0 : step / steps;
    const column = Math.floor((from.x + (to.x - from.x) * along) / cellWidth);
    const row = Math.floor((from.y + (to.y - from.y) * along) / cellWidth);
    if ([row, column].every((line) => line >= 0 && line < RANKS.length))
      classes.add(row * RANKS.length + column);
  }
  return [...classes];
}
