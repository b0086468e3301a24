import { MIN_SEATS } from "../betting";
import { randomBelow, type RandomSource } from "../cards";
import type { Sliced } from "../slices";
import { openField, playersLeftIn, playRound } from "./field";
import { startHistory } from "./history";
import { presetById, type PresetId } from "./presets";
import type { Field, LateStart, RunState } from "./runState";
import { occupiedChairs, seatTable } from "./seating";
import { bubbleStart } from "./stages";

/** Makes a random player the hero, in chair 0. */
function joinField(field: Field, startedFrom: LateStart | null, random: RandomSource): RunState {
  const others = field.others.slice();
  const [hero] = others.splice(randomBelow(random, others.length), 1);
  const chairs = [hero, ...field.chairs.slice(1)];
  // A rival sits down with the hero, so that no run opens with a wait for one.
  [chairs[1]] = others.splice(randomBelow(random, others.length), 1);
  const seated = seatTable({ ...field, chairs, others }, hero.id, random);
  const occupied = occupiedChairs(seated);
  return {
    ...seated,
    state: "Active",
    startedFrom,
    heroId: hero.id,
    handsPlayed: 0,
    lastBigBlindChair: occupied[randomBelow(random, occupied.length)],
    hand: null,
    finish: null,
    history: startHistory(hero.chips)
  };
}

export function startRun(presetId: PresetId, random: RandomSource): RunState {
  return joinField(openField(presetId, random), null, random);
}

/** Plays the whole field up to the first hand of a stage, and hands the hero one of the surviving stacks. */
export function* startRunAt(presetId: PresetId, stage: LateStart, random: RandomSource): Sliced<RunState> {
  const preset = presetById(presetId);
  const playersLeft = { Bubble: bubbleStart(preset), FinalTable: preset.tableMax, HeadsUp: MIN_SEATS }[stage];
  let field = openField(presetId, random);
  while (playersLeftIn(field) > playersLeft) {
    const next = playRound(field, random).field;
    // A hand that busts too many at once would skip the start of the stage, so it is played again.
    if (playersLeftIn(next) >= playersLeft) field = next;
    yield;
  }
  return joinField(field, stage, random);
}
