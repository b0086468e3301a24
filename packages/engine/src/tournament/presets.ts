export const PRESET_IDS = ["2-max", "6-max", "8-max", "9-max"] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** What one entry adds to the prize pool, in payout units. */
export const BUY_IN = 100;

export interface BlindLevel {
  smallBlind: number;
  bigBlind: number;
  /** Paid by the big blind for the whole table. */
  ante: number;
}

export interface Preset {
  id: PresetId;
  tableMax: 2 | 6 | 8 | 9;
  /** Every entrant, the late ones included. */
  fieldSize: number;
  lateEntrants: number;
  startStack: number;
  levelHands: number;
  blindSchedule: BlindLevel[];
  paidPlaces: number;
  /** Percent of the prize pool, first place first. */
  payoutPct: number[];
}

/** Every preset climbs the same ladder, at its own pace. */
const BIG_BLINDS = [
  200, 300, 400, 600, 800, 1200, 1600, 2000, 2400, 3000, 4000, 5000, 6000, 8000, 10_000, 12_000, 16_000,
  20_000, 24_000, 30_000, 40_000, 60_000, 100_000
];

function turbo(id: PresetId, shape: Omit<Preset, "id" | "blindSchedule" | "paidPlaces">): Preset {
  return {
    id,
    ...shape,
    paidPlaces: shape.payoutPct.length,
    blindSchedule: BIG_BLINDS.map((bigBlind) => ({ smallBlind: bigBlind / 2, bigBlind, ante: bigBlind }))
  };
}

export const PRESETS: Preset[] = [
  turbo("2-max", {
    tableMax: 2,
    fieldSize: 64,
    lateEntrants: 8,
    startStack: 10_000,
    levelHands: 12,
    payoutPct: [29, 19, 13, 10, 7.5, 6, 5, 4, 3.5, 3]
  }),
  turbo("6-max", {
    tableMax: 6,
    fieldSize: 60,
    lateEntrants: 6,
    startStack: 10_000,
    levelHands: 10,
    payoutPct: [30, 20, 14, 10, 7.5, 6, 5, 4, 3.5]
  }),
  turbo("8-max", {
    tableMax: 8,
    fieldSize: 72,
    lateEntrants: 8,
    startStack: 10_000,
    levelHands: 9,
    payoutPct: [28, 19, 13, 9.5, 7.5, 5.5, 4.5, 4, 3.5, 3, 2.5]
  }),
  turbo("9-max", {
    tableMax: 9,
    fieldSize: 100,
    lateEntrants: 10,
    startStack: 10_000,
    levelHands: 8,
    payoutPct: [24, 16.5, 12, 9, 7, 5.5, 4.5, 3.7, 3.1, 2.7, 2.7, 2.4, 2.4, 2.25, 2.25]
  })
];

export function presetById(id: PresetId): Preset {
  return PRESETS[PRESET_IDS.indexOf(id)];
}

/** The prizes in payout units, first place first. */
export function payoutsOf(preset: Preset): number[] {
  return preset.payoutPct.map((percent) => Math.round((percent * preset.fieldSize * BUY_IN) / 100));
}

export function payoutForPlace(preset: Preset, place: number): number {
  return payoutsOf(preset)[place - 1] ?? 0;
}

/** The level, counted from 1, once every table has played `clock` hands. The last level never ends. */
export function levelAt(preset: Preset, clock: number): number {
  return Math.min(Math.floor(clock / preset.levelHands) + 1, preset.blindSchedule.length);
}

export function blindsAt(preset: Preset, clock: number): BlindLevel {
  return preset.blindSchedule[levelAt(preset, clock) - 1];
}

export const averageStackOf = (preset: Preset, playersLeft: number): number =>
  Math.round((preset.fieldSize * preset.startStack) / playersLeft);
