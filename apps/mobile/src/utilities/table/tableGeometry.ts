export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface ChairGeometry {
  /** The plate, with the cards and last action over it. The hero's cards stand beside the plate. */
  seat: Box;
  /** The felt in front of the seat, for its wager and the dealer button. */
  front: Box;
  /** The side of the table that the chair is on. */
  side: "left" | "middle" | "right";
}

export interface TableGeometry {
  /** Points to one unit of the plan. Text and cards grow by it too. */
  scale: number;
  felt: Box;
  pots: Box;
  board: Box;
  /** Clockwise from the hero, who is at the bottom. */
  chairs: ChairGeometry[];
}

// The plan is drawn in units, for the least room that a 360 by 640 phone leaves the table.
const PLAN: Size = { width: 356, height: 340 };
const WIDEST_PLAN = 520;
const TALLEST_PLAN = 540;
const LARGEST_SCALE = 1.7;

export const PLATE: Size = { width: 82, height: 42 };
const FRONT: Size = { width: 90, height: 18 };
const CENTRE_WIDTH = 184;
const INWARD = PLATE.width + 4;

const SLOTS_BY_CHAIR_COUNT = {
  2: ["top"],
  3: ["leftHigh", "rightHigh"],
  4: ["leftMiddle", "top", "rightMiddle"],
  5: ["leftLow", "leftHigh", "rightHigh", "rightLow"],
  6: ["leftLow", "leftHigh", "top", "rightHigh", "rightLow"],
  7: ["leftLow", "leftHigh", "topLeft", "topRight", "rightHigh", "rightLow"],
  8: ["leftLow", "leftMiddle", "leftHigh", "top", "rightHigh", "rightMiddle", "rightLow"],
  9: ["leftLow", "leftMiddle", "leftHigh", "topLeft", "topRight", "rightHigh", "rightMiddle", "rightLow"]
} as const;

/** Lays out a table of 2 to 9 chairs in the middle of `room`, so that no two boxes overlap. */
export function tableGeometry(room: Size, chairCount: number): TableGeometry {
  const scale = Math.min(room.width / PLAN.width, room.height / PLAN.height, LARGEST_SCALE);
  const width = Math.min(room.width / scale, WIDEST_PLAN);
  const height = Math.min(room.height / scale, TALLEST_PLAN);
  const spareHeight = height - PLAN.height;
  const middle = width / 2;

  // Spare height first makes the cards larger, and all of it spreads the rows apart.
  const cardGrowth = Math.min(10, spareHeight / 10);
  const seatSize = { ...PLATE, height: PLATE.height + 25 + cardGrowth };
  const heroSize = { width: CENTRE_WIDTH, height: 60 + cardGrowth };
  const row = (top: number, spread: number): number => top + spread * spareHeight;

  const box = (left: number, top: number, size: Size): Box => ({
    left: (room.width - width * scale) / 2 + left * scale,
    top: (room.height - height * scale) / 2 + top * scale,
    width: size.width * scale,
    height: size.height * scale
  });
  const centred = (centre: number, top: number, size: Size): Box => box(centre - size.width / 2, top, size);
  const mirrored = ({ left, ...rest }: Box): Box => ({ ...rest, left: room.width - left - rest.width });
  const opposite = ({ seat, front }: ChairGeometry): ChairGeometry => ({
    seat: mirrored(seat),
    front: mirrored(front),
    side: "right"
  });

  const topChair = (centre: number): ChairGeometry => ({
    seat: centred(centre, 0, seatSize),
    front: centred(centre, seatSize.height + 2, FRONT),
    side: "middle"
  });
  const leftChair = (seatTop: number, frontLeft: number, frontDrop: number): ChairGeometry => ({
    seat: box(0, seatTop, seatSize),
    front: box(frontLeft, seatTop + cardGrowth + frontDrop, FRONT),
    side: "left"
  });
  const topOffset = 47 + (width - PLAN.width) / 6;
  const leftHigh = leftChair(row(40, 0.2), INWARD, 49);
  // The board takes the felt beside a middle chair, so its wager lies under the plate.
  const leftMiddle = leftChair(row(124, 0.45), 40, 70);
  const leftLow = leftChair(row(216, 0.7), INWARD, 22);
  const slots = {
    top: topChair(middle),
    topLeft: topChair(middle - topOffset),
    topRight: topChair(middle + topOffset),
    leftHigh,
    leftMiddle,
    leftLow,
    rightHigh: opposite(leftHigh),
    rightMiddle: opposite(leftMiddle),
    rightLow: opposite(leftLow)
  };

  const heroTop = height - heroSize.height;
  const hero: ChairGeometry = {
    seat: centred(middle, heroTop, heroSize),
    front: centred(middle, heroTop - FRONT.height - 3, FRONT),
    side: "middle"
  };
  const boardTop = row(145, 0.45) + cardGrowth;
  const feltInset = { side: 22, top: 38 + cardGrowth, bottom: 18 };
  return {
    scale,
    felt: centred(middle, feltInset.top, {
      width: width - 2 * feltInset.side,
      height: height - feltInset.top - feltInset.bottom
    }),
    pots: centred(middle, boardTop - 37, { width: CENTRE_WIDTH, height: 34 }),
    board: centred(middle, boardTop, { width: CENTRE_WIDTH, height: 47 }),
    chairs: [
      hero,
      ...SLOTS_BY_CHAIR_COUNT[chairCount as keyof typeof SLOTS_BY_CHAIR_COUNT].map((slot) => slots[slot])
    ]
  };
}
