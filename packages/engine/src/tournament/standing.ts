import type { Stage } from "../betting";
import { NO_STATS, type SeatStats } from "../opponents";
import { playersLeftIn, seatedPlayers, stacksOf, stageOfField } from "./field";
import { averageStackOf, blindsAt, levelAt, payoutForPlace, presetById } from "./presets";
import type { BlindLevel, Preset } from "./presets";
import type { RunState } from "./runState";
import { occupiedChairs } from "./seating";

export interface PayJump {
  /** The worst place that pays more than busting now would. */
  place: number;
  payout: number;
  /** Over what busting now pays. */
  increase: number;
  /** How many must bust first. */
  playersToGo: number;
}

/** The tournament as it stood when the hand in play was dealt, or as the next hand will find it. */
export interface Standing extends BlindLevel {
  stage: Stage;
  level: number;
  /** Hands at these blinds, this one included. Null on the last level. */
  handsToNextLevel: number | null;
  /** Entrants who are yet to come included. */
  playersLeft: number;
  entrantsToCome: number;
  paidPlaces: number;
  heroStack: number;
  /** By chips, 1 for the leader. Equal stacks share a rank. */
  heroRank: number;
  averageStack: number;
  /** Null once the winner is known. */
  nextPayJump: PayJump | null;
}

function nextPayJump(preset: Preset, playersLeft: number): PayJump | null {
  const lockedUp = payoutForPlace(preset, playersLeft);
  for (let place = Math.min(playersLeft - 1, preset.paidPlaces); place >= 1; place--) {
    const payout = payoutForPlace(preset, place);
    if (payout > lockedUp)
      return { place, payout, increase: payout - lockedUp, playersToGo: playersLeft - place };
  }
  return null;
}

export function standingOf(run: RunState): Standing {
  const preset = presetById(run.presetId);
  const { levelHands, blindSchedule, paidPlaces } = preset;
  const level = levelAt(preset, run.clock);
  const playersLeft = playersLeftIn(run);
  const heroStack = seatedPlayers(run).find(({ id }) => id === run.heroId)?.chips ?? 0;

  return {
    stage: stageOfField(run),
    level,
    ...blindsAt(preset, run.clock),
    handsToNextLevel: level < blindSchedule.length ? level * levelHands - run.clock : null,
    playersLeft,
    entrantsToCome: run.entrantsToCome,
    paidPlaces,
    heroStack,
    heroRank: run.finish?.place ?? 1 + stacksOf(run).filter((chips) => chips > heroStack).length,
    averageStack: averageStackOf(preset, playersLeft),
    nextPayJump: nextPayJump(preset, playersLeft)
  };
}

export interface TableSeat {
  seat: number;
  /** From 0 to the table's size less one, and the same from hand to hand. The hero starts in chair 0. */
  chair: number;
  playerId: number;
  stats: SeatStats;
}

/** Who sits where in the hand in play, or in the next one. It leaves out styles, which are for the player to spot. */
export function tableSeatsOf(run: RunState): TableSeat[] {
  const chairs = occupiedChairs(run);
  return seatedPlayers(run).map(({ id, stats }, seat) => ({
    seat,
    chair: chairs[seat],
    playerId: id,
    stats: stats ?? NO_STATS
  }));
}
