import type { Stage } from "../betting";
import { randomBelow, type RandomSource } from "../cards";
import type { PlayStyle } from "../opponents";
import { playOtherTables } from "./otherTables";
import { blindsAt, levelAt, presetById, type PresetId } from "./presets";
import type { Field, Player } from "./runState";
import { LATE_REG_LEVELS, stageOf } from "./stages";

const STYLE_MIX: PlayStyle[] = ["solid", "solid", "tight", "loose", "aggressive"];

export const seatedPlayers = (field: Field): Player[] => field.chairs.filter((player) => player !== null);

/** Late entrants count from the start: each will get a stack, and outlasts whoever busts before then. */
export const playersLeftIn = (field: Field): number =>
  seatedPlayers(field).length + field.others.length + field.entrantsToCome;

/** The stack of everyone who is not at the hero's table. */
export function otherStacksOf({ presetId, others, entrantsToCome }: Field): number[] {
  const stacks = others.map((player) => player.chips);
  for (let entrant = 0; entrant < entrantsToCome; entrant++) stacks.push(presetById(presetId).startStack);
  return stacks;
}

/** Every stack in the tournament, the hero's table first. */
export const stacksOf = (field: Field): number[] => [
  ...seatedPlayers(field).map(({ chips }) => chips),
  ...otherStacksOf(field)
];

export function stageOfField(field: Field): Stage {
  const preset = presetById(field.presetId);
  const { paidPlaces, tableMax } = preset;
  const level = levelAt(preset, field.clock);
  return stageOf({ level, playersLeft: playersLeftIn(field), paidPlaces, tableMax });
}

/** Late entrants come in evenly, the last of them before late registration's last hand. */
function admitEntrants(field: Field, random: RandomSource): Field {
  const { fieldSize, lateEntrants, levelHands, startStack } = presetById(field.presetId);
  const lastHand = LATE_REG_LEVELS * levelHands - 1;
  const entrantsToCome = Math.max(0, Math.ceil(lateEntrants * (1 - field.clock / lastHand)));
  if (entrantsToCome === field.entrantsToCome) return field;
  const others = field.others.slice();
  for (let id = fieldSize - field.entrantsToCome; id < fieldSize - entrantsToCome; id++) {
    const style = STYLE_MIX[randomBelow(random, STYLE_MIX.length)];
    others.push({ id, chips: startStack, style, stats: null });
  }
  return { ...field, others, entrantsToCome };
}

/** The field before the first hand, with nobody at the hero's table yet. */
export function openField(presetId: PresetId, random: RandomSource): Field {
  const { tableMax, fieldSize } = presetById(presetId);
  const chairs = new Array<Player | null>(tableMax).fill(null);
  return admitEntrants({ presetId, clock: 0, chairs, others: [], entrantsToCome: fieldSize }, random);
}

export interface FieldRound {
  field: Field;
  /** The chips that each player who busted at another table began the hand with. */
  bustedStacks: number[];
}

/** One hand at each of the other tables. The hero's table is left as it is. */
export function playRound(field: Field, random: RandomSource): FieldRound {
  const { presetId, clock, chairs, entrantsToCome } = field;
  const preset = presetById(presetId);
  const conditions = {
    tableMax: preset.tableMax,
    bigBlind: blindsAt(preset, clock).bigBlind,
    stage: stageOfField(field)
  };
  const stacks = playOtherTables(
    field.others.map((player) => player.chips),
    conditions,
    random
  );
  const others: Player[] = [];
  const bustedStacks: number[] = [];
  field.others.forEach((player, index) => {
    const chips = stacks[index];
    if (chips === 0) bustedStacks.push(player.chips);
    else others.push(chips === player.chips ? player : { ...player, chips });
  });
  const next = { presetId, clock: clock + 1, chairs, others, entrantsToCome };
  return { field: admitEntrants(next, random), bustedStacks };
}
